import CircleAlert from "lucide-react-native/icons/circle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";

import { getErrorMessage } from "#utils";

import { Banner } from "../Banner";
import { useAnnouncement } from "../useAnnouncement";

/** The wording of a failed action. Renders nothing without `error`. */
export function ErrorBanner({ error, children }) {
  const message = error && getErrorMessage(error);
  useAnnouncement(message);
  if (!error) return null;
  return (
    <Banner
      role="alert"
      tone="danger"
      icon={error.code === "offline" ? WifiOff : CircleAlert}
      message={message}
    >
      {children}
    </Banner>
  );
}
