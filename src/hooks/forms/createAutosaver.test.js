import { ApiError } from "#services";

import {
  createAutosaver,
  selectAnswer,
  selectConflictPaths,
  selectUnsavedPaths,
} from "./createAutosaver";

const HEALTH = "reasons.health";
const SAFETY = "reasons.safety";

/** Creates an autosaver over a fake server that trims text and checks versions. */
function createFixture() {
  const initialForm = {
    version: 1,
    fields: { reasons: { health: "", safety: "" } },
  };
  const fixture = {
    serverForm: initialForm,
    cachedForm: initialForm,
    isActive: true,
  };

  fixture.writeReasons = (changes) => {
    const { version, fields } = fixture.serverForm;
    const reasons = { ...fields.reasons };
    for (const [name, text] of Object.entries(changes))
      reasons[name] = text.trim();
    fixture.serverForm = { version: version + 1, fields: { reasons } };
  };
  fixture.saveFields = jest.fn(async ({ fields, version }) => {
    if (version !== fixture.serverForm.version) {
      throw new ApiError({ status: 409, code: "stale_version" });
    }
    fixture.writeReasons(fields.reasons);
    fixture.cachedForm = fixture.serverForm;
    return fixture.serverForm;
  });
  const autosaver = createAutosaver({
    saveFields: fixture.saveFields,
    isActive: () => fixture.isActive,
    async loadForm({ isStale }) {
      if (isStale) fixture.cachedForm = fixture.serverForm;
      return fixture.cachedForm;
    },
  });
  fixture.autosaver = autosaver;
  fixture.typeAnswer = (path, text) =>
    autosaver.setAnswer(fixture.cachedForm, path, text);
  fixture.selectState = (selector, path) =>
    selector(autosaver.store.getState(), fixture.cachedForm, path);
  return fixture;
}

async function createConflict() {
  const fixture = createFixture();
  fixture.typeAnswer(HEALTH, "Mine");
  fixture.writeReasons({ health: "Theirs" });
  await jest.runAllTimersAsync();
  return fixture;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("saves successive keystrokes in one request", async () => {
  const fixture = createFixture();

  fixture.typeAnswer(HEALTH, "No");
  fixture.typeAnswer(HEALTH, "Not eating");
  await jest.runAllTimersAsync();

  expect(fixture.saveFields.mock.calls).toEqual([
    [{ fields: { reasons: { health: "Not eating" } }, version: 1 }],
  ]);
});

test("keeps a trailing space that the server trimmed", async () => {
  const fixture = createFixture();

  fixture.typeAnswer(HEALTH, "Not ");
  await jest.runAllTimersAsync();

  expect(fixture.selectState(selectAnswer, HEALTH)).toBe("Not ");
  expect(fixture.selectState(selectUnsavedPaths)).toEqual([]);
});

test("shows another user's later change to a saved answer", async () => {
  const fixture = createFixture();
  fixture.typeAnswer(HEALTH, "Mine");
  await jest.runAllTimersAsync();

  fixture.writeReasons({ health: "Theirs" });
  fixture.cachedForm = fixture.serverForm;

  expect(fixture.selectState(selectAnswer, HEALTH)).toBe("Theirs");
});

test("repeats an unconfirmed request before it sends later text", async () => {
  const fixture = createFixture();
  fixture.saveFields.mockRejectedValueOnce(new ApiError({ code: "timeout" }));
  fixture.typeAnswer(HEALTH, "Not");
  await fixture.autosaver.saveEdits();

  fixture.typeAnswer(HEALTH, "Not eating");
  await jest.runAllTimersAsync();

  expect(
    fixture.saveFields.mock.calls.map(([body]) => body.fields.reasons.health)
  ).toEqual(["Not", "Not", "Not eating"]);
});

test("merges with another user's change to a different answer", async () => {
  const fixture = createFixture();
  fixture.typeAnswer(SAFETY, "Mine");

  fixture.writeReasons({ health: "Theirs" });
  await jest.runAllTimersAsync();

  expect(fixture.serverForm.fields.reasons).toEqual({
    health: "Theirs",
    safety: "Mine",
  });
});

test("withholds an edit to an answer that another user changed", async () => {
  const fixture = await createConflict();

  expect(fixture.serverForm.fields.reasons.health).toBe("Theirs");
  expect(fixture.selectState(selectAnswer, HEALTH)).toBe("Mine");
  expect(fixture.selectState(selectConflictPaths)).toEqual([HEALTH]);
});

test("saves a conflicting edit once the user keeps it", async () => {
  const fixture = await createConflict();

  fixture.autosaver.keepEdit(fixture.cachedForm, HEALTH);
  await jest.runAllTimersAsync();

  expect(fixture.serverForm.fields.reasons.health).toBe("Mine");
});

test("keeps a refused edit without retrying it", async () => {
  const fixture = createFixture();
  fixture.saveFields.mockRejectedValue(
    new ApiError({ status: 409, code: "form_locked" })
  );

  fixture.typeAnswer(HEALTH, "Late");
  await jest.runAllTimersAsync();

  expect(fixture.saveFields).toHaveBeenCalledTimes(1);
  expect(fixture.selectState(selectUnsavedPaths)).toEqual([HEALTH]);
});

test("sends nothing after the session ends", async () => {
  const fixture = createFixture();
  fixture.typeAnswer(HEALTH, "Not eating");

  fixture.isActive = false;
  await jest.runAllTimersAsync();

  expect(fixture.saveFields).not.toHaveBeenCalled();
});
