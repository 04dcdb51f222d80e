import PhoneIncoming from "lucide-react-native/icons/phone-incoming";
import { useTranslation } from "react-i18next";

import { Banner, ErrorBanner, ListCard, ToggleRow } from "#components";
import { useUpdateProfileMutation } from "#hooks";

export function CallsWithoutSlotSetting({ profile }) {
  const { t } = useTranslation("accounts");
  const updateProfile = useUpdateProfileMutation();

  return (
    <>
      <ListCard>
        <ToggleRow
          icon={PhoneIncoming}
          label={t("fields.acceptsCallsWithoutSlot")}
          description={t("hints.acceptsCallsWithoutSlot")}
          value={profile.acceptsCallsWithoutSlot}
          onChange={(acceptsCallsWithoutSlot) =>
            updateProfile.mutate({ acceptsCallsWithoutSlot })
          }
        />
      </ListCard>
      {profile.acceptsCallsWithoutSlot && !profile.basePostcode && (
        <Banner tone="warning" message={t("profile.basePostcodeNeeded")} />
      )}
      <ErrorBanner error={updateProfile.error} />
    </>
  );
}
