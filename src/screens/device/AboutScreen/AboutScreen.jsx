import Constants from "expo-constants";
import ExternalLink from "lucide-react-native/icons/external-link";
import Info from "lucide-react-native/icons/info";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import {
  AppText,
  Banner,
  Card,
  Column,
  Icon,
  ListCard,
  ListRow,
  Logo,
  Row,
  Screen,
  SectionHeader,
} from "#components";

const URL_BY_SOURCE = {
  postcodes: "https://www.ons.gov.uk/methodology/geography/licences",
  placeNames: "https://www.geonames.org/about.html",
  coastline: "https://www.naturalearthdata.com/about/terms-of-use/",
  forms:
    "https://www.nationalarchives.gov.uk/doc/open-government-licence/version/3/",
};

export function AboutScreen() {
  const { t } = useTranslation("device");
  return (
    <Screen title={t("about.title")}>
      <Card>
        <Row gap="md">
          <Logo size={52} />
          <Column gap="none" isFlexible>
            <AppText variant="heading">{t("appName")}</AppText>
            <AppText variant="secondary" color="textMuted">
              {t("about.version", { version: Constants.expoConfig?.version })}
            </AppText>
          </Column>
        </Row>
        <AppText>{t("about.summary")}</AppText>
        <Banner
          icon={Info}
          tone="accent"
          message={t("nonGovernmentStatement")}
        />
      </Card>
      <SectionHeader title={t("about.dataSources")} />
      <ListCard>
        {Object.entries(URL_BY_SOURCE).map(([source, url]) => (
          <ListRow
            key={source}
            role="link"
            title={t(`about.sources.${source}.title`)}
            subtitle={t(`about.sources.${source}.credit`)}
            hasChevron={false}
            trailing={<Icon icon={ExternalLink} size={18} />}
            onPress={() => Linking.openURL(url)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
