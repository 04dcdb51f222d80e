import { useTranslation } from "react-i18next";

import { ExitLinkButton, InvitationForm } from "#blocks";
import { InvalidLinkCard, QueryView, Screen } from "#components";
import { useInvitationPreviewQuery } from "#hooks";
import { getLinkState } from "#utils";

export function AcceptInvitationScreen({ route }) {
  const { t } = useTranslation("accounts", { keyPrefix: "acceptInvitation" });
  const token = route.params?.token;
  const query = useInvitationPreviewQuery(token);

  return (
    <Screen width="narrow" title={t("title")}>
      {getLinkState(token, query) === "invalid" ? (
        <InvalidLinkCard description={t("invalidLink")}>
          <ExitLinkButton />
        </InvalidLinkCard>
      ) : (
        <QueryView query={query} skeletonCount={1}>
          {(invitation) => (
            <InvitationForm invitation={invitation} token={token} />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
