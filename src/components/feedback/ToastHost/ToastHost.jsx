import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import FlashMessage, {
  hideMessage,
  showMessage,
} from "react-native-flash-message";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "#styles";

import { Card } from "../../cards/Card";
import { IconText } from "../../labels/IconText";
import { useAnnouncement } from "../useAnnouncement";

const ICON_BY_TONE = {
  success: CircleCheck,
  primary: Info,
  warning: CircleAlert,
  danger: CircleAlert,
};

/**
 * Shows a passing message. An open sheet covers it, so a sheet shows its own
 * errors in an ErrorBanner.
 *
 * @param {string} message
 * @param {keyof typeof ICON_BY_TONE} [tone]
 */
export function showToast(message, tone = "success") {
  showMessage({ message, type: tone });
}

function Toast({ message: toast }) {
  const { message, type: tone } = toast;
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  // The library's own timer would outlive an unmounted host.
  useEffect(() => {
    const timer = setTimeout(
      hideMessage,
      toast.type === "success" ? 3000 : 7000
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View style={[styles.container, { marginTop: insets.top }]}>
      <Card role="alert" outline={tone} style={styles.toast}>
        <IconText icon={ICON_BY_TONE[tone]} iconColor={tone} variant="label">
          {message}
        </IconText>
      </Card>
    </View>
  );
}

export function ToastHost() {
  return (
    <View style={[StyleSheet.absoluteFill, styles.host]}>
      <FlashMessage position="top" autoHide={false} MessageComponent={Toast} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { pointerEvents: "none" },
  container: {
    alignItems: "center",
    padding: spacing.md,
    pointerEvents: "none",
  },
  toast: { maxWidth: 480, paddingVertical: spacing.md },
});
