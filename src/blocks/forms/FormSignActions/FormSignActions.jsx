import FileText from "lucide-react-native/icons/file-text";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Row } from "#components";
import { useHasUnsavedAnswers } from "#hooks";
import { ShareFormSheet, SignFormSheet } from "#sheets";

/** Previews and signs a form. The signer must open each version's preview first. */
export function FormSignActions({ form }) {
  const { t } = useTranslation("forms");
  const hasUnsavedAnswers = useHasUnsavedAnswers(form.id);
  const [sheetName, setSheetName] = useState(null);
  const [previewedForm, setPreviewedForm] = useState(null);
  const closeSheet = () => setSheetName(null);

  const mustShareFirst = form.status === "draft" && form.signers.length > 1;
  const isBlocked = form.checks.some(({ status }) =>
    ["failed", "pending"].includes(status)
  );
  const canSign = !mustShareFirst && !isBlocked && !hasUnsavedAnswers;
  const isPreviewed = previewedForm?.contentHash === form.contentHash;

  function closePreview(printedForm) {
    setPreviewedForm(printedForm);
    closeSheet();
  }

  return (
    <Row align="stretch">
      <Button
        variant="secondary"
        icon={FileText}
        label={t("preview.action")}
        onPress={() => setSheetName("preview")}
      />
      {mustShareFirst ? (
        <Button
          isFlexible
          label={t("share.action")}
          onPress={() => setSheetName("share")}
        />
      ) : (
        <Button
          isFlexible
          label={t("sign.action")}
          isDisabled={!canSign}
          onPress={() => setSheetName(isPreviewed ? "sign" : "preview")}
        />
      )}
      {sheetName === "share" && (
        <ShareFormSheet form={form} onClose={closeSheet} />
      )}
      {["preview", "sign"].includes(sheetName) && (
        <SignFormSheet
          form={form}
          canSign={canSign}
          previewedForm={sheetName === "sign" ? previewedForm : undefined}
          onClose={closePreview}
        />
      )}
    </Row>
  );
}
