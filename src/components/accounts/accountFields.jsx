/** Form fields with the keyboard and autofill hints of their content. */
import { useTranslation } from "react-i18next";

import { PasswordField, TextField } from "../inputs/fields";

function createPresetField(Field, { labelKey, hintKey, ...presetProps }) {
  return function PresetField(fieldProps) {
    const { t } = useTranslation("accounts");
    return (
      <Field
        label={t(labelKey)}
        hint={hintKey && t(hintKey)}
        {...presetProps}
        {...fieldProps}
      />
    );
  };
}

export const AuthenticatorCodeField = createPresetField(TextField, {
  name: "code",
  labelKey: "fields.authenticatorCode",
  inputMode: "numeric",
  autoComplete: "one-time-code",
});

export const CurrentPasswordField = createPresetField(PasswordField, {
  name: "password",
  labelKey: "fields.password",
  enterKeyHint: "go",
});

export const EmailField = createPresetField(TextField, {
  name: "email",
  labelKey: "fields.email",
  inputMode: "email",
  autoComplete: "email",
  autoCapitalize: "none",
  autoCorrect: false,
});

export const FullNameField = createPresetField(TextField, {
  name: "name",
  labelKey: "fields.name",
  autoComplete: "name",
  autoCapitalize: "words",
  autoCorrect: false,
});

export const GmcNumberField = createPresetField(TextField, {
  name: "gmcNumber",
  labelKey: "fields.gmcNumber",
  inputMode: "numeric",
  autoComplete: "off",
});

export const NewPasswordField = createPresetField(PasswordField, {
  name: "newPassword",
  labelKey: "fields.newPassword",
  hintKey: "hints.newPassword",
  autoComplete: "new-password",
  passwordRules: "minlength: 12;",
  enterKeyHint: "go",
});

export const PhoneField = createPresetField(TextField, {
  name: "phone",
  labelKey: "fields.phone",
  inputMode: "tel",
  autoComplete: "tel",
});
