import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  Banner,
  Button,
  ErrorBanner,
  PrintedForm,
  QueryView,
  Sheet,
} from "#components";
import { useFormPreviewQuery } from "#hooks";

import { SignatureFields } from "./SignatureFields";
import { useSignatureForm } from "./useSignatureForm";

function getDescriptionKey({ status, signers, signatures }) {
  if (status === "draft") return "sign.sharesAndCompletes";
  if (signers.length === 1) return "sign.completes";
  return signatures.length > 0 ? "sign.isLast" : "sign.isFirst";
}

/**
 * Shows the printed wording, then signs exactly the version that was shown. The
 * wording never changes while the signer reads it.
 *
 * @param {object} props
 * @param {object} [props.previewedForm] Wording already shown, to skip reading.
 * @param {(printedForm?: object) => void} props.onClose Receives what was shown.
 */
export function SignFormSheet({ form, canSign, previewedForm, onClose }) {
  const { t } = useTranslation("forms");
  const [openedForm, setOpenedForm] = useState(form);
  const [formToSign, setFormToSign] = useState(previewedForm);
  const previewQuery = useFormPreviewQuery(openedForm);
  const signature = useSignatureForm(form, formToSign);
  const printedForm = formToSign ?? previewQuery.data;
  const isOutdated =
    printedForm?.version <= form.version &&
    printedForm.contentHash !== form.contentHash;

  function showLatestVersion() {
    setOpenedForm(form);
    setFormToSign(undefined);
  }

  const readingProps = {
    title: t("preview.title"),
    description: canSign && t("preview.description"),
    maxWidth: 720,
    children: (
      <QueryView query={previewQuery}>
        {() => <PrintedForm printedForm={printedForm} />}
      </QueryView>
    ),
    footer: canSign && printedForm && (
      <Button
        label={t("preview.continue")}
        onPress={() => setFormToSign(printedForm)}
      />
    ),
  };
  const signingProps = {
    title: t("sign.title", { code: form.templateCode }),
    description: t(getDescriptionKey(form)),
    children: (
      <SignatureFields
        form={form}
        control={signature.control}
        onSubmit={signature.submit}
      />
    ),
    footer: (
      <>
        <ErrorBanner error={signature.submitError} />
        <Button
          label={t("sign.action")}
          isLoading={signature.isSubmitting}
          onPress={signature.submit}
        />
      </>
    ),
  };
  const outdatedFooter = (
    <>
      <Banner role="alert" tone="warning" message={t("preview.outdated")} />
      <Button
        icon={RefreshCw}
        label={t("preview.showLatest")}
        onPress={showLatestVersion}
      />
    </>
  );

  const { footer, ...sheetProps } = formToSign ? signingProps : readingProps;
  return (
    <Sheet
      footer={isOutdated ? outdatedFooter : footer}
      hasUnsavedChanges={signature.formState.isDirty}
      onClose={() => onClose(printedForm)}
      {...sheetProps}
    />
  );
}
