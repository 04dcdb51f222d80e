import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useTranslation } from "react-i18next";

import { useAnnouncement } from "../../feedback/useAnnouncement";
import { IconText } from "../../labels/IconText";
import { Column } from "../../layout/Column";
import { AppText } from "../../texts/AppText";

/** The label and hint above an input, and its error below. */
export function FieldFrame({
  label,
  hint,
  error,
  errorId,
  isOptional,
  isLabelHidden,
  isFlexible,
  children,
}) {
  const { t } = useTranslation();
  useAnnouncement(error);
  return (
    <Column gap="sm" isFlexible={isFlexible}>
      {Boolean(label) && !isLabelHidden && (
        <Column gap="none">
          <AppText variant="label">
            {isOptional ? t("inputs.optionalLabel", { label }) : label}
          </AppText>
          {Boolean(hint) && (
            <AppText variant="secondary" color="textMuted">
              {hint}
            </AppText>
          )}
        </Column>
      )}
      {children}
      {Boolean(error) && (
        <IconText
          id={errorId}
          role="alert"
          icon={CircleAlert}
          variant="secondary"
          color="danger"
        >
          {error}
        </IconText>
      )}
    </Column>
  );
}
