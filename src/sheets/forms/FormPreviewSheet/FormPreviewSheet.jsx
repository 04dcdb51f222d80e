import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner, Button, PrintedForm, QueryView, Sheet } from "#components";
import { useDisclosure, useFormPreviewQuery } from "#hooks";

import { SignFormSheet } from "../SignFormSheet";

/**
 * Shows the printed wording, which never changes while the signer reads it.
 *
 * @param {object} props
 * @param {(printedForm?: object) => void} props.onClose Receives what was shown.
 */
export function FormPreviewSheet({ form, canSign, onClose }) {
  const { t } = useTranslation("forms");
  const [openedForm, setOpenedForm] = useState(form);
  const query = useFormPreviewQuery(openedForm);
  const signSheet = useDisclosure();
  const printedForm = query.data;
  const isOutdated = printedForm?.version < form.version;

  const outdatedNotice = (
    <>
      <Banner role="alert" tone="warning" message={t("preview.outdated")} />
      <Button
        icon={RefreshCw}
        label={t("preview.showLatest")}
        onPress={() => setOpenedForm(form)}
      />
    </>
  );
  const continueButton = canSign && printedForm && (
    <Button label={t("preview.continue")} onPress={signSheet.open} />
  );

  return (
    <Sheet
      title={t("preview.title")}
      description={canSign && t("preview.description")}
      maxWidth={720}
      footer={isOutdated ? outdatedNotice : continueButton}
      onClose={() => onClose(printedForm)}
    >
      <QueryView query={query}>
        {() => <PrintedForm printedForm={printedForm} />}
      </QueryView>
      {signSheet.isOpen && (
        <SignFormSheet
          form={form}
          printedForm={printedForm}
          onClose={signSheet.close}
        />
      )}
    </Sheet>
  );
}
