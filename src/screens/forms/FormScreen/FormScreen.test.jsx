import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createId, renderScreen, setIsOffline } from "#testing";
import { toDateString } from "#utils";

import {
  COLLEAGUE,
  createCheck,
  createFormServer,
  createQuestion,
  pressControl,
} from "../../../../dev/testing/statutoryForms";
import { FormScreen } from "./FormScreen";

async function renderForm(options) {
  const fixture = createFormServer(options);
  const view = await renderScreen(FormScreen, fixture);
  await screen.findByRole("heading", { name: "Form A4" });
  return { ...fixture, ...view };
}

function typePatientName(text) {
  return fireEvent.changeText(screen.getByLabelText("Patient's name"), text);
}

/** Leaves the step, which saves it, and returns the fields that were sent. */
async function submitStep(server) {
  await pressControl("Continue");
  await screen.findByText("All answers saved");
  return server.getCalls("updateForm").at(-1).body.fields;
}

test("says when the form is not available", async () => {
  await renderScreen(FormScreen, { params: { formId: createId() } });

  expect(await screen.findByText("Not available")).toBeOnTheScreen();
});

test("asks a conditional question once its condition holds", async () => {
  const { server } = await renderForm({
    questions: [
      createQuestion("grounds", "multipleChoice", "Grounds", {
        options: [{ value: "safety", label: "Their safety" }],
      }),
      createQuestion("reasons.safety", "paragraph", "Why?", {
        conditions: [{ path: "grounds", values: ["safety"] }],
      }),
    ],
  });
  expect(screen.queryByLabelText("Why?")).toBeNull();

  await pressControl("Their safety", "checkbox");
  await fireEvent.changeText(screen.getByLabelText("Why?"), "Wandering");

  expect(await submitStep(server)).toMatchObject({
    reasons: { safety: "Wandering" },
  });
});

test("saves an examination under the user's own practitioner", async () => {
  const { server } = await renderForm({
    isJoint: true,
    questions: [
      createQuestion("practitioners", "practitionerList", "Examination", {
        itemQuestions: [createQuestion("examinedOn", "date", "Examined on")],
      }),
    ],
  });

  await pressControl("Today");

  expect(await submitStep(server)).toEqual({
    practitioners: [{ userId: server.user.id, examinedOn: toDateString() }],
  });
});

test("records the particulars of a paper recommendation", async () => {
  const { server } = await renderForm({
    fields: { paperRecommendations: [] },
    questions: [
      createQuestion("paperRecommendations", "paperList", "On paper", {
        itemQuestions: [createQuestion("doctorName", "line", "Doctor")],
      }),
    ],
  });

  await pressControl("Add one from paper");
  await fireEvent.changeText(screen.getByLabelText("Doctor"), "Helen Ward");

  expect(await submitStep(server)).toMatchObject({
    paperRecommendations: [{ doctorName: "Helen Ward" }],
  });
});

test("fills in the address of a suggested hospital", async () => {
  const fixture = createFormServer({
    fields: { hospitalName: "" },
    questions: [
      createQuestion("hospitalName", "hospital", "Hospital", {
        addressPath: "hospitalAddress",
      }),
    ],
  });
  fixture.server.setResponse("listHospitalSuggestions", {
    items: [{ name: "Larkfield", address: "1 Larkfield Way" }],
  });
  await renderScreen(FormScreen, fixture);

  await pressControl("Larkfield");

  expect(await submitStep(fixture.server)).toEqual({
    hospitalName: "Larkfield",
    hospitalAddress: "1 Larkfield Way",
  });
});

test("saves text typed offline once the connection returns", async () => {
  const { server } = await renderForm();
  await setIsOffline(true);
  await typePatientName("John Mills");
  await pressControl("Continue");
  await screen.findByText(/^Not saved yet/);
  expect(screen.getByRole("button", { name: "Sign form" })).toBeDisabled();

  await setIsOffline(false);

  await screen.findByText("All answers saved");
  expect(server.getCalls("updateForm")).toMatchObject([
    { body: { fields: { patientName: "John Mills" }, version: 1 } },
  ]);
});

test("shows both answers when the other doctor changes the same one", async () => {
  const { server, changeForm } = await renderForm({ isJoint: true });
  changeForm({ version: 2, fields: { patientName: "John Mills" } });
  await typePatientName("Jon Mills");

  await server.emitEvent("form:changed");

  expect(await screen.findByText("John Mills")).toBeOnTheScreen();
  expect(screen.getByLabelText("Patient's name")).toHaveDisplayValue(
    "Jon Mills"
  );
  expect(screen.getByRole("button", { name: "Use mine" })).toBeOnTheScreen();
});

test("applies the value that fixes a failed check", async () => {
  const fix = { label: "Use “John Mills”", value: "John Mills" };
  const { server } = await renderForm({
    version: 2,
    checks: [
      createCheck("failed", "Names differ", { field: "patientName", fix }),
    ],
  });
  expect(screen.getByRole("button", { name: "Sign form" })).toBeDisabled();

  await pressControl(fix.label);

  await screen.findByText("All answers saved");
  expect(server.getCalls("updateForm")).toMatchObject([
    { body: { fields: { patientName: "John Mills" } } },
  ]);
});

test("links a failed check to its field", async () => {
  await renderForm({
    version: 2,
    checks: [
      createCheck("failed", "Name", {
        field: "patientName",
        detail: "Answer this.",
      }),
    ],
  });

  await pressControl("Go to the question: Name. Answer this.");

  expect(screen.getByLabelText("Patient's name")).toBeOnTheScreen();
  expect(screen.getByRole("alert")).toHaveTextContent("Answer this.");
});

test("says who will need paper before sharing", async () => {
  await renderForm({
    version: 2,
    status: "draft",
    isJoint: true,
    participants: [{ ...COLLEAGUE, canUseForms: false }],
  });

  await pressControl("Share form");

  expect(
    screen.getByText(/^Dr Tunde Okafor .* will need paper/)
  ).toBeOnTheScreen();
});

test("voids a form after confirmation", async () => {
  const { server, changeForm } = await renderForm();
  server.setResponse("voidForm", () =>
    changeForm({ status: "void", checks: [], allowedActions: [] })
  );

  await pressControl("More actions");
  await pressControl("Void form");
  await pressControl("Void form");

  expect(await screen.findByText("This form is void")).toBeOnTheScreen();
});

const SIGNED_FORM = { status: "signed", checks: [], allowedActions: ["copy"] };

test("shows a signed form read-only, with its deadline and export", async () => {
  await renderForm({ ...SIGNED_FORM, admitBy: "2027-01-25" });

  expect(await screen.findByLabelText(/Struck out: Unused/)).toBeOnTheScreen();
  expect(screen.getByText("Admit by 25 January 2027")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Export PDF" })).toBeOnTheScreen();
  expect(screen.queryByLabelText("Patient's name")).toBeNull();
});

test("opens a corrected copy of a signed form", async () => {
  const { server, navigation } = await renderForm(SIGNED_FORM);
  const copyId = createId();
  server.setResponse("createCorrectedCopy", { id: copyId });

  await pressControl("More actions");
  await pressControl("Make a corrected copy");
  await pressControl("Make a corrected copy");

  await waitFor(() =>
    expect(navigation.getCurrentRoute().params).toEqual({ formId: copyId })
  );
});
