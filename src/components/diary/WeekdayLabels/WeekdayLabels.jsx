import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ISO_WEEKDAYS } from "#utils";

import { Row } from "../../layout/Row";
import { AppText } from "../../texts/AppText";

export function WeekdayLabels() {
  const { t } = useTranslation("diary");
  return (
    <Row aria-hidden gap="none">
      {ISO_WEEKDAYS.map((weekday) => (
        <AppText
          key={weekday}
          variant="caption"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={1.2}
          style={styles.label}
        >
          {t(`weekdays.${weekday}`)}
        </AppText>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
