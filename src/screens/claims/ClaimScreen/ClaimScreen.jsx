import { useTranslation } from "react-i18next";

import { ClaimActions, ClaimDetails } from "#blocks";
import { QueryView, Screen } from "#components";
import { useClaim } from "#hooks";
import { formatClaimTitle } from "#utils";

export function ClaimScreen({ route }) {
  const { t } = useTranslation("claims");
  const query = useClaim(route.params.claimId);
  const claim = query.data;

  return (
    <Screen
      title={t("detail.title")}
      subtitle={claim && formatClaimTitle(claim)}
      footer={claim && <ClaimActions claim={claim} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {() => <ClaimDetails claim={claim} />}
      </QueryView>
    </Screen>
  );
}
