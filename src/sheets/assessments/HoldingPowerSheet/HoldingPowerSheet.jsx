import Info from "lucide-react-native/icons/info";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Banner, ChipGroupField, ValidatedFormSheet } from "#components";
import { useAssessmentUpdateForm } from "#hooks";
import {
  getChangedInstant,
  holdingPowerSchema,
  NO_HOLDING_POWER,
  splitInstant,
  toDateString,
} from "#utils";

import { DateAndTimeFields } from "../AssessmentFields";

const HOLDING_POWERS = ["section136", "section135", "section5_2", "section5_4"];

export function HoldingPowerSheet({ assessment, onClose }) {
  const { t } = useTranslation("assessments");
  const { holdingStartedAt } = assessment;
  const form = useAssessmentUpdateForm({
    assessment,
    schema: holdingPowerSchema,
    defaultValues: {
      holdingPower: assessment.holdingPower ?? "",
      // The time has no default: a start that is too late overstates the time left.
      ...(holdingStartedAt
        ? splitInstant(holdingStartedAt)
        : { date: toDateString(), time: "" }),
    },
    fieldNameByApiName: { holdingStartedAt: "date" },
    buildChanges: ({ holdingPower, ...start }) =>
      holdingPower === NO_HOLDING_POWER
        ? { holdingPower: null }
        : {
            holdingPower,
            holdingStartedAt: getChangedInstant(start, holdingStartedAt),
          },
    onSaved: onClose,
  });
  const selectedPower = useWatch({
    control: form.control,
    name: "holdingPower",
  });
  const powers = assessment.holdingPower
    ? [...HOLDING_POWERS, NO_HOLDING_POWER]
    : HOLDING_POWERS;

  return (
    <ValidatedFormSheet
      form={form}
      title={t("holding.title")}
      description={t("holding.description")}
      onClose={onClose}
    >
      <ChipGroupField
        control={form.control}
        name="holdingPower"
        label={t("holding.power")}
        options={powers.map((value) => ({
          value,
          label: t(`holdingPowers.${value}.name`),
        }))}
      />
      {HOLDING_POWERS.includes(selectedPower) && (
        <Banner
          icon={Info}
          message={t(`holdingPowers.${selectedPower}.limit`)}
        />
      )}
      {selectedPower !== NO_HOLDING_POWER && (
        <DateAndTimeFields
          control={form.control}
          dateLabel={t("holding.startDate")}
          timeLabel={t("holding.startTime")}
        />
      )}
    </ValidatedFormSheet>
  );
}
