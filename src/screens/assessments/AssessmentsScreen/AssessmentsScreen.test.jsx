import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { AssessmentPrefetcher } from "#blocks";
import {
  createTestServer,
  pressButton,
  renderScreen,
  setWindowWidth,
} from "#testing";

import { buildAssessment } from "../../../../dev/testing/assessmentRecords";
import { AssessmentsScreen } from "./AssessmentsScreen";

let server;

beforeEach(() => {
  server = createTestServer({ user: { role: "amhp" } });
});

test("leads from the empty list to Search", async () => {
  const { navigation } = await renderScreen(AssessmentsScreen, { server });

  await pressButton("Find a doctor");

  expect(navigation.getCurrentRoute().name).toBe("Search");
});

test("loads the list on retry after an error", async () => {
  server.addRecords("/assessments", [
    buildAssessment({ status: "booked", acceptedDoctorCount: 1 }),
  ]);
  server.setError("listAssessments", { status: 0 });
  await renderScreen(AssessmentsScreen, { server });
  const retryButton = await screen.findByRole("button", { name: "Try again" });
  server.resetResponse("listAssessments");

  await userEvent.press(retryButton);

  expect(await screen.findByText("Booked · 1 of 2")).toBeOnTheScreen();
});

test("opens an assessment on its own screen", async () => {
  const [{ id }] = server.addRecords("/assessments", [buildAssessment()]);
  const { navigation } = await renderScreen(AssessmentsScreen, { server });

  await pressButton(/LAM-20417/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: "Assessment",
    params: { assessmentId: id },
  });
});

test("opens the first assessment beside the list in the wide layout", async () => {
  server.addRecords("/assessments", [
    buildAssessment({ amhpId: server.user.id }),
  ]);
  await renderScreen(AssessmentsScreen, { server });

  await setWindowWidth(1440);

  expect(
    await screen.findByRole("button", { name: "Mark complete" })
  ).toBeOnTheScreen();
});

test("takes over a colleague's assessment after confirmation", async () => {
  const [assessment] = server.addRecords("/team-assessments", [
    buildAssessment(),
  ]);
  server.setResponse("takeOverAssessment", assessment);
  const { navigation } = await renderScreen(AssessmentsScreen, { server });
  await userEvent.press(screen.getByRole("tab", { name: "Team" }));
  await pressButton("Take over A-7K3M9C");

  await pressButton("Take over");

  expect(server.getCalls("takeOverAssessment")).toHaveLength(1);
  expect(navigation.getCurrentRoute().params).toEqual({
    assessmentId: assessment.id,
  });
});

test("prefetches only open assessments for offline use", async () => {
  const [open] = server.addRecords("/assessments", [
    buildAssessment(),
    buildAssessment({ status: "completed" }),
  ]);

  await renderScreen(<AssessmentPrefetcher />, { server });

  await waitFor(() =>
    expect(server.getCalls("getAssessment")).toMatchObject([
      { path: `/assessments/${open.id}` },
    ])
  );
});
