import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  AuthenticatorCodeField,
  Button,
  FormActions,
  Sheet,
  TextField,
} from "#components";
import { useSignInMutation, useValidatedForm } from "#hooks";
import { authenticatorCodeSchema, recoveryCodeSchema } from "#utils";

/** The second step of sign-in, for `credentials` that the server accepted. */
export function SignInCodeSheet({ credentials, onClose }) {
  const { t } = useTranslation("accounts");
  const [isRecovery, setIsRecovery] = useState(false);
  const signIn = useSignInMutation();
  const form = useValidatedForm({
    schema: isRecovery ? recoveryCodeSchema : authenticatorCodeSchema,
    defaultValues: { code: "" },
    onSubmit: ({ code }) => signIn.mutateAsync({ ...credentials, code }),
  });
  const method = isRecovery ? "recovery" : "authenticator";
  const fieldProps = {
    control: form.control,
    autoFocus: true,
    onSubmitEditing: form.submit,
  };

  function switchMethod() {
    form.reset();
    setIsRecovery(!isRecovery);
  }

  return (
    <Sheet
      title={t("signInCode.title")}
      description={t(`signInCode.${method}.description`)}
      onClose={onClose}
      footer={
        <>
          <FormActions form={form} label={t("continue")} />
          <Button
            variant="text"
            label={t(`signInCode.${method}.switchMethod`)}
            onPress={switchMethod}
          />
        </>
      }
    >
      {isRecovery ? (
        <TextField
          {...fieldProps}
          name="code"
          label={t("fields.recoveryCode")}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      ) : (
        <AuthenticatorCodeField {...fieldProps} />
      )}
    </Sheet>
  );
}
