import { screen, userEvent } from "@testing-library/react-native";
import { useForm } from "react-hook-form";

import {
  createTestServer,
  pressButton,
  renderScreen,
  setIsOffline,
} from "#testing";

import { PostcodeField } from "./PostcodeField";

function PostcodeForm() {
  const { control } = useForm({ defaultValues: { postcode: "" } });
  return <PostcodeField control={control} name="postcode" label="Postcode" />;
}

async function renderField(permission = "granted") {
  const server = createTestServer({ user: { role: "amhp" } });
  server.setResponse("lookUpPostcode", {
    postcode: "SE5 8AZ",
    areaName: "Southwark",
  });
  const location = {
    getPermission: async () => permission,
    requestPermission: async () => permission,
    getCurrentPosition: async () => ({ lat: 51.47, lng: -0.09 }),
  };
  await renderScreen(<PostcodeForm />, { server, services: { location } });
  return server;
}

const enterPostcode = (text) =>
  userEvent.paste(screen.getByLabelText("Postcode"), text);

test("shows the area of a full postcode", async () => {
  await renderField();

  await enterPostcode("se58az");

  expect(await screen.findByText("Southwark")).toBeOnTheScreen();
});

test("advises a nearby postcode when one is unknown", async () => {
  const server = await renderField();
  server.setError("lookUpPostcode", { status: 422, code: "unknown_postcode" });

  await enterPostcode("SE5 9ZZ");

  expect(await screen.findByRole("alert")).toHaveTextContent(
    /Use a nearby one/
  );
});

test("normalises a postcode offline without an error", async () => {
  await renderField();
  await setIsOffline(true);

  await enterPostcode("se5\u00a08az");

  expect(await screen.findByDisplayValue("SE5 8AZ")).toBeOnTheScreen();
  expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
});

test("fills in the postcode nearest to the device", async () => {
  await renderField();

  await pressButton("Use my current location");

  expect(await screen.findByText("Southwark")).toBeOnTheScreen();
  expect(screen.getByLabelText("Postcode")).toHaveDisplayValue("SE5 8AZ");
});

test("asks for a postcode when location permission is denied", async () => {
  await renderField("denied");

  await pressButton("Use my current location");

  expect(await screen.findByText(/enter a postcode/i)).toBeOnTheScreen();
});
