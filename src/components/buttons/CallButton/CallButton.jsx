import Phone from "lucide-react-native/icons/phone";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { formatPhone } from "#utils";

import { showToast } from "../../feedback/ToastHost";
import { Button } from "../Button";
import { IconButton } from "../IconButton";

/** Opens the dialler with `phone`. `name` completes the accessible name. */
export function CallButton({ name, phone, isIconOnly, ...buttonProps }) {
  const { t } = useTranslation();
  if (!phone) return null;

  const label = t("actions.callPerson", { name });
  const openDialler = () =>
    Linking.openURL(`tel:${phone}`).catch(() =>
      showToast(t("callFailed", { phone: formatPhone(phone) }), "danger")
    );

  return isIconOnly ? (
    <IconButton icon={Phone} label={label} onPress={openDialler} />
  ) : (
    <Button
      variant="secondary"
      icon={Phone}
      label={t("actions.call")}
      aria-label={label}
      onPress={openDialler}
      {...buttonProps}
    />
  );
}
