import Radio from "lucide-react-native/icons/radio";
import { useTranslation } from "react-i18next";

import {
  ErrorBanner,
  IconCircle,
  ListCard,
  showDiaryToast,
  ToggleRow,
} from "#components";
import {
  useAvailableNowSlot,
  useDeleteSlotMutation,
  useDisclosure,
  useLiveLocationSlot,
} from "#hooks";
import { AvailableNowSheet } from "#sheets";
import { formatAvailableUntil, getEntryTone, joinDetails } from "#utils";

export function AvailableNowCard() {
  const { t } = useTranslation("diary");
  const slot = useAvailableNowSlot();
  const isSharingLocation = Boolean(useLiveLocationSlot());
  const deletion = useDeleteSlotMutation();
  const sheet = useDisclosure();

  function endSlot() {
    deletion.mutate(
      { slot },
      { onSuccess: (result) => showDiaryToast(result, "availableNow.ended") }
    );
  }

  return (
    <>
      <ListCard>
        <ToggleRow
          leading={
            <IconCircle
              icon={Radio}
              tone={slot ? getEntryTone({ slot }) : "neutral"}
            />
          }
          label={t("availableNow.title")}
          description={
            slot
              ? joinDetails(
                  formatAvailableUntil(slot.end),
                  isSharingLocation && t("availableNow.sharing"),
                  slot.syncStatus && t("day.notVisibleYet")
                )
              : t("availableNow.off")
          }
          value={Boolean(slot)}
          onChange={slot ? endSlot : sheet.open}
        />
      </ListCard>
      <ErrorBanner error={slot && deletion.error} />
      {sheet.isOpen && <AvailableNowSheet onClose={sheet.close} />}
    </>
  );
}
