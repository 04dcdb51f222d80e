import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useTranslation } from "react-i18next";

import { Button } from "../../buttons/Button";
import { Banner } from "../../feedback/Banner";
import { Row } from "../../layout/Row";

/**
 * Explains why the device's location cannot be used.
 *
 * @param {object} props
 * @param {"denied" | "unavailable" | null} props.failure Null renders nothing.
 * @param {() => void} [props.onOpenSettings] Undefined in browsers.
 */
export function LocationNotice({ failure, onOpenSettings }) {
  const { t } = useTranslation("diary");
  if (!failure) return null;

  return (
    <Banner
      role="alert"
      tone="warning"
      icon={MapPinOff}
      title={t(`location.${failure}.title`)}
      message={t(`location.${failure}.message`, {
        context: onOpenSettings ? undefined : "browser",
      })}
    >
      {failure === "denied" && onOpenSettings && (
        <Row>
          <Button
            isCompact
            variant="secondary"
            label={t("location.openSettings")}
            onPress={() => onOpenSettings()}
          />
        </Row>
      )}
    </Banner>
  );
}
