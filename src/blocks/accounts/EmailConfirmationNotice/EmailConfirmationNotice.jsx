import Mail from "lucide-react-native/icons/mail";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  AppText,
  Button,
  Card,
  Column,
  ErrorBanner,
  IconCircle,
  Row,
  showToast,
} from "#components";
import {
  useCurrentUser,
  useDisclosure,
  useResendConfirmationMutation,
} from "#hooks";
import { ChangeEmailSheet } from "#sheets";

/** Renders nothing unless the user has an address to confirm. */
export function EmailConfirmationNotice() {
  const { t } = useTranslation("accounts");
  const { email, pendingEmail, isEmailConfirmed } = useCurrentUser();
  const emailSheet = useDisclosure();
  const resendLink = useResendConfirmationMutation();

  if (isEmailConfirmed && !pendingEmail) return null;

  function handleResend() {
    resendLink.mutate(undefined, {
      onSuccess: () => showToast(t("confirmEmail.resent")),
    });
  }

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconCircle icon={Mail} tone="accent" />
        <Column gap="none" isFlexible>
          <AppText variant="subheading">
            {t(
              pendingEmail
                ? "confirmEmail.changeNoticeTitle"
                : "confirmEmail.noticeTitle"
            )}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {t("confirmEmail.notice", { email: pendingEmail ?? email })}
          </AppText>
        </Column>
      </Row>
      <ErrorBanner error={resendLink.error} />
      <Row canWrap>
        <Button
          isCompact
          variant="tonal"
          label={t("confirmEmail.resend")}
          isLoading={resendLink.isPending}
          onPress={handleResend}
          style={styles.button}
        />
        <Button
          isCompact
          variant="secondary"
          label={t("changeEmail.title")}
          onPress={emailSheet.open}
          style={styles.button}
        />
      </Row>
      {emailSheet.isOpen && <ChangeEmailSheet onClose={emailSheet.close} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
