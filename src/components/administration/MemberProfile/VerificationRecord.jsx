import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";

import { formatLongDate } from "#utils";

import { IconText } from "../../labels/IconText";
import { Column } from "../../layout/Column";
import { Divider } from "../../layout/Divider";
import { AppText } from "../../texts/AppText";

const PASSED_PROPS = { icon: CircleCheck, iconColor: "success" };
const WARNING_PROPS = { icon: CircleAlert, iconColor: "warning" };

export function VerificationRecord({ verification }) {
  const { t } = useTranslation("administration", { keyPrefix: "verify" });
  const { adminName, verifiedAt, checks, wasEmailConfirmed, note } =
    verification;
  return (
    <>
      <Divider />
      <Column gap="xs">
        <AppText variant="label" headingLevel={3}>
          {t("record", { adminName, date: formatLongDate(verifiedAt) })}
        </AppText>
        {checks.map((check) => (
          <IconText key={check} variant="secondary" {...PASSED_PROPS}>
            {t(`checks.${check}.label`)}
          </IconText>
        ))}
        <IconText
          variant="secondary"
          {...(wasEmailConfirmed ? PASSED_PROPS : WARNING_PROPS)}
        >
          {t(wasEmailConfirmed ? "emailWasConfirmed" : "emailWasUnconfirmed")}
        </IconText>
        {Boolean(note) && (
          <AppText variant="secondary" color="textMuted">
            {note}
          </AppText>
        )}
      </Column>
    </>
  );
}
