import { useTranslation } from "react-i18next";

import {
  Button,
  ErrorBanner,
  Row,
  Sheet,
  showDiaryToast,
  TextField,
} from "#components";
import {
  useCreateSlotsMutation,
  useDefaultSlotPostcode,
  useDisclosure,
  useUpdateSlotMutation,
  useValidatedForm,
} from "#hooks";
import {
  slotSchema,
  suggestSlotInterval,
  toSlotBody,
  toSlotFormValues,
} from "#utils";

import { PostcodeField } from "../../search";
import { FailedWriteNotice } from "../FailedWriteNotice";
import { DeleteSlotSheet } from "./DeleteSlotSheet";
import { IntervalFields } from "./IntervalFields";
import { RecurrenceFields } from "./RecurrenceFields";
import { SeriesFields } from "./SeriesFields";

/**
 * Edits `slot` or, without one, adds a slot on `date`.
 *
 * @param {object} props
 * @param {object} [props.failedItem] The refused write that this corrects.
 * @param {(startDate: string) => void} props.onSaved
 */
export function SlotSheet({ slot, date, failedItem, onSaved, onClose }) {
  const { t } = useTranslation("diary");
  const postcode = useDefaultSlotPostcode();
  const creation = useCreateSlotsMutation();
  const update = useUpdateSlotMutation();
  const deleteSheet = useDisclosure();

  async function saveSlot(values) {
    const body = toSlotBody(values);
    const result = slot
      ? await update.mutateAsync({
          slot,
          body: { ...body, scope: values.scope },
          failedItem,
        })
      : await creation.mutateAsync({ body, failedItem });
    showDiaryToast(result, "slot.saved");
    onSaved(values.startDate);
    onClose();
  }

  const form = useValidatedForm({
    schema: slotSchema,
    defaultValues: toSlotFormValues(
      failedItem?.request.data ??
        slot ?? { ...suggestSlotInterval(date), postcode }
    ),
    fieldNameByApiName: { start: "startTime", end: "endTime" },
    onSubmit: saveSlot,
  });
  const { control } = form;

  return (
    <Sheet
      title={t(slot ? "slot.edit" : "slot.add")}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={form.submitError} />
          <Row>
            {slot && !failedItem && (
              <Button
                variant="dangerOutline"
                label={t("actions.delete")}
                onPress={deleteSheet.open}
              />
            )}
            <Button
              isFlexible
              label={t("slot.save")}
              isLoading={form.isSubmitting}
              onPress={form.submit}
            />
          </Row>
        </>
      }
    >
      {failedItem && (
        <FailedWriteNotice item={failedItem} onDiscarded={onClose} />
      )}
      <IntervalFields form={form} isStartFixed={slot?.isAvailableNow} />
      <PostcodeField
        control={control}
        name="postcode"
        label={t("slot.postcode")}
        hint={t("slot.postcodeHint")}
      />
      {!slot && <RecurrenceFields control={control} />}
      {Boolean(slot?.recurrenceGroupId) && (
        <SeriesFields control={control} slot={slot} />
      )}
      <TextField
        isOptional
        control={control}
        name="note"
        label={t("slot.note")}
        hint={t("slot.noteHint")}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      {deleteSheet.isOpen && (
        <DeleteSlotSheet
          slot={slot}
          onDeleted={onClose}
          onClose={deleteSheet.close}
        />
      )}
    </Sheet>
  );
}
