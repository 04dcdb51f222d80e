import { screen, userEvent, waitFor } from "@testing-library/react-native";

import {
  createId,
  createTestServer,
  pressButton,
  renderScreen,
  setIsOffline,
} from "#testing";

import { buildAssessment } from "../../../../dev/testing/assessmentRecords";
import { RequestBookingSheet } from "./RequestBookingSheet";

const doctor = { doctorId: createId(), name: "Priya Nair" };
const search = {
  postcode: "SE5 8AZ",
  scheduledAt: "2027-01-13T10:00:00.000Z",
  expertise: ["camhs"],
};

async function renderSheet(assessments = []) {
  const server = createTestServer({ user: { role: "amhp" } });
  const onRequested = jest.fn();
  server.addRecords("/assessments", assessments);
  await renderScreen(
    <RequestBookingSheet
      doctors={[doctor]}
      search={search}
      onRequested={onRequested}
      onClose={jest.fn()}
    />,
    { server }
  );
  return { server, onRequested };
}

async function enterServiceUser(initials = "j.m.") {
  await userEvent.type(screen.getByLabelText("Initials"), initials);
  await userEvent.type(screen.getByLabelText("Local reference"), "LAM-1");
}

test("creates an assessment from the search values and asks the doctor", async () => {
  const { server, onRequested } = await renderSheet();
  await enterServiceUser();

  await pressButton("Send request");

  const [{ body }] = server.getCalls("createAssessment");
  expect(body).toMatchObject({
    ...search,
    serviceUserInitials: "JM",
    localRef: "LAM-1",
  });
  expect(server.getCalls("requestBookings")).toMatchObject([
    { body: { doctorIds: [doctor.doctorId] } },
  ]);
  await waitFor(() => expect(onRequested).toHaveBeenCalledWith(body.id));
});

test("uses a chosen open assessment without creating one", async () => {
  const assessment = buildAssessment();
  const { server, onRequested } = await renderSheet([assessment]);
  await userEvent.press(
    await screen.findByRole("radio", { name: /LAM-20417/ })
  );

  await pressButton("Send request");

  await waitFor(() => expect(onRequested).toHaveBeenCalledWith(assessment.id));
  expect(server.getCalls("createAssessment")).toEqual([]);
});

test("refuses a full name in place of initials", async () => {
  const { server } = await renderSheet();
  await enterServiceUser("John Smith");

  await pressButton("Send request");

  expect(screen.getByText("Enter 1 to 4 letters")).toBeOnTheScreen();
  expect(server.getCalls("createAssessment")).toEqual([]);
});

test("fails at once offline and keeps the input", async () => {
  await renderSheet();
  await enterServiceUser();
  await setIsOffline(true);

  await pressButton("Send request");

  expect(
    await screen.findByText("You're offline — try again when connected")
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("Local reference")).toHaveDisplayValue("LAM-1");
});

test("reuses the created assessment when the request is retried", async () => {
  const { server } = await renderSheet();
  server.setError("requestBookings", { status: 0 });
  await enterServiceUser();
  await pressButton("Send request");
  await screen.findByText(/try again/i);

  await pressButton("Send request");

  expect(server.getCalls("createAssessment")).toHaveLength(1);
  expect(server.getCalls("requestBookings")).toHaveLength(2);
});
