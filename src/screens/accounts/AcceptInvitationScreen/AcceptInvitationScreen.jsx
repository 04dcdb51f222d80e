import { useTranslation } from "react-i18next";

import { InvitationForm, LinkOutcome } from "#blocks";
import { QueryView, Screen } from "#components";
import { useInvitationPreviewQuery } from "#hooks";
import { getLinkState } from "#utils";

export function AcceptInvitationScreen({ route }) {
  const { t } = useTranslation("accounts", { keyPrefix: "acceptInvitation" });
  const token = route.params?.token;
  const query = useInvitationPreviewQuery(token);

  return (
    <Screen width="narrow" title={t("title")}>
      {getLinkState(token, query) === "invalid" ? (
        <LinkOutcome keyPrefix="acceptInvitation" linkState="invalid" />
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
