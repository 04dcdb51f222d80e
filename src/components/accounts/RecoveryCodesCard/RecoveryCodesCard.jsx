import { useTranslation } from "react-i18next";

import { Button } from "../../buttons/Button";
import { Card } from "../../cards/Card";
import { SecretText } from "../SecretText";
import { TaskHeading } from "../TaskHeading";

export function RecoveryCodesCard({ codes, onSaved }) {
  const { t } = useTranslation("accounts", { keyPrefix: "secondFactor.codes" });

  return (
    <Card>
      <TaskHeading title={t("title")} description={t("description")} />
      <SecretText lines={codes} copyLabel={t("copy")} />
      <Button label={t("saved")} onPress={onSaved} />
    </Card>
  );
}
