import { useTranslation } from "react-i18next";

import {
  CallsWithoutSlotSetting,
  EmailConfirmationNotice,
  LiveLocationSetting,
  ProfileDetails,
  ProfileMenu,
  ProfileSummary,
} from "#blocks";
import { Column, QueryView, Row, Screen } from "#components";
import { useProfileQuery } from "#hooks";
import { useIsWideLayout } from "#styles";

export function ProfileScreen() {
  const { t } = useTranslation("accounts");
  const isWideLayout = useIsWideLayout();
  const query = useProfileQuery();
  const Layout = isWideLayout ? Row : Column;

  return (
    <Screen
      title={t("profile.title")}
      width={isWideLayout ? "wide" : "regular"}
      onRefresh={query.refetch}
    >
      <Layout gap={isWideLayout ? "xl" : "md"} align="stretch">
        <Column isFlexible={isWideLayout}>
          <QueryView query={query}>
            {(profile) => (
              <>
                <ProfileSummary profile={profile} />
                <EmailConfirmationNotice />
                <ProfileDetails profile={profile} />
              </>
            )}
          </QueryView>
        </Column>
        <Column isFlexible={isWideLayout}>
          {query.data?.role === "doctor" && (
            <>
              <LiveLocationSetting />
              <CallsWithoutSlotSetting profile={query.data} />
            </>
          )}
          <ProfileMenu />
        </Column>
      </Layout>
    </Screen>
  );
}
