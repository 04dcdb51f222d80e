import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Announces `message` on a phone, where the alert role announces nothing. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
