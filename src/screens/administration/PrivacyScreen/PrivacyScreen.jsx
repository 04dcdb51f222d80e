import ClipboardList from "lucide-react-native/icons/clipboard-list";
import FilePen from "lucide-react-native/icons/file-pen";
import MapPin from "lucide-react-native/icons/map-pin";
import ReceiptPoundSterling from "lucide-react-native/icons/receipt-pound-sterling";
import ScrollText from "lucide-react-native/icons/scroll-text";
import Smartphone from "lucide-react-native/icons/smartphone";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";

import {
  AppText,
  Button,
  Card,
  IconCircle,
  Row,
  Screen,
  SectionHeader,
} from "#components";
import { useDisclosure } from "#hooks";
import { CloseAccountSheet } from "#sheets";

const ICON_BY_TOPIC = {
  account: UserRound,
  location: MapPin,
  assessments: ClipboardList,
  forms: FilePen,
  claims: ReceiptPoundSterling,
  activity: ScrollText,
  device: Smartphone,
};

export function PrivacyScreen() {
  const { t } = useTranslation("administration");
  const closureSheet = useDisclosure();
  return (
    <Screen title={t("privacy.title")} subtitle={t("privacy.subtitle")}>
      {Object.entries(ICON_BY_TOPIC).map(([topic, icon]) => (
        <Card key={topic} gap="sm">
          <Row gap="md">
            <IconCircle icon={icon} size={36} />
            <AppText variant="subheading" headingLevel={2}>
              {t(`privacy.topics.${topic}.title`)}
            </AppText>
          </Row>
          <AppText variant="secondary">
            {t(`privacy.topics.${topic}.data`)}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {t(`privacy.topics.${topic}.access`)}
          </AppText>
        </Card>
      ))}
      <SectionHeader title={t("closure.heading")} />
      <Card>
        <AppText variant="secondary">
          {t("closure.erased")} {t("closure.retained")}
        </AppText>
        <Button
          variant="dangerOutline"
          label={t("closure.action")}
          onPress={closureSheet.open}
        />
      </Card>
      {closureSheet.isOpen && (
        <CloseAccountSheet onClose={closureSheet.close} />
      )}
    </Screen>
  );
}
