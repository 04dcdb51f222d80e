import { useNavigation, useRoute } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useTranslation } from "react-i18next";

import { StatusStrip } from "#components";
import { useOutboxItems } from "#hooks";

import { OfflineBanner } from "../OfflineBanner";

/** The offline banner, with links to the Outbox screen for unsynced writes. */
export function ConnectionBanner() {
  const { t } = useTranslation("shell");
  const navigation = useNavigation();
  const route = useRoute();
  const items = useOutboxItems();
  const failedCount = items.filter(({ status }) => status === "failed").length;
  const openOutbox = () => navigation.navigate("Outbox");

  if (items.length === 0 || route.name === "Outbox") return <OfflineBanner />;
  return (
    <>
      <OfflineBanner
        detail={t("connection.pending", { count: items.length })}
        onPress={openOutbox}
      />
      {failedCount > 0 && (
        <StatusStrip
          icon={CircleAlert}
          tone="danger"
          title={t("connection.failed", { count: failedCount })}
          onPress={openOutbox}
        />
      )}
    </>
  );
}
