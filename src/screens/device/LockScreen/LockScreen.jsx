import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Modal, Platform, StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

import { AppText, Button, Column, Logo, Screen } from "#components";
import { useEndSession, useUnlockAppMutation } from "#hooks";

/** Covers open sheets too. iOS cannot present a Modal beside another. */
function TopmostOverlay({ children }) {
  return Platform.OS === "ios" ? (
    <FullWindowOverlay>
      <View aria-modal style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  ) : (
    <Modal statusBarTranslucent navigationBarTranslucent>
      {children}
    </Modal>
  );
}

/** Covers the app, whose screens stay mounted and keep what was typed. */
export function LockScreen() {
  const { t } = useTranslation("device");
  const { mutate: unlockApp, isPending } = useUnlockAppMutation();
  const endSession = useEndSession();

  useEffect(() => {
    Keyboard.dismiss();
    unlockApp();
  }, [unlockApp]);

  return (
    <TopmostOverlay>
      <Screen width="narrow">
        <Column align="center" justify="center" isFlexible>
          <Logo size={72} />
          <AppText variant="heading" headingLevel={1} align="center">
            {t("appLock.title")}
          </AppText>
          <AppText color="textMuted" align="center">
            {t("appLock.instruction")}
          </AppText>
        </Column>
        <Button
          label={t("appLock.unlock")}
          isLoading={isPending}
          onPress={() => unlockApp()}
        />
        <Button
          variant="text"
          label={t("appLock.usePassword")}
          onPress={() => endSession()}
        />
      </Screen>
    </TopmostOverlay>
  );
}
