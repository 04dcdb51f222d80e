import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";

import { Button } from "#components";
import { useDisclosure } from "#hooks";
import { NewFormSheet } from "#sheets";

export function NewFormButton({ assessmentId, ...buttonProps }) {
  const { t } = useTranslation("forms");
  const navigation = useNavigation();
  const sheet = useDisclosure();
  return (
    <>
      <Button
        icon={Plus}
        label={t("create.action")}
        onPress={sheet.open}
        {...buttonProps}
      />
      {sheet.isOpen && (
        <NewFormSheet
          assessmentId={assessmentId}
          onCreated={({ id }) => navigation.navigate("Form", { formId: id })}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
