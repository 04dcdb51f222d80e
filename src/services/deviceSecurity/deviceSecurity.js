import * as LocalAuthentication from "expo-local-authentication";
import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

const MAX_BLUR_INTENSITY = 1;

export const deviceSecurity = {
  /** Resolves with whether the device has biometrics or a passcode set up. */
  async canAuthenticate() {
    const level = await LocalAuthentication.getEnrolledLevelAsync();
    return level > LocalAuthentication.SecurityLevel.NONE;
  },

  async authenticateOwner(promptMessage) {
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage,
    });
    return result.success;
  },

  /** On Android, the flag that does this also blocks screenshots. */
  hideFromTaskSwitcher: () =>
    Platform.OS === "ios"
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : ScreenCapture.preventScreenCaptureAsync(),
};
