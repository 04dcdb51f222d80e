import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useStore } from "zustand";

import { updateForm } from "#services";
import { useUnloadWarning } from "#utils";

import { useIsOffline, useServices } from "../shell";
import {
  createAutosaver,
  selectAnswer,
  selectConflictPaths,
  selectUnsavedPaths,
} from "./createAutosaver";
import { cacheForm, createFormQueryOptions } from "./formCache";

// Keyed by query client, so that edits outlive a screen but not a session.
const autosaversByQueryClient = new WeakMap();

function createFormAutosaver(formId, queryClient, session) {
  const { userId } = session.store.getState();
  const queryOptions = createFormQueryOptions(formId);
  return createAutosaver({
    isActive: () => session.store.getState().userId === userId,
    loadForm: ({ isStale }) =>
      isStale
        ? queryClient.fetchQuery({ ...queryOptions, staleTime: 0 })
        : queryClient.ensureQueryData(queryOptions),
    async saveFields(body) {
      const form = await updateForm(formId, body);
      // A read that began before the write would restore the older answers.
      await queryClient.cancelQueries({ queryKey: queryOptions.queryKey });
      cacheForm(queryClient, form);
      return form;
    },
  });
}

function getAutosaver(formId, queryClient, session) {
  const autosavers = autosaversByQueryClient.get(queryClient) ?? {};
  autosaversByQueryClient.set(queryClient, autosavers);
  autosavers[formId] ??= createFormAutosaver(formId, queryClient, session);
  return autosavers[formId];
}

function useAutosaver(formId) {
  return getAutosaver(formId, useQueryClient(), useServices().session);
}

export function useHasUnsavedAnswers(formId) {
  return useStore(
    useAutosaver(formId).store,
    (state) => selectUnsavedPaths(state).length > 0
  );
}

/** The answers of `form` with the user's edits, which save by themselves. */
export function useFormAnswers(form) {
  const autosaver = useAutosaver(form.id);
  const state = useStore(autosaver.store);
  const isOffline = useIsOffline();
  const unsavedPaths = selectUnsavedPaths(state);

  useUnloadWarning(unsavedPaths.length > 0);
  useEffect(() => {
    if (!isOffline) autosaver.saveEdits();
    return () => void autosaver.saveEdits();
  }, [autosaver, isOffline]);

  return {
    unsavedPaths,
    conflictPaths: selectConflictPaths(state, form),
    saveError: state.error,
    getAnswer: (path) => selectAnswer(state, form, path),
    setAnswer: (path, value) => autosaver.setAnswer(form, path, value),
    keepEdit: (path) => autosaver.keepEdit(form, path),
    discardEdit: autosaver.discardEdit,
    saveEdits: autosaver.saveEdits,
  };
}
