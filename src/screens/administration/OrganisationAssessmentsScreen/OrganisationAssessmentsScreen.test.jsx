import { screen } from "@testing-library/react-native";

import {
  createTestServer,
  fillFields,
  pressButton,
  renderScreen,
} from "#testing";

import { OrganisationAssessmentsScreen } from "./OrganisationAssessmentsScreen";

test("opens an assessment", async () => {
  const server = createTestServer({ user: { role: "admin" } });
  const [{ id }] = server.addRecords("/assessments", [{ reference: "A-7K2M" }]);
  const { navigation } = await renderScreen(OrganisationAssessmentsScreen, {
    server,
  });

  await pressButton(/A-7K2M/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: "Assessment",
    params: { assessmentId: id },
  });
});

test("searches assessments of every status", async () => {
  const server = createTestServer({ user: { role: "admin" } });
  await renderScreen(OrganisationAssessmentsScreen, { server });
  await screen.findByText("No open assessments");

  await fillFields({ "Reference or AMHP": "morgan " });

  await screen.findByText("No assessments match");
  expect(server.getCalls("listAssessments").at(-1).query).toMatchObject({
    search: "morgan",
  });
  expect(
    server.getCalls("listAssessments").at(-1).query.status
  ).toBeUndefined();
});
