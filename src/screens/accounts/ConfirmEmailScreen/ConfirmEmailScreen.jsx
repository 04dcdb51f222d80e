import Mail from "lucide-react-native/icons/mail";
import { useTranslation } from "react-i18next";

import { LinkOutcome } from "#blocks";
import { Button, ErrorBanner, OutcomeCard, Screen } from "#components";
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
      {linkState === "unused" ? (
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
      ) : (
        <LinkOutcome keyPrefix="confirmEmail" linkState={linkState} />
      )}
    </Screen>
  );
}
