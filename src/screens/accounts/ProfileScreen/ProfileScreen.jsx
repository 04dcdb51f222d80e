import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  CallsWithoutSlotSetting,
  EmailConfirmationNotice,
  LiveLocationSetting,
  ProfileDetails,
  ProfileMenu,
  ProfileSummary,
} from "#blocks";
import { Column, QueryView, Screen } from "#components";
import { useProfileQuery } from "#hooks";
import { spacing, useIsWideLayout } from "#styles";

export function ProfileScreen() {
  const { t } = useTranslation("accounts");
  const isWideLayout = useIsWideLayout();
  const query = useProfileQuery();

  return (
    <Screen
      title={t("profile.title")}
      width={isWideLayout ? "wide" : "regular"}
      onRefresh={query.refetch}
    >
      <Column style={isWideLayout && styles.twoColumns}>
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
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  twoColumns: { flexDirection: "row", gap: spacing.xl },
});
