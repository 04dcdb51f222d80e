import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import {
  createId,
  createTestServer,
  pressButton,
  renderScreen,
} from "#testing";

import { DoctorScreen } from "./DoctorScreen";

const doctorId = createId();

function createServer(fields) {
  const server = createTestServer({ user: { role: "amhp" } });
  server.setResponse("getDoctor", {
    doctorId,
    name: "Priya Nair",
    phones: ["+447700900123"],
    isApproved: true,
    bookingStatus: null,
    ...fields,
  });
  return server;
}

const renderDoctor = (server) =>
  renderScreen(DoctorScreen, { server, params: { doctorId } });

test("opens the dialler with the doctor's number", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await renderDoctor(createServer());

  await pressButton("Call Dr Priya Nair");

  expect(openUrl).toHaveBeenCalledWith("tel:+447700900123");
});

test("opens the conversation with the doctor", async () => {
  const { navigation } = await renderDoctor(createServer());

  await pressButton("Message");

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: "DirectMessages",
    params: { userId: doctorId },
  });
});

test("offers no booking when the approval has expired", async () => {
  await renderDoctor(createServer({ isApproved: false }));

  expect(await screen.findByText("S12 approval expired")).toBeOnTheScreen();
  expect(screen.queryByText("Request booking")).not.toBeOnTheScreen();
});

test("says that a doctor is no longer available", async () => {
  const server = createServer();
  server.setError("getDoctor", { status: 404, code: "not_found" });

  await renderDoctor(server);

  expect(await screen.findByText("Not available")).toBeOnTheScreen();
});
