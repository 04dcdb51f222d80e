import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import {
  createTestServer,
  createTokens,
  fillFields,
  pressButton,
  renderScreen,
} from "#testing";

import { RegisterScreen } from "./RegisterScreen";

function createServer() {
  const server = createTestServer({ user: null });
  server.addRecords("/organisations", [
    { name: "Riverside AMHP Service", type: "amhpService" },
    { name: "Riverside ICB", type: "paying" },
  ]);
  server.setResponse("registerUser", createTokens(server.user.id));
  return server;
}

async function chooseOption(name) {
  await userEvent.press(await screen.findByRole("radio", { name }));
}

async function submitCommonFields() {
  await pressButton(/organisation: Choose/);
  await chooseOption(/Riverside AMHP Service/);
  await fillFields({
    "Full name": "Priya Nair",
    "Phone number": "07700 900123",
    Email: "priya.nair@example.org",
    Password: "violet rings at midnight",
  });
  await pressButton("Create account");
}

test("registers a doctor with a GMC number and approval expiry", async () => {
  const { server, container } = await renderScreen(RegisterScreen, {
    server: createServer(),
  });
  const [datePicker] = container.queryAll(({ type }) => type === "DatePicker");
  await fireEvent(datePicker, "confirm", new Date(2030, 5, 30, 12));
  await fillFields({ "GMC number": "012 3456" });

  await submitCommonFields();

  expect(server.getCalls("registerUser")).toMatchObject([
    {
      body: {
        role: "doctor",
        gmcNumber: "0123456",
        s12ExpiryDate: "2030-06-30",
      },
    },
  ]);
});

test("omits the doctor's fields for an AMHP", async () => {
  const { server } = await renderScreen(RegisterScreen, {
    server: createServer(),
  });
  await fillFields({ "GMC number": "12" });
  await chooseOption(/^AMHP/);

  await submitCommonFields();

  const [{ body }] = server.getCalls("registerUser");
  expect(body.role).toBe("amhp");
  expect(body).not.toHaveProperty("gmcNumber");
});

test("offers an AMHP only the AMHP services", async () => {
  await renderScreen(RegisterScreen, { server: createServer() });
  await chooseOption(/^AMHP/);

  await pressButton("Employing organisation: Choose");

  expect(screen.getByText("Riverside AMHP Service")).toBeOnTheScreen();
  expect(screen.queryByText("Riverside ICB")).not.toBeOnTheScreen();
});

test("refuses a GMC number of six digits", async () => {
  await renderScreen(RegisterScreen, { server: createServer() });
  await fillFields({ "GMC number": "123456" });

  await pressButton("Create account");

  expect(await screen.findByText(/Enter the 7 digits/)).toBeOnTheScreen();
});

test("shows the server's refusal of a common password", async () => {
  const server = createServer();
  const code = "password_too_common";
  server.setError("registerUser", {
    status: 422,
    code,
    errors: [{ field: "password", code }],
  });
  await renderScreen(RegisterScreen, { server });
  await chooseOption(/^AMHP/);

  await submitCommonFields();

  expect(await screen.findByText(/too easy to guess/)).toBeOnTheScreen();
});

test("retries when the organisations fail to load", async () => {
  const server = createServer();
  server.setError("listOrganisations", { status: 0 });
  await renderScreen(RegisterScreen, { server });

  await pressButton("Try again");

  expect(server.getCalls("listOrganisations")).toHaveLength(2);
});
