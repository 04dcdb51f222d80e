import Shield from "lucide-react-native/icons/shield";
import { useTranslation } from "react-i18next";

import {
  ApplicationStatus,
  EmailConfirmationNotice,
  SignOutButton,
} from "#blocks";
import { Button, Row, Screen, WelcomeHeader } from "#components";
import { useCurrentUserQuery } from "#hooks";

// A fallback for networks that block the socket, which reports the decision first.
const POLL_INTERVAL_MS = 15_000;

export function WaitingScreen({ navigation }) {
  const { t } = useTranslation("accounts", { keyPrefix: "waiting" });
  const { data: user, refetch } = useCurrentUserQuery({
    refetchInterval: POLL_INTERVAL_MS,
  });

  return (
    <Screen width="narrow" onRefresh={refetch}>
      <WelcomeHeader
        title={t(`${user.status}.title`)}
        description={t(`${user.status}.description`)}
      />
      <ApplicationStatus user={user}>
        <Button
          variant={user.status === "rejected" ? "primary" : "secondary"}
          label={t(`${user.status}.edit`)}
          onPress={() => navigation.navigate("EditApplication")}
        />
      </ApplicationStatus>
      <EmailConfirmationNotice />
      <Row justify="center" canWrap>
        <Button
          variant="text"
          icon={Shield}
          label={t("privacy")}
          onPress={() => navigation.navigate("Privacy")}
        />
        <SignOutButton />
      </Row>
    </Screen>
  );
}
