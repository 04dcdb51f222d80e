import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { Button, Column, ErrorState, Logo, Screen } from "#components";
import { useDisclosure } from "#hooks";
import { SignOutSheet } from "#sheets";
import { useColors } from "#styles";

/** Shown until the signed-in user has loaded from the cache or the server. */
export function LaunchScreen({ error, onRetry }) {
  const { t } = useTranslation("shell");
  const colors = useColors();
  const signOutSheet = useDisclosure();

  return (
    <Screen width="narrow">
      <Column align="center" justify="center" gap="xl" isFlexible>
        {error ? (
          <>
            <ErrorState error={error} onRetry={onRetry} />
            <Button
              variant="text"
              label={t("signOut.confirm")}
              onPress={signOutSheet.open}
            />
          </>
        ) : (
          <>
            <Logo size={72} />
            <ActivityIndicator
              aria-label={t("states.loading")}
              color={colors.primary}
            />
          </>
        )}
      </Column>
      <SignOutSheet {...signOutSheet.sheetProps} />
    </Screen>
  );
}
