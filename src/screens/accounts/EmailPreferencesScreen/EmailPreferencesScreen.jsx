import { useTranslation } from "react-i18next";

import { EmailPreferences } from "#blocks";
import { QueryView, Screen } from "#components";
import { useCurrentUser, useProfileQuery } from "#hooks";

export function EmailPreferencesScreen() {
  const { t } = useTranslation("accounts", { keyPrefix: "emailPreferences" });
  const { email } = useCurrentUser();
  const query = useProfileQuery();

  return (
    <Screen title={t("title")} subtitle={t("subtitle", { email })}>
      <QueryView query={query} skeletonCount={1}>
        {(profile) => <EmailPreferences profile={profile} />}
      </QueryView>
    </Screen>
  );
}
