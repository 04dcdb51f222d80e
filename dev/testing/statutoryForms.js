import { screen, userEvent } from "@testing-library/react-native";

import { createId, createTestServer } from "./testServer";

export const COLLEAGUE = {
  userId: createId(),
  name: "Tunde Okafor",
  role: "doctor",
  isParticipant: true,
  canUseForms: true,
};

export function createQuestion(path, kind, label, fields) {
  return {
    path,
    kind,
    label,
    isRequired: true,
    maxLength: 200,
    hint: null,
    options: [],
    conditions: [],
    itemQuestions: [],
    ...fields,
  };
}

export function createCheck(status, title, fields) {
  return {
    code: title,
    status,
    title,
    detail: "",
    field: null,
    fix: null,
    ...fields,
  };
}

const PATIENT_NAME_QUESTION = createQuestion(
  "patientName",
  "line",
  "Patient's name"
);

/**
 * Creates a server with one form that the user has yet to sign. A new form
 * (version 1) opens at its one step, and any other at "Check and sign".
 */
export function createFormServer({
  questions = [PATIENT_NAME_QUESTION],
  isJoint = false,
  ...formFields
} = {}) {
  const server = createTestServer();
  const signer = {
    ...COLLEAGUE,
    userId: server.user.id,
    name: server.user.name,
  };
  const signers = isJoint ? [COLLEAGUE, signer] : [signer];
  let form = {
    id: createId(),
    templateCode: "A4",
    status: "shared",
    version: 1,
    contentHash: "first-hash",
    creatorId: server.user.id,
    participants: [COLLEAGUE, signer],
    signers,
    allowedActions: ["edit", "sign", "void"],
    checks: [createCheck("passed", "Every question answered")],
    ...formFields,
    fields: {
      patientName: "",
      practitioners: signers.map(({ userId }) => ({ userId })),
      recommendationFormIds: [],
      ...formFields.fields,
    },
  };

  /** Changes the form on the server, as another user or an action would. */
  function changeForm(changes) {
    form = {
      ...form,
      ...changes,
      fields: { ...form.fields, ...changes.fields },
    };
    return form;
  }

  server.setResponse("listFormTemplates", {
    items: [
      {
        code: "A4",
        declarations: ["I saw the patient in person."],
        steps: [{ title: "Patient", questions }],
      },
    ],
  });
  server.setResponse("getForm", () => form);
  server.setResponse("updateForm", ({ body }) =>
    changeForm({ fields: body.fields, version: form.version + 1 })
  );
  server.setResponse("getFormPreview", () => ({
    version: form.version,
    contentHash: form.contentHash,
    paragraphs: [
      { style: "statement", segments: [{ text: `Wording ${form.version}` }] },
      { style: "statement", segments: [{ text: "Unused", isStruckOut: true }] },
    ],
  }));
  return { server, params: { formId: form.id }, changeForm };
}

/** Presses the last match, because a sheet's controls follow the screen's. */
export async function pressControl(name, role = "button") {
  await userEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}
