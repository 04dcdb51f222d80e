import Moon from "lucide-react-native/icons/moon";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  Button,
  ClockChangeNotice,
  DateField,
  Row,
  TimeField,
} from "#components";
import { addDays, getIsoWeekday, isCompleteDate } from "#utils";

export function IntervalFields({ form, isStartFixed }) {
  const { t } = useTranslation("diary");
  const { control } = form;
  const { startDate, startTime, endDate, endTime } = useWatch({ control });
  const canEndNextDay =
    isCompleteDate(startDate) &&
    endDate === startDate &&
    endTime !== "" &&
    endTime <= startTime;

  // All four fields decide the error that endTime shows.
  function revalidateEnd() {
    if (form.getFieldState("endTime").invalid) form.trigger("endTime");
  }

  function setEndDate(date) {
    form.setValue("endDate", date, { shouldValidate: true });
    revalidateEnd();
  }

  function handleStartDateChange(date) {
    if (!isCompleteDate(date)) return;
    const isOvernight = endDate === addDays(startDate, 1);
    setEndDate(addDays(date, isOvernight ? 1 : 0));
    if (form.getValues("weekdays").length === 1) {
      form.setValue("weekdays", [getIsoWeekday(date)]);
    }
  }

  function renderBoundary(dateName, timeName, onDateChange) {
    return (
      <>
        <Row align="flex-start">
          <View style={styles.date}>
            <DateField
              control={control}
              name={dateName}
              label={t(`slot.${dateName}`)}
              onChange={onDateChange}
            />
          </View>
          <TimeField
            isFlexible
            control={control}
            name={timeName}
            label={t(`slot.${timeName}`)}
            onChange={revalidateEnd}
          />
        </Row>
        <ClockChangeNotice
          control={control}
          dateName={dateName}
          timeName={timeName}
        />
      </>
    );
  }

  return (
    <>
      {!isStartFixed &&
        renderBoundary("startDate", "startTime", handleStartDateChange)}
      {renderBoundary("endDate", "endTime", revalidateEnd)}
      {canEndNextDay && (
        <Button
          isCompact
          variant="tonal"
          icon={Moon}
          label={t("slot.endsNextDay")}
          onPress={() => setEndDate(addDays(startDate, 1))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  date: { flex: 1.3 },
});
