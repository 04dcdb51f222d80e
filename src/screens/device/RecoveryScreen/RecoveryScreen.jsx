import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { useTranslation } from "react-i18next";

import { Button, Column, EmptyState, Screen } from "#components";

/** The fallback of the error boundary. */
export function RecoveryScreen({ resetErrorBoundary }) {
  const { t } = useTranslation("device");
  return (
    <Screen width="narrow">
      <Column role="alert" justify="center" isFlexible>
        <EmptyState
          icon={LifeBuoy}
          title={t("crash.title")}
          description={t("crash.description")}
        >
          <Button
            label={t("crash.restart")}
            onPress={() => resetErrorBoundary()}
          />
        </EmptyState>
      </Column>
    </Screen>
  );
}
