import { useTranslation } from "react-i18next";

import { Button, Row } from "#components";

/** `steps` is the result of useFormSteps. */
export function StepButtons({ steps }) {
  const { t } = useTranslation("forms");
  const { stepIndex, isRevisiting, openStep, openChecks } = steps;
  if (isRevisiting) {
    return <Button label={t("steps.backToChecks")} onPress={openChecks} />;
  }
  return (
    <Row align="stretch">
      {stepIndex > 0 && (
        <Button
          variant="secondary"
          label={t("steps.previous")}
          onPress={() => openStep(stepIndex - 1)}
        />
      )}
      <Button
        isFlexible
        label={t("steps.next")}
        onPress={() => openStep(stepIndex + 1)}
      />
    </Row>
  );
}
