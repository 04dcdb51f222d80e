import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";

import {
  Card,
  FormActions,
  FullNameField,
  NewPasswordField,
  OutcomeCard,
  TaskHeading,
} from "#components";
import {
  useAcceptInvitationMutation,
  useSession,
  useValidatedForm,
} from "#hooks";
import { getFocusNextProps, invitationAcceptanceSchema } from "#utils";

import { SignOutButton } from "../SignOutButton";

/** Creates the account that an admin's `invitation` offers. */
export function InvitationForm({ invitation, token }) {
  const { t } = useTranslation("accounts");
  const { userId } = useSession();
  const acceptInvitation = useAcceptInvitationMutation();
  const form = useValidatedForm({
    schema: invitationAcceptanceSchema,
    defaultValues: { name: "", password: "" },
    onSubmit: (values) => acceptInvitation.mutateAsync({ ...values, token }),
  });

  if (userId) {
    return (
      <OutcomeCard
        icon={UserRound}
        title={t("acceptInvitation.signedInTitle")}
        description={t("acceptInvitation.signedInDescription", invitation)}
      >
        <SignOutButton variant="primary" />
      </OutcomeCard>
    );
  }

  return (
    <Card gap="lg">
      <TaskHeading
        title={t("acceptInvitation.welcome", invitation)}
        description={t("acceptInvitation.description", invitation)}
      />
      <FullNameField
        control={form.control}
        {...getFocusNextProps(form, "password")}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t("fields.password")}
        onSubmitEditing={form.submit}
      />
      <FormActions form={form} label={t("register.submit")} />
    </Card>
  );
}
