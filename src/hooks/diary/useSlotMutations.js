import { useTranslation } from "react-i18next";
import uuid from "react-native-uuid";

import {
  buildCancelLeaveRequest,
  buildClearSlotsRequest,
  buildCreateSlotsRequest,
  buildDeleteSlotRequest,
  buildExtendSeriesRequest,
  buildUpdateSlotRequest,
} from "#services";
import {
  expandRecurrence,
  formatDate,
  formatLeaveDates,
  formatTimeSpan,
  getDatesInterval,
  getSeries,
  getSlotsInScope,
  joinDetails,
  predictClearedSlots,
  predictEditedSlots,
  predictExtendedSlots,
} from "#utils";

import { useOutboxMutation } from "../shell";
import { LEAVE_ENTITY } from "./useLeavePeriods";
import { SLOT_ENTITY, slotKeys, useSlotsQuery } from "./useSlots";

const assignId = (record) => ({ ...record, id: uuid.v4() });
const getId = (record) => record.id;

function buildEditRoute(slot) {
  return { name: "Diary", params: { failedSlotId: slot.id } };
}

function describeSlot(slot) {
  return joinDetails(
    formatDate(slot.start),
    formatTimeSpan(slot),
    slot.postcode
  );
}

/** `createWrite` receives the mutation's variables and the diary's slots. */
function useDiaryMutation(createWrite) {
  const { t } = useTranslation("diary");
  const { data: slots = [] } = useSlotsQuery();
  return useOutboxMutation((variables) => {
    const { titleKey, ...write } = createWrite(variables, slots);
    return {
      entity: SLOT_ENTITY,
      queryKeys: [slotKeys.all],
      title: t(titleKey),
      replacesItemId: variables.failedItem?.id,
      ...write,
    };
  });
}

export function useCreateSlotsMutation() {
  return useDiaryMutation(({ body, failedItem }) => {
    const { postcode, note, isAvailableNow } = body;
    const intervals = expandRecurrence(body);
    const recurrenceGroupId = intervals.length > 1 ? uuid.v4() : null;
    // A correction keeps its ids, because later queued writes refer to them.
    const previousRecords =
      failedItem?.operation === "create" ? failedItem.records : [];
    const records = intervals.map((interval, index) => ({
      id: previousRecords[index]?.id ?? uuid.v4(),
      ...interval,
      postcode,
      note,
      isAvailableNow,
      recurrenceGroupId,
    }));
    return {
      operation: "create",
      records,
      request: buildCreateSlotsRequest({
        ...body,
        recurrenceGroupId,
        occurrenceIds: records.map(getId),
      }),
      titleKey: isAvailableNow ? "availableNow.title" : "slot.add",
      subtitle: describeSlot(records[0]),
      editRoute: buildEditRoute(records[0]),
    };
  });
}

export function useUpdateSlotMutation() {
  return useDiaryMutation(({ slot, body }, slots) => ({
    operation: "update",
    records: predictEditedSlots(slots, slot, body),
    request: buildUpdateSlotRequest(slot.id, {
      ...body,
      // A queued series edit or leave raises versions that its response omits.
      version: slot.syncStatus ? undefined : slot.version,
    }),
    titleKey: "slot.edit",
    subtitle: describeSlot(body),
    editRoute: buildEditRoute(slot),
  }));
}

export function useDeleteSlotMutation() {
  return useDiaryMutation(({ slot, scope = "this" }, slots) => ({
    operation: "delete",
    records: getSlotsInScope(slots, slot, scope).map(({ id }) => ({ id })),
    request: buildDeleteSlotRequest(slot.id, scope),
    titleKey: slot.isAvailableNow ? "availableNow.end" : "slot.delete",
    subtitle: describeSlot(slot),
  }));
}

export function useExtendSeriesMutation() {
  return useDiaryMutation(({ slot }, slots) => {
    const records = predictExtendedSlots(getSeries(slots, slot)).map(assignId);
    return {
      operation: "create",
      records,
      request: buildExtendSeriesRequest(slot.id, {
        occurrenceIds: records.map(getId),
      }),
      titleKey: "series.extend",
      subtitle: describeSlot(slot),
    };
  });
}

export function useClearSlotsMutation() {
  return useDiaryMutation(({ startDate, endDate }, slots) => {
    const leave = assignId(getDatesInterval(startDate, endDate));
    return {
      operation: "update",
      records: [
        { ...leave, isLeave: true },
        ...predictClearedSlots(slots, leave),
      ],
      request: buildClearSlotsRequest({ id: leave.id, startDate, endDate }),
      titleKey: "leave.title",
      subtitle: formatLeaveDates(leave),
    };
  });
}

export function useCancelLeaveMutation() {
  return useDiaryMutation(({ leave }) => ({
    entity: LEAVE_ENTITY,
    operation: "delete",
    records: [{ id: leave.id }],
    request: buildCancelLeaveRequest(leave.id),
    titleKey: "leave.cancel",
    subtitle: formatLeaveDates(leave),
  }));
}
