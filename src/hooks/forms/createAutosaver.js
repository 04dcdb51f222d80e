import { get } from "react-hook-form";
import { createStore } from "zustand/vanilla";

import { buildFieldsPatch, isSameAnswer } from "#utils";

const SAVE_DELAY_MS = 1000;
const RETRY_DELAY_MS = 5000;

/**
 * @typedef {object} Edit
 * @property {unknown} value As the user typed it.
 * @property {unknown} baseValue The server's value when the edit began or saved.
 * @property {boolean} isSaved
 *
 * @typedef {object} AutosaveState
 * @property {Record<string, Edit>} edits Keyed by path.
 * @property {{edits: object, body: object} | null} request A write whose
 *   outcome is not known yet.
 * @property {Error | null} error
 */

function isBaseCurrent(edit, form, path) {
  return isSameAnswer(edit.baseValue, get(form.fields, path));
}

/**
 * Returns the answer to display. A saved edit is preferred to the server's
 * trimmed copy of it, so that a trailing space survives a save.
 */
export function selectAnswer({ edits }, form, path) {
  const edit = edits[path];
  return edit && (!edit.isSaved || isBaseCurrent(edit, form, path))
    ? edit.value
    : get(form.fields, path);
}

export function selectUnsavedPaths({ edits }) {
  return Object.keys(edits).filter((path) => !edits[path].isSaved);
}

/** Returns the paths of the unsaved edits that someone else has also changed. */
export function selectConflictPaths(state, form) {
  return selectUnsavedPaths(state).filter((path) => {
    const edit = state.edits[path];
    return (
      !state.request?.edits[path] &&
      !isBaseCurrent(edit, form, path) &&
      !isSameAnswer(edit.value, get(form.fields, path))
    );
  });
}

function buildRequest(state, form) {
  const conflictPaths = selectConflictPaths(state, form);
  const entries = selectUnsavedPaths(state)
    .filter((path) => !conflictPaths.includes(path))
    .map((path) => [path, state.edits[path]]);
  if (entries.length === 0) return null;
  const edits = Object.fromEntries(entries);
  const fields = buildFieldsPatch(edits, form.fields);
  return { edits, body: { fields, version: form.version } };
}

function markEditsSaved(edits, sentEdits, savedForm) {
  const entries = Object.entries(edits).map(([path, edit]) => [
    path,
    sentEdits[path]
      ? {
          value: edit.value,
          baseValue: get(savedForm.fields, path),
          isSaved: edit === sentEdits[path],
        }
      : edit,
  ]);
  return Object.fromEntries(entries);
}

/**
 * Holds one form's edits in memory and saves them, retrying until it can.
 *
 * @param {object} options
 * @param {(body: object) => Promise<object>} options.saveFields
 * @param {(options: {isStale: boolean}) => Promise<object>} options.loadForm
 * @param {() => boolean} options.isActive False once the user's session ends.
 */
export function createAutosaver({ saveFields, loadForm, isActive }) {
  const store = createStore(() => ({ edits: {}, request: null, error: null }));
  let timeoutId;
  let isSaving = false;

  function scheduleSave(delayMs) {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(saveEdits, delayMs);
  }

  async function sendEdits({ isStale }) {
    const form = await loadForm({ isStale });
    // An identical retry reuses its Idempotency-Key, so it cannot apply twice.
    const request =
      store.getState().request ?? buildRequest(store.getState(), form);
    if (!request) return;
    store.setState({ request });
    try {
      const savedForm = await saveFields(request.body);
      store.setState(({ edits }) => ({
        edits: markEditsSaved(edits, request.edits, savedForm),
        request: null,
      }));
      if (buildRequest(store.getState(), savedForm))
        scheduleSave(SAVE_DELAY_MS);
    } catch (error) {
      if (!error.isTransient) store.setState({ request: null });
      if (error.code !== "stale_version") throw error;
      await sendEdits({ isStale: true });
    }
  }

  async function saveEdits() {
    if (isSaving) {
      scheduleSave(SAVE_DELAY_MS);
      return;
    }
    clearTimeout(timeoutId);
    if (!isActive() || selectUnsavedPaths(store.getState()).length === 0)
      return;
    isSaving = true;
    try {
      await sendEdits({ isStale: false });
      store.setState({ error: null });
    } catch (error) {
      store.setState({ error });
      if (error.isTransient) scheduleSave(RETRY_DELAY_MS);
    } finally {
      isSaving = false;
    }
  }

  function putEdit(path, value, baseValue) {
    store.setState(({ edits }) => ({
      edits: { ...edits, [path]: { value, baseValue, isSaved: false } },
    }));
    scheduleSave(SAVE_DELAY_MS);
  }

  return {
    store,
    saveEdits,

    /** `form` is the state of the form that the user is looking at. */
    setAnswer(form, path, value) {
      const edit = store.getState().edits[path];
      const hasUnsavedEdit = edit && !edit.isSaved;
      putEdit(
        path,
        value,
        hasUnsavedEdit ? edit.baseValue : get(form.fields, path)
      );
    },

    /** Resolves a conflict in favour of the user's edit. */
    keepEdit(form, path) {
      putEdit(path, store.getState().edits[path].value, get(form.fields, path));
    },

    discardEdit(path) {
      const { [path]: discarded, ...edits } = store.getState().edits;
      store.setState({ edits, error: null });
    },
  };
}
