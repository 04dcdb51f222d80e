import { useTranslation } from "react-i18next";

import { Column, Divider } from "../../layout";
import { AppText } from "../../texts";

/** The last section of a details card. Renders nothing without `text`. */
export function MeetingDetailsText({ text }) {
  const { t } = useTranslation("assessments");
  if (!text) return null;

  return (
    <>
      <Divider />
      <Column gap="xs">
        <AppText variant="secondary" color="textMuted">
          {t("fields.meetingDetails")}
        </AppText>
        <AppText selectable>{text}</AppText>
      </Column>
    </>
  );
}
