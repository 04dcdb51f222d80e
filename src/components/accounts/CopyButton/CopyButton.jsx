import { setStringAsync } from "expo-clipboard";
import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../buttons/Button";
import { useAnnouncement } from "../../feedback/useAnnouncement";

/** Copies `text`, and reports the result in its own label. */
export function CopyButton({ label, text }) {
  const { t } = useTranslation("accounts");
  const [result, setResult] = useState(null);
  const resultLabel = result && t(`clipboard.${result}`);
  useAnnouncement(resultLabel);

  async function copyText() {
    const isCopied = await setStringAsync(text).catch(() => false);
    setResult(isCopied ? "copied" : "failed");
  }

  return (
    <Button
      variant="secondary"
      icon={result === "copied" ? Check : Copy}
      label={resultLabel ?? label}
      onPress={copyText}
    />
  );
}
