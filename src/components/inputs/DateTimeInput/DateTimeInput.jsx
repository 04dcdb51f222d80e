import { useTheme } from "@react-navigation/native";
import dayjs from "dayjs";
import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import DatePicker from "react-native-date-picker";

import { formatDay, formatTime, toDateString } from "#utils";

import { PickerButton } from "../PickerButton";

// The picker edits wall-clock values in the device's zone. A date is held at
// noon and a time on a fixed day, so that no clock change can shift them.
const MODES = {
  date: {
    icon: Calendar,
    placeholderKey: "inputs.chooseDate",
    valueFormat: "YYYY-MM-DD",
    formatValue: (date) => formatDay(date),
    toPickerDate: (date) => dayjs(`${date || toDateString()} 12:00`).toDate(),
  },
  time: {
    icon: Clock,
    placeholderKey: "inputs.chooseTime",
    valueFormat: "HH:mm",
    formatValue: (time) => time,
    toPickerDate: (time) =>
      dayjs(`2020-01-15 ${time || formatTime()}`).toDate(),
  },
};

/**
 * The platform's date or time picker.
 *
 * @param {object} props
 * @param {"date" | "time"} props.mode
 * @param {string} props.value "YYYY-MM-DD" or "HH:mm". `min` and `max` bound a date.
 */
export function DateTimeInput({
  mode,
  value,
  onChange,
  min,
  max,
  ...buttonProps
}) {
  const { t } = useTranslation();
  const { dark: isDark } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const { icon, placeholderKey, valueFormat, formatValue, toPickerDate } =
    MODES[mode];

  function handleConfirm(date) {
    setIsOpen(false);
    onChange(dayjs(date).format(valueFormat));
  }

  return (
    <>
      <PickerButton
        icon={icon}
        text={value && formatValue(value)}
        placeholder={t(placeholderKey)}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      <DatePicker
        modal
        open={isOpen}
        mode={mode}
        title={buttonProps.label}
        locale="en-GB"
        is24hourSource="locale"
        theme={isDark ? "dark" : "light"}
        date={toPickerDate(value)}
        minimumDate={min ? dayjs(min).startOf("day").toDate() : undefined}
        maximumDate={max ? dayjs(max).endOf("day").toDate() : undefined}
        confirmText={t("actions.done")}
        cancelText={t("actions.cancel")}
        onConfirm={handleConfirm}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}
