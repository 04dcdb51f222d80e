import { useNavigation } from "@react-navigation/native";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useTranslation } from "react-i18next";

import { IconButton } from "#components";
import { useDisclosure } from "#hooks";
import { FormMenuSheet } from "#sheets";

export function FormMenuButton({ form, onOpenForm }) {
  const { t } = useTranslation("forms");
  const navigation = useNavigation();
  const menu = useDisclosure();
  const openHistory = () =>
    navigation.navigate("History", { entity: "form", entityId: form.id });
  return (
    <>
      <IconButton icon={Ellipsis} label={t("menu.open")} onPress={menu.open} />
      {menu.isOpen && (
        <FormMenuSheet
          form={form}
          onOpenForm={onOpenForm}
          onOpenHistory={openHistory}
          onClose={menu.close}
        />
      )}
    </>
  );
}
