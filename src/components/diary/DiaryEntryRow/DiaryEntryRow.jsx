import { useTranslation } from "react-i18next";

import {
  formatLeaveDates,
  formatTimeSpan,
  getEntryTone,
  joinDetails,
} from "#utils";

import { ListRow } from "../../cards/ListRow";
import { Badge } from "../../labels/Badge";
import { SyncBadge } from "../../shell/SyncBadge";
import { AppText } from "../../texts/AppText";

function getKindKey({ slot, leave }) {
  if (leave) return "leave.label";
  if (!slot) return "day.booking";
  return slot.isAvailableNow ? "availableNow.title" : "day.slot";
}

/** A slot, booking or leave in a day's list. */
export function DiaryEntryRow({ entry, onPress }) {
  const { t } = useTranslation("diary");
  const { slot, booking, leave, startsEarlier, endsLater } = entry;
  const syncStatus = (slot ?? leave)?.syncStatus;
  const tone = getEntryTone(entry);

  return (
    <ListRow
      title={leave ? formatLeaveDates(leave) : formatTimeSpan(entry)}
      subtitle={
        !leave &&
        joinDetails(
          slot?.postcode ?? booking.details?.postcode ?? booking.district,
          startsEarlier && t("day.startedEarlier"),
          endsLater && t("day.endsLater"),
          slot?.note
        )
      }
      trailing={
        syncStatus ? (
          <SyncBadge status={syncStatus} />
        ) : (
          <Badge tone={tone} label={t(getKindKey(entry))} />
        )
      }
      hasChevron={false}
      onPress={onPress}
    >
      {Boolean(syncStatus) && (
        <AppText variant="secondary" color={tone}>
          {t(
            syncStatus === "failed" ? "day.needsAttention" : "day.notVisibleYet"
          )}
        </AppText>
      )}
    </ListRow>
  );
}
