import Clock from "lucide-react-native/icons/clock";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { findClockChange } from "#utils";

import { Banner } from "../../feedback/Banner";

/** Says how a form's time is read if a clock change repeats or skips it. */
export function ClockChangeNotice({
  control,
  dateName = "date",
  timeName = "time",
}) {
  const { t } = useTranslation();
  const [date, time] = useWatch({ control, name: [dateName, timeName] });
  const clockChange = findClockChange(date, time);
  if (!clockChange) return null;

  return (
    <Banner
      role="status"
      tone="warning"
      icon={Clock}
      message={t(`time.clockChanges.${clockChange}`, { time })}
    />
  );
}
