import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";

import { IconButton } from "../../buttons/IconButton";
import { Input } from "../Input";

export function SearchInput({ label, value, onChange, ...inputProps }) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      isPlain
      color="textMuted"
      icon={X}
      label={t("actions.clearSearch")}
      onPress={() => onChange("")}
    />
  );
  return (
    <Input
      label={label}
      placeholder={label}
      isLabelHidden
      icon={Search}
      value={value}
      onChange={onChange}
      maxLength={100}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={value ? clearButton : null}
      {...inputProps}
    />
  );
}
