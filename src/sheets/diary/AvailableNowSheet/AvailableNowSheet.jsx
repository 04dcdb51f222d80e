import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  ChipGroup,
  Column,
  showDiaryToast,
  TimeField,
  ValidatedFormSheet,
} from "#components";
import {
  useCreateSlotsMutation,
  useDefaultSlotPostcode,
  useLocationPermission,
  useNow,
  useProfileQuery,
  useValidatedForm,
} from "#hooks";
import {
  availableNowSchema,
  formatDay,
  formatDuration,
  formatTime,
  getAvailableNowInterval,
  getDurationMs,
  suggestEndTimes,
} from "#utils";

import { PostcodeField } from "../../search";
import { FailedWriteNotice } from "../FailedWriteNotice";

/** Starts a slot now. `failedItem` is a refused attempt that this corrects. */
export function AvailableNowSheet({ failedItem, onClose }) {
  const { t } = useTranslation("diary");
  const nowMs = useNow();
  const defaultPostcode = useDefaultSlotPostcode();
  const { data: profile } = useProfileQuery();
  const { permission, requestPermission } = useLocationPermission();
  const creation = useCreateSlotsMutation();
  const endTimes = suggestEndTimes(nowMs);
  const failedBody = failedItem?.request.data;

  async function startSlot({ endTime, postcode }) {
    const body = {
      ...getAvailableNowInterval(endTime),
      postcode,
      isAvailableNow: true,
    };
    showDiaryToast(
      await creation.mutateAsync({ body, failedItem }),
      "availableNow.started"
    );
    onClose();
    // Sharing may have been turned on from another device.
    if (profile?.shareLiveLocation && permission === "undetermined") {
      await requestPermission();
    }
  }

  const form = useValidatedForm({
    schema: availableNowSchema,
    defaultValues: {
      endTime: failedBody ? formatTime(failedBody.end) : endTimes[1],
      postcode: failedBody?.postcode ?? defaultPostcode,
    },
    fieldNameByApiName: { end: "endTime" },
    onSubmit: startSlot,
  });
  const endTime = useWatch({ control: form.control, name: "endTime" });
  const interval = endTime && getAvailableNowInterval(endTime, nowMs);

  return (
    <ValidatedFormSheet
      form={form}
      title={t("availableNow.title")}
      description={t("availableNow.description")}

      submitLabel={t("availableNow.submit")}
      onClose={onClose}
    >
      {failedItem && (
        <FailedWriteNotice item={failedItem} onDiscarded={onClose} />
      )}
      <Column gap="xs">
        <TimeField
          control={form.control}
          name="endTime"
          label={t("availableNow.endTime")}
          hint={
            interval &&
            t("availableNow.endHint", {
              day: formatDay(interval.end),
              duration: formatDuration(getDurationMs(interval)),
            })
          }
        />
        <ChipGroup
          isLabelHidden
          label={t("availableNow.suggestions")}
          options={endTimes.map((time) => ({ value: time, label: time }))}
          value={endTime}
          onChange={(time) =>
            form.setValue("endTime", time, { shouldValidate: true })
          }
        />
      </Column>
      <PostcodeField
        control={form.control}
        name="postcode"
        label={t("slot.postcode")}
        hint={t("slot.postcodeHint")}
      />
    </ValidatedFormSheet>
  );
}
