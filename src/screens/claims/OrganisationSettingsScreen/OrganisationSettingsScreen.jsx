import Landmark from "lucide-react-native/icons/landmark";
import { useTranslation } from "react-i18next";

import { OrganisationRates, OrganisationToggles } from "#blocks";
import {
  IconCircle,
  ListCard,
  ListRow,
  QueryView,
  Screen,
  SectionHeader,
} from "#components";
import { useOrganisationSettingsQuery } from "#hooks";
import { isPayingOrganisation, joinDetails } from "#utils";

export function OrganisationSettingsScreen() {
  const { t } = useTranslation("claims");
  const query = useOrganisationSettingsQuery();

  return (
    <Screen title={t("settings.title")} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(settings) => (
          <>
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
            {isPayingOrganisation(settings) && (
              <OrganisationRates schedules={settings.rateSchedules} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
