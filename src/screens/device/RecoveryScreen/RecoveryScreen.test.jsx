import { screen } from "@testing-library/react-native";

import { pressButton, renderApp } from "#testing";

jest.mock("../AboutScreen", () => ({
  AboutScreen() {
    throw new TypeError("render failed");
  },
}));

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, "error").mockImplementation());
afterEach(() => jest.restoreAllMocks());

test("reports a render error with the user's id", async () => {
  const { server, services } = await renderApp({ path: "/about" });

  expect(await screen.findByText("Something went wrong")).toBeOnTheScreen();
  expect(services.crashReporter.recordError).toHaveBeenCalledWith(
    expect.any(TypeError)
  );
  expect(services.crashReporter.setUserId).toHaveBeenLastCalledWith(
    server.user.id
  );
});

test("recovers to the home screen", async () => {
  await renderApp({ path: "/about" });

  await pressButton("Back to Tercet");

  expect(
    await screen.findByRole("heading", { name: "Diary" })
  ).toBeOnTheScreen();
});
