import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { radii, sizes, useColors } from "#styles";
import { ISO_WEEKDAYS } from "#utils";

import { Touchable } from "../../buttons/Touchable";
import { FieldFrame } from "../../inputs/FieldFrame";
import { createSelection } from "../../inputs/selection";
import { Row } from "../../layout/Row";
import { AppText } from "../../texts/AppText";

/** A week of toggles in one row. `value` is a list of ISO weekday numbers. */
export function WeekdayPicker({ value, onChange, ref, ...frameProps }) {
  const { t } = useTranslation("diary");
  const colors = useColors();
  const selection = createSelection({ value, onChange, isMultiple: true });

  return (
    <FieldFrame {...frameProps}>
      <Row role="group" aria-label={frameProps.label} gap="xs">
        {ISO_WEEKDAYS.map((weekday, index) => {
          const isSelected = selection.isSelected({ value: weekday });
          return (
            <Touchable
              key={weekday}
              ref={index === 0 ? ref : undefined}
              role="checkbox"
              aria-checked={isSelected}
              onPress={() => selection.selectOption({ value: weekday })}
              style={[
                styles.day,
                {
                  backgroundColor: isSelected ? colors.primary : colors.surface,
                  borderColor: isSelected ? colors.primary : colors.border,
                },
              ]}
            >
              <AppText
                variant="badge"
                maxFontSizeMultiplier={1.3}
                color={isSelected ? "onPrimary" : "text"}
              >
                {t(`weekdays.${weekday}`)}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
