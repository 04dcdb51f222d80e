import LogOut from "lucide-react-native/icons/log-out";
import { useTranslation } from "react-i18next";

import { Button } from "#components";
import { useDisclosure } from "#hooks";
import { SignOutSheet } from "#sheets";

export function SignOutButton({ variant = "text" }) {
  const { t } = useTranslation("accounts");
  const sheet = useDisclosure();

  return (
    <>
      <Button
        variant={variant}
        icon={LogOut}
        label={t("signOut")}
        onPress={sheet.open}
      />
      <SignOutSheet {...sheet.sheetProps} />
    </>
  );
}
