import { joiResolver } from "@hookform/resolvers/joi";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { getFieldErrorMessage } from "#utils";

const JOI_OPTIONS = {
  allowUnknown: true,
  messages: { "*": "common:errors.invalid" },
};

/**
 * A react-hook-form form that validates with Joi. The result gains `submit`,
 * `isSubmitting` and `submitError`.
 *
 * If `onSubmit` rejects with an ApiError, its field errors appear beside their
 * inputs; any other error becomes `submitError`.
 *
 * @param {object} options The remaining options go to useForm.
 * @param {import("joi").Schema} options.schema
 * @param {(values: object) => Promise<unknown>} options.onSubmit
 * @param {Record<string, string>} [options.fieldNameByApiName] Maps the API's
 *   field names that differ from the form's.
 */
export function useValidatedForm({
  schema,
  onSubmit,
  fieldNameByApiName = {},
  ...formOptions
}) {
  const form = useForm({
    resolver: joiResolver(schema, JOI_OPTIONS),
    ...formOptions,
  });
  const [submitError, setSubmitError] = useState(null);
  const { isSubmitting } = form.formState;

  function showError(error) {
    const fieldErrors = (error.fieldErrors ?? [])
      .map(({ field, code }) => ({
        name: fieldNameByApiName[field] ?? field,
        code,
      }))
      .filter(({ name }) => form.getValues(name) !== undefined);
    fieldErrors.forEach((fieldError, index) => {
      const message = getFieldErrorMessage(fieldError, error.params);
      form.setError(
        fieldError.name,
        { type: "server", message },
        { shouldFocus: index === 0 }
      );
    });
    // An error has a ref only if an input is bound to its field.
    const isShown = fieldErrors.some(
      ({ name }) => form.getFieldState(name).error?.ref
    );
    if (!isShown) {
      // A root error marks the submission as unsuccessful.
      form.setError("root", { type: "server" });
      setSubmitError(error);
    }
  }

  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      showError(error);
    }
  }

  async function submit() {
    if (isSubmitting) return;
    setSubmitError(null);
    await form.handleSubmit(submitValues)();
  }

  return { ...form, submit, isSubmitting, submitError };
}
