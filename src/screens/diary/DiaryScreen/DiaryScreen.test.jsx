import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from "@testing-library/react-native";

import {
  createId,
  createTestServer,
  renderScreen,
  setIsOffline,
} from "#testing";

import { DiaryScreen } from "./DiaryScreen";

const findButton = (name) => screen.findByRole("button", { name });
const pressByRole = async (role, name) =>
  userEvent.press(await screen.findByRole(role, { name }));
const pressButton = (name) => pressByRole("button", name);

function buildSlot(day, fields) {
  return {
    start: `2027-01-${day}T12:00:00Z`,
    end: `2027-01-${day}T20:00:00Z`,
    postcode: "SE15 4ST",
    version: 1,
    ...fields,
  };
}

function buildSeries(days) {
  const recurrenceGroupId = createId();
  return days.map((day) => buildSlot(day, { recurrenceGroupId }));
}

function createDiaryServer(slots = []) {
  const server = createTestServer({ user: { role: "doctor" } });
  server.setRecord("/me/profile", { basePostcode: "SE5 8AZ" });
  server.addRecords("/slots", slots);
  return server;
}

async function renderDiary(server = createDiaryServer()) {
  const { navigation } = await renderScreen(DiaryScreen, { server });
  await screen.findByText("11–17 Jan");
  return { server, navigation };
}

async function chooseEndTime(time) {
  await pressButton(/^End time/);
  const [picker] = screen.container.queryAll(
    ({ type, props }) => type === "DatePicker" && props.open
  );
  await fireEvent(picker, "confirm", new Date(`2020-01-15T${time}`));
}

function waitForCall(server, operationId, expected) {
  return waitFor(() =>
    expect(server.getCalls(operationId)).toMatchObject([expected])
  );
}

beforeEach(() => {
  jest.useFakeTimers({
    now: Date.parse("2027-01-12T14:10:00Z"),
    advanceTimers: true,
  });
});

afterEach(() => jest.useRealTimers());

describe("views", () => {
  test("an empty diary asks for a slot", async () => {
    await renderDiary();

    expect(screen.getByText("No availability yet — add a slot")).toBeVisible();
  });

  test("a failed load can be retried", async () => {
    const server = createDiaryServer();
    server.setError("listSlots", { status: 503, code: "database_unavailable" });
    await renderScreen(DiaryScreen, { server });
    await findButton("Try again");
    server.resetResponse("listSlots");

    await pressButton("Try again");

    expect(await screen.findByText("11–17 Jan")).toBeVisible();
  });

  test("an overnight slot shows on both days", async () => {
    await renderDiary(
      createDiaryServer([buildSlot(13, { end: "2027-01-14T08:00:00Z" })])
    );

    expect(
      screen.getAllByRole("radio", { name: /available 12:00–08:00/ })
    ).toHaveLength(2);
  });

  test("a day of the month view lists its slots", async () => {
    await renderDiary(createDiaryServer([buildSlot(28)]));
    await pressByRole("tab", "Month");

    await pressByRole("radio", /^Thursday 28 January/);

    expect(await findButton(/12:00–20:00/)).toHaveTextContent(/SE15 4ST/);
  });

  test("a booking opens its screen", async () => {
    const server = createDiaryServer();
    const [booking] = server.addRecords("/bookings", [
      { scheduledAt: "2027-01-12T16:00:00Z", endsAt: "2027-01-12T18:00:00Z" },
    ]);
    const { navigation } = await renderDiary(server);

    await pressButton(/16:00–18:00/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: "Booking",
      params: { bookingId: booking.id },
    });
  });
});

describe("adding a slot", () => {
  test("an end before the start is an inline error", async () => {
    const { server } = await renderDiary();
    await pressButton("Add slot");
    await chooseEndTime("08:00");

    await pressButton("Save slot");

    expect(
      await screen.findByText("The end must be after the start")
    ).toBeVisible();
    expect(server.getCalls("createSlots")).toEqual([]);
  });

  test("one tap makes it end the next day", async () => {
    const { server } = await renderDiary();
    await pressButton("Add slot");
    await chooseEndTime("08:00");

    await pressButton("Ends the next day");
    await pressButton("Save slot");

    await waitForCall(server, "createSlots", {
      body: { end: "2027-01-13T08:00:00.000Z", postcode: "SE5 8AZ" },
    });
  });

  test("a series sends an id for each occurrence", async () => {
    const { server } = await renderDiary();
    await pressButton("Add slot");
    await pressByRole("switch", "Repeat weekly");
    await pressByRole("checkbox", "Thu");

    await pressButton("Save slot");

    await waitForCall(server, "createSlots", {
      body: {
        weekdays: [2, 4],
        occurrenceCount: 12,
        occurrenceIds: Array(24).fill(expect.any(String)),
      },
    });
  });

  test("an overlap names its date", async () => {
    const { server } = await renderDiary();
    server.setError("createSlots", {
      status: 409,
      code: "slot_overlap",
      params: { date: "2027-01-19" },
    });
    await pressButton("Add slot");

    await pressButton("Save slot");

    expect(
      await screen.findByText(/overlaps another slot on 19 January 2027/)
    ).toBeVisible();
  });

  test("offline, it is pending and hidden from AMHPs", async () => {
    await renderDiary();
    await setIsOffline(true);
    await pressButton("Add slot");

    await pressButton("Save slot");

    expect(await findButton(/09:00–17:00/)).toHaveTextContent(
      /AMHPs can't see this yet.*Pending sync/
    );
  });
});

describe("changing slots", () => {
  test("an edit can apply to later slots", async () => {
    const { server } = await renderDiary(
      createDiaryServer(buildSeries([12, 19, 26]))
    );
    await pressButton(/12:00–20:00/);
    await chooseEndTime("22:00");
    await pressByRole("radio", "This and later slots");

    await pressButton("Save slot");

    await waitForCall(server, "updateSlot", {
      body: {
        end: "2027-01-12T22:00:00.000Z",
        scope: "thisAndLater",
        version: 1,
      },
    });
  });

  test("deletion follows a confirmation that bookings stay", async () => {
    await renderDiary(createDiaryServer([buildSlot(12)]));
    await pressButton(/12:00–20:00/);
    await pressButton("Delete");
    await screen.findByText(/Bookings you've accepted stay in place/);

    await pressButton("Delete slot");

    expect(await screen.findByText(/No availability yet/)).toBeVisible();
  });

  test("a series that is about to end extends in one tap", async () => {
    const { server } = await renderDiary(
      createDiaryServer(buildSeries(["07", 14]))
    );

    await pressButton("Extend 12:00–20:00 by 12 weeks");

    await waitForCall(server, "extendSeries", {
      body: { occurrenceIds: Array(12).fill(expect.any(String)) },
    });
  });
});

describe("leave", () => {
  test("it is cancelled from one of its days", async () => {
    const server = createDiaryServer();
    const [leave] = server.addRecords("/leave-periods", [
      { start: "2027-01-11T00:00:00Z", end: "2027-01-14T00:00:00Z" },
    ]);
    await renderDiary(server);
    await pressButton(/11–13 Jan/);

    await pressButton("Cancel leave");

    await waitForCall(server, "cancelLeave", {
      params: { leave_id: leave.id },
    });
    expect(await screen.findByText(/No availability yet/)).toBeVisible();
  });

  test("queued offline, it clears and shortens slots at once", async () => {
    const overnightSlot = buildSlot(11, { end: "2027-01-12T08:00:00Z" });
    await renderDiary(createDiaryServer([overnightSlot, buildSlot(12)]));
    await setIsOffline(true);
    await pressButton("Clear days for leave");

    await pressButton("Clear these days");

    expect(
      await screen.findByRole("radio", { name: "Tuesday 12 January, on leave" })
    ).toBeVisible();
    expect(
      screen.getByRole("radio", {
        name: "Monday 11 January, available 12:00–00:00",
      })
    ).toBeVisible();
  });
});

describe("Available now", () => {
  test("an end time earlier than now means tomorrow", async () => {
    const { server } = await renderDiary();
    await pressByRole("switch", "Available now");
    await pressByRole("radio", "02:00");

    await pressButton("I'm available");

    await waitForCall(server, "createSlots", {
      body: { isAvailableNow: true, end: "2027-01-13T02:00:00.000Z" },
    });
  });

  test("turning it off deletes its slot", async () => {
    const { server } = await renderDiary(
      createDiaryServer([buildSlot(12, { isAvailableNow: true })])
    );

    await pressByRole("switch", "Available now");

    await waitForCall(server, "deleteSlot", { query: { scope: "this" } });
  });
});
