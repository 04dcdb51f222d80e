import Mail from "lucide-react-native/icons/mail";
import MailCheck from "lucide-react-native/icons/mail-check";
import { useTranslation } from "react-i18next";

import { ExitLinkButton } from "#blocks";
import {
  Button,
  ErrorBanner,
  InvalidLinkCard,
  OutcomeCard,
  Screen,
} from "#components";
import { useConfirmEmailMutation } from "#hooks";
import { getLinkState } from "#utils";

/** Waits for a press, because mail scanners open links and run their scripts. */
export function ConfirmEmailScreen({ route }) {
  const { t } = useTranslation("accounts", { keyPrefix: "confirmEmail" });
  const token = route.params?.token;
  const confirmEmail = useConfirmEmailMutation();
  const linkState = getLinkState(token, confirmEmail);

  return (
    <Screen width="narrow" title={t("title")}>
      {linkState === "unused" && (
        <OutcomeCard
          icon={Mail}
          title={t("promptTitle")}
          description={t("promptDescription")}
        >
          <ErrorBanner error={confirmEmail.error} />
          <Button
            label={t("submit")}
            isLoading={confirmEmail.isPending}
            onPress={() => confirmEmail.mutate({ token })}
          />
        </OutcomeCard>
      )}
      {linkState === "accepted" && (
        <OutcomeCard
          icon={MailCheck}
          tone="success"
          title={t("doneTitle")}
          description={t("doneDescription")}
        >
          <ExitLinkButton />
        </OutcomeCard>
      )}
      {linkState === "invalid" && (
        <InvalidLinkCard description={t("invalidLink")}>
          <ExitLinkButton />
        </InvalidLinkCard>
      )}
    </Screen>
  );
}
