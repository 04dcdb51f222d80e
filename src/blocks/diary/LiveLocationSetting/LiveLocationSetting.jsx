import Navigation from "lucide-react-native/icons/navigation";
import { useTranslation } from "react-i18next";

import {
  Button,
  Column,
  ErrorBanner,
  ListCard,
  LocationNotice,
  ToggleRow,
} from "#components";
import {
  useLocationPermission,
  useProfileQuery,
  useUpdateProfileMutation,
} from "#hooks";

/** The doctor's sharing switch. Turning it on asks for the permission first. */
export function LiveLocationSetting() {
  const { t } = useTranslation("diary");
  const { data: profile } = useProfileQuery();
  const mutation = useUpdateProfileMutation();
  const { permission, requestPermission, openSettings } =
    useLocationPermission();
  const isSharing = Boolean(profile?.shareLiveLocation);
  const isDenied = permission === "denied";

  async function handleChange(shareLiveLocation) {
    if (shareLiveLocation && (await requestPermission()) !== "granted") return;
    mutation.mutate({ shareLiveLocation });
  }

  return (
    <Column gap="sm">
      <ListCard>
        <ToggleRow
          icon={Navigation}
          label={t("liveLocation.setting")}
          description={t("liveLocation.description")}
          value={isSharing}
          // It can always be turned off, since another device may be sharing.
          isDisabled={!profile || (isDenied && !isSharing)}
          onChange={handleChange}
        />
      </ListCard>
      <ErrorBanner error={mutation.error} />
      {isDenied && (
        <LocationNotice failure="denied" onOpenSettings={openSettings} />
      )}
      {isSharing && permission === "undetermined" && (
        <Button
          variant="tonal"
          label={t("liveLocation.allow")}
          onPress={requestPermission}
        />
      )}
    </Column>
  );
}
