import { Button } from "../../buttons/Button";
import { ErrorBanner } from "../../feedback/ErrorBanner";

/** The submit button of a `useValidatedForm` form, under its error. */
export function FormActions({ form, ...buttonProps }) {
  return (
    <>
      <ErrorBanner error={form.submitError} />
      <Button
        isLoading={form.isSubmitting}
        onPress={form.submit}
        {...buttonProps}
      />
    </>
  );
}
