import Ban from "lucide-react-native/icons/ban";
import CopyPlus from "lucide-react-native/icons/copy-plus";
import History from "lucide-react-native/icons/rotate-ccw-clock";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Column, ConfirmSheet, ListRow, Sheet } from "#components";
import { useCreateCorrectedCopyMutation, useVoidFormMutation } from "#hooks";

import { ShareFormSheet } from "../ShareFormSheet";

/** The actions on a form other than editing and signing. */
export function FormMenuSheet({ form, onOpenForm, onOpenHistory, onClose }) {
  const { t } = useTranslation("forms");
  const [action, setAction] = useState(null);
  const voidMutation = useVoidFormMutation();
  const copyMutation = useCreateCorrectedCopyMutation();
  const isAllowed = (name) => form.allowedActions.includes(name);
  const copyKey = form.status === "void" ? "restart" : "correct";

  function openHistory() {
    onClose();
    onOpenHistory();
  }

  async function copyForm() {
    const copy = await copyMutation.mutateAsync(form.id);
    onOpenForm(copy.id);
  }

  return (
    <Sheet
      title={t("formTitle", { code: form.templateCode })}
      onClose={onClose}
    >
      <Column gap="none">
        {isAllowed("share") && (
          <ListRow
            icon={Users}
            title={t("share.action")}
            onPress={() => setAction("share")}
          />
        )}
        {isAllowed("copy") && !form.supersededAt && (
          <ListRow
            icon={CopyPlus}
            title={t(`${copyKey}.action`)}
            onPress={() => setAction("copy")}
          />
        )}
        <ListRow
          icon={History}
          title={t("menu.history")}
          onPress={openHistory}
        />
        {isAllowed("void") && (
          <ListRow
            icon={Ban}
            color="danger"
            title={t("void.action")}
            onPress={() => setAction("void")}
          />
        )}
      </Column>
      {action === "share" && <ShareFormSheet form={form} onClose={onClose} />}
      <ConfirmSheet
        isOpen={action === "copy"}
        title={t(`${copyKey}.title`)}
        description={t(`${copyKey}.description`)}
        confirmLabel={t(`${copyKey}.action`)}
        onConfirm={copyForm}
        onClose={onClose}
      />
      <ConfirmSheet
        isOpen={action === "void"}
        isDestructive
        title={t("void.title")}
        description={t("void.description")}
        confirmLabel={t("void.action")}
        cancelLabel={t("void.cancel")}
        onConfirm={() => voidMutation.mutateAsync(form.id)}
        onClose={onClose}
      />
    </Sheet>
  );
}
