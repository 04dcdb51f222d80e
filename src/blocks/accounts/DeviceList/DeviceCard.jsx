import LogOut from "lucide-react-native/icons/log-out";
import Monitor from "lucide-react-native/icons/monitor";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useTranslation } from "react-i18next";

import {
  AppText,
  Card,
  Column,
  IconButton,
  IconCircle,
  Row,
} from "#components";
import { formatAge, formatDate } from "#utils";

export function DeviceCard({ device, name, onRevoke }) {
  const { t } = useTranslation("accounts", { keyPrefix: "devices" });
  const { isBrowser, isCurrent, createdAt, lastActiveAt } = device;

  return (
    <Card>
      <Row gap="md">
        <IconCircle
          icon={isBrowser ? Monitor : Smartphone}
          tone={isCurrent ? "success" : "neutral"}
        />
        <Column gap="none" isFlexible>
          <AppText variant="subheading">{name}</AppText>
          {isCurrent ? (
            <AppText variant="label" color="success">
              {t("current")}
            </AppText>
          ) : (
            <AppText variant="secondary" color="textMuted">
              {t("lastActive", { age: formatAge(lastActiveAt) })}
            </AppText>
          )}
          <AppText variant="secondary" color="textMuted">
            {t("signedInAt", { date: formatDate(createdAt) })}
          </AppText>
        </Column>
        {!isCurrent && (
          <IconButton
            icon={LogOut}
            color="danger"
            label={t("revokeLabel", { name })}
            onPress={onRevoke}
          />
        )}
      </Row>
    </Card>
  );
}
