import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  Banner,
  Button,
  Chip,
  Row,
  Sheet,
  showToast,
  TextField,
} from "#components";
import { useRejectClaimMutation, useValidatedForm } from "#hooks";
import { spacing } from "#styles";
import {
  claimRejectionSchema,
  formatDoctorName,
  getDecisionErrorMessage,
} from "#utils";

const COMMON_REASONS = ["receipt", "mileage", "payer", "duplicate"];

export function RejectClaimSheet({ claim, onClose }) {
  const { t } = useTranslation("claims");
  const mutation = useRejectClaimMutation();
  const form = useValidatedForm({
    schema: claimRejectionSchema,
    defaultValues: { reason: "" },
    async onSubmit({ reason }) {
      await mutation.mutateAsync({
        id: claim.id,
        version: claim.version,
        reason,
      });
      showToast(t("reject.done"));
      onClose();
    },
  });
  const error = form.submitError;

  function appendReason(name) {
    const text = `${form.getValues("reason")} ${t(`reject.reasons.${name}.text`)}`;
    form.setValue("reason", text.trim(), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  const footer = (
    <>
      {error && (
        <Banner
          role="alert"
          tone="danger"
          icon={CircleAlert}
          message={getDecisionErrorMessage(
            error.code,
            error.params?.latestChange
          )}
        />
      )}
      <Button
        variant="danger"
        label={t("reject.confirm")}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Sheet
      title={t("reject.title")}
      description={t("reject.description", {
        name: formatDoctorName(claim.doctorName),
      })}
      hasUnsavedChanges={form.formState.isDirty && error?.status !== 409}
      footer={footer}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="reason"
        label={t("reject.reason")}
        hint={t("reject.reasonHint")}
        multiline
      />
      <Row gap="none" canWrap style={styles.chips}>
        {COMMON_REASONS.map((name) => (
          <Chip
            key={name}
            label={t(`reject.reasons.${name}.label`)}
            onPress={() => appendReason(name)}
          />
        ))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: spacing.sm },
});
