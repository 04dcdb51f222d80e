import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "../../buttons/IconButton";
import { Input } from "../Input";

export function PasswordInput(inputProps) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <Input
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      trailing={
        <IconButton
          isPlain
          color="textMuted"
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? "actions.hidePassword" : "actions.showPassword")}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...inputProps}
    />
  );
}
