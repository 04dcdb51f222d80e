import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Platform } from "react-native";

import {
  createId,
  createTestServer,
  pressButton,
  renderScreen,
  setIsOffline,
} from "#testing";

import { SearchScreen } from "./SearchScreen";

jest.mock("expo-constants", () => ({
  __esModule: true,
  default: { expoConfig: { extra: {} } },
}));

const ORIGIN = {
  postcode: "SE5 8AZ",
  lat: 51.47,
  lng: -0.09,
  areaName: "Southwark",
};
const NAMES = ["Nair", "Okafor", "Ward", "Khan", "Reid", "Shah", "Lee"];

/** Creates one match per entry of `overrides`, each a mile further away. */
function createMatches(...overrides) {
  return overrides.map((fields, index) => ({
    doctorId: createId(),
    name: `Sam ${NAMES[index]}`,
    phones: ["+447700900123"],
    isApproved: true,
    isBooked: false,
    bookingStatus: null,
    distanceMiles: index + 1,
    mapLat: ORIGIN.lat + 0.05 * (index + 1),
    mapLng: ORIGIN.lng,
    ...fields,
  }));
}

function createServer(items = createMatches({}, {})) {
  const server = createTestServer({ user: { role: "amhp" } });
  server.setResponse("lookUpPostcode", ORIGIN);
  server.setResponse("searchDoctors", { items, origin: ORIGIN });
  return server;
}

const getPostcodeInput = () => screen.getByLabelText("Assessment postcode");
const getLastCriteria = (server) =>
  server.getCalls("searchDoctors").at(-1).body;

async function pressByRole(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

async function renderAndSearch(server) {
  const result = await renderScreen(SearchScreen, { server });
  await userEvent.paste(getPostcodeInput(), "se58az");
  return result;
}

function renderForAssessment(server, fields) {
  const [assessment] = server.addRecords("/assessments", [
    {
      status: "booking",
      requiredDoctorCount: 2,
      acceptedDoctorCount: 0,
      postcode: "SE5 8AZ",
      scheduledAt: "2099-01-12T16:00:00Z",
      expertise: ["camhs"],
      ...fields,
    },
  ]);
  const params = { assessmentId: assessment.id };
  return renderScreen(SearchScreen, { server, params });
}

beforeEach(() => {
  Constants.expoConfig.extra.hasGoogleMapsApiKey = true;
});

describe("criteria", () => {
  test("asks for a postcode before it searches", async () => {
    const server = createServer();

    await renderScreen(SearchScreen, { server });

    expect(screen.getByText("Where is the assessment?")).toBeOnTheScreen();
    expect(server.getCalls("searchDoctors")).toEqual([]);
  });

  test("searches 10 miles around the normalised postcode, for now", async () => {
    const server = createServer();

    await renderAndSearch(server);

    expect(await screen.findByText("Dr Sam Nair")).toBeOnTheScreen();
    expect(getLastCriteria(server)).toMatchObject({
      postcode: "SE5 8AZ",
      radiusMiles: 10,
      scheduledAt: null,
    });
  });

  test("searches with the chosen filters", async () => {
    const server = createServer();
    await renderAndSearch(server);

    await pressButton("Filters");
    await pressByRole("checkbox", "CAMHS");
    await pressByRole("radio", "Female");
    await pressButton("Show doctors");

    await screen.findByText("Dr Sam Nair");
    expect(getLastCriteria(server)).toMatchObject({
      expertise: ["camhs"],
      gender: "female",
    });
  });

  test("refuses a radius above 50 miles", async () => {
    await renderAndSearch(createServer());
    await pressButton("Distance: 10 miles");

    await userEvent.paste(screen.getByLabelText("Another distance"), "80");
    await pressButton("Show doctors");

    expect(
      await screen.findByText("Choose a distance from 1 to 50 miles")
    ).toBeOnTheScreen();
  });

  test("takes the postcode, time and expertise of an assessment", async () => {
    const server = createServer();

    await renderForAssessment(server);

    await screen.findByText("Dr Sam Nair");
    expect(getLastCriteria(server)).toMatchObject({
      postcode: "SE5 8AZ",
      scheduledAt: "2099-01-12T16:00:00Z",
      expertise: ["camhs"],
    });
  });

  test("starts a new search when the assessment is filled", async () => {
    await renderForAssessment(createServer(), { acceptedDoctorCount: 2 });

    expect(
      await screen.findByText("Where is the assessment?")
    ).toBeOnTheScreen();
  });

  test("fails offline and keeps the postcode", async () => {
    await renderScreen(SearchScreen, { server: createServer() });
    await setIsOffline(true);

    await userEvent.paste(getPostcodeInput(), "SE5 8AZ");

    expect(
      await screen.findByText("You're offline — try again when connected")
    ).toBeOnTheScreen();
    expect(getPostcodeInput()).toHaveDisplayValue("SE5 8AZ");
  });

  test("applies the radius that an empty search suggests", async () => {
    const server = createServer([]);
    server.setResponse("suggestSearchAlternatives", { radiusMiles: 18 });
    await renderAndSearch(server);

    await pressButton(/Widen to 18 miles/);

    await screen.findByText("No doctors match; widen the radius or time");
    expect(getLastCriteria(server).radiusMiles).toBe(18);
  });
});

describe("asking", () => {
  test("counts only doctors who are neither booked nor asked", async () => {
    const booked = {
      isBooked: true,
      bookedFrom: "2027-01-12T14:00:00Z",
      bookedUntil: "2027-01-12T16:00:00Z",
    };
    const matches = createMatches(
      booked,
      { bookingStatus: "declined" },
      {},
      {}
    );

    await renderForAssessment(createServer(matches));

    expect(
      await screen.findByRole("button", { name: "Ask the nearest 2" })
    ).toBeOnTheScreen();
  });

  test("offers to ask again only once a request has ended", async () => {
    const matches = createMatches(
      { bookingStatus: "expired" },
      { bookingStatus: "requested" }
    );

    await renderForAssessment(createServer(matches));

    expect(
      await screen.findByRole("button", { name: /Ask again/ })
    ).toHaveAccessibleName("Ask again: Dr Sam Nair");
  });

  test("limits a selection to five doctors", async () => {
    await renderAndSearch(createServer(createMatches(...Array(6).fill({}))));
    await pressButton("Select");

    for (const name of NAMES.slice(0, 6)) {
      await pressByRole("checkbox", new RegExp(name));
    }

    expect(screen.getByRole("button", { name: "Ask 5 doctors" })).toBeEnabled();
    expect(screen.getByRole("checkbox", { name: /Shah/ })).toBeDisabled();
  });

  test("opens the doctor of a result", async () => {
    const matches = createMatches({});
    const { navigation } = await renderAndSearch(createServer(matches));

    await userEvent.press(await screen.findByText("Dr Sam Nair"));

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: "Doctor",
      params: { doctorId: matches[0].doctorId },
    });
  });
});

describe("map", () => {
  test("shows the card of a pressed marker", async () => {
    await renderAndSearch(createServer());
    await pressByRole("tab", "Map");
    await fireEvent(screen.getByTestId("search-map"), "layout", {
      nativeEvent: { layout: { width: 360, height: 480 } },
    });

    await fireEvent.press(
      screen.getByLabelText("Dr Sam Okafor, 2.0 miles away")
    );

    expect(
      screen.getByRole("button", { name: /Request booking/ })
    ).toHaveAccessibleName("Request booking: Dr Sam Okafor");
  });

  test("needs an API key only on Android", async () => {
    Constants.expoConfig.extra.hasGoogleMapsApiKey = false;

    await renderAndSearch(createServer());

    await screen.findByText("2 doctors");
    expect(screen.queryAllByRole("tab", { name: "Map" })).toHaveLength(
      Platform.OS === "android" ? 0 : 1
    );
  });
});
