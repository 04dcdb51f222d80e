import Landmark from "lucide-react-native/icons/landmark";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { OrganisationRates, OrganisationToggles } from "#blocks";
import {
  Column,
  IconCircle,
  ListCard,
  ListRow,
  QueryView,
  Screen,
  SectionHeader,
} from "#components";
import { useOrganisationSettingsQuery } from "#hooks";
import { spacing, useIsWideLayout } from "#styles";
import { isPayingOrganisation, joinDetails } from "#utils";

export function OrganisationSettingsScreen() {
  const { t } = useTranslation("claims");
  const isWideLayout = useIsWideLayout();
  const query = useOrganisationSettingsQuery();

  return (
    <Screen
      title={t("settings.title")}
      width={isWideLayout ? "wide" : "regular"}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(settings) => (
          <Column style={isWideLayout && styles.twoColumns}>
            <Column isFlexible={isWideLayout}>
              <SectionHeader title={t("assessments:fields.organisation")} />
              <ListCard>
                <ListRow
                  leading={<IconCircle icon={Landmark} />}
                  title={settings.name}
                  subtitle={joinDetails(
                    t(`settings.types.${settings.type}`),
                    t("settings.odsCode", { odsCode: settings.odsCode })
                  )}
                />
              </ListCard>
              <SectionHeader title={t("settings.members")} />
              <OrganisationToggles settings={settings} />
            </Column>
            {isPayingOrganisation(settings) && (
              <Column isFlexible={isWideLayout}>
                <OrganisationRates schedules={settings.rateSchedules} />
              </Column>
            )}
          </Column>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  twoColumns: { flexDirection: "row", gap: spacing.xl },
});
