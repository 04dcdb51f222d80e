import { useTranslation } from "react-i18next";

import {
  Button,
  CheckboxField,
  Column,
  PaperFormsNotice,
  PasswordField,
  SignaturePad,
  TextField,
  useFieldProps,
} from "#components";
import { useFormTemplatesQuery } from "#hooks";

export function SignatureFields({ form, control, onSubmit }) {
  const { t } = useTranslation("forms");
  const { declarations } = useFormTemplatesQuery().data.find(
    ({ code }) => code === form.templateCode
  );
  const { value: isTyped, onChange: setIsTyped } = useFieldProps({
    control,
    name: "isTyped",
  });
  const strokesProps = useFieldProps({ control, name: "strokes" });

  return (
    <>
      {form.status === "draft" && (
        <PaperFormsNotice participants={form.participants} />
      )}
      <Column gap="none">
        {isTyped ? (
          <TextField
            control={control}
            name="typedName"
            label={t("sign.typedName")}
            autoFocus
            autoCapitalize="words"
            autoComplete="name"
            autoCorrect={false}
          />
        ) : (
          <SignaturePad {...strokesProps} />
        )}
        <Button
          isCompact
          variant="text"
          label={t(isTyped ? "sign.drawInstead" : "sign.typeInstead")}
          onPress={() => setIsTyped(!isTyped)}
        />
        <CheckboxField
          control={control}
          name="isDeclarationAccepted"
          label={t("sign.declaration")}
          description={declarations.join(" ")}
        />
      </Column>
      <PasswordField
        control={control}
        name="password"
        label={t("sign.password")}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
