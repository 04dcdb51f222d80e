import { useOutboxItems, useSlotsQuery } from "#hooks";
import { AvailableNowSheet, SlotSheet } from "#sheets";

/** Opens the sheet that corrects the refused write to `slotId`. */
export function SlotCorrection({ slotId, onSaved, onClose }) {
  // A refused write holds back the later ones, so it is the first in the queue.
  const [failedItem] = useOutboxItems({ recordId: slotId });
  const { data: slots } = useSlotsQuery();
  if (!failedItem?.editRoute || !slots) return null;

  if (failedItem.request.data.isAvailableNow) {
    return <AvailableNowSheet failedItem={failedItem} onClose={onClose} />;
  }
  // An edit to a slot that no longer exists is offered as a new slot.
  const slot = slots.find(
    ({ id }) =>
      failedItem.operation === "update" && id === failedItem.records[0].id
  );
  return (
    <SlotSheet
      slot={slot}
      failedItem={failedItem}
      onSaved={onSaved}
      onClose={onClose}
    />
  );
}
