import { useEffect, useState } from "react";
import { AccessibilityInfo, Platform } from "react-native";

const CONTRAST_SETTING = Platform.select({
  ios: {
    eventName: "darkerSystemColorsChanged",
    fetchValue: () => AccessibilityInfo.isDarkerSystemColorsEnabled(),
  },
  android: {
    eventName: "highTextContrastChanged",
    fetchValue: () => AccessibilityInfo.isHighTextContrastEnabled(),
  },
});

export function useIsHighContrastPreferred() {
  const [isPreferred, setIsPreferred] = useState(false);

  useEffect(() => {
    CONTRAST_SETTING.fetchValue().then(setIsPreferred);
    const subscription = AccessibilityInfo.addEventListener(
      CONTRAST_SETTING.eventName,
      setIsPreferred
    );
    return () => subscription.remove();
  }, []);

  return isPreferred;
}
