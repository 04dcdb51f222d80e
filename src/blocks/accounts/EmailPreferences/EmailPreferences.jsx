import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";

import {
  AppText,
  Banner,
  ErrorBanner,
  ListCard,
  SyncBadge,
  ToggleRow,
} from "#components";
import { useUpdateProfileMutation } from "#hooks";

const CATEGORIES_BY_ROLE = {
  doctor: ["bookings", "claims", "reminders"],
  amhp: ["bookings", "reminders"],
};

export function EmailPreferences({ profile }) {
  const { t } = useTranslation("accounts", { keyPrefix: "emailPreferences" });
  const updateProfile = useUpdateProfileMutation();
  const mutedCategories = profile.mutedEmailCategories;

  function setCategoryEnabled(category, isEnabled) {
    const otherCategories = mutedCategories.filter((name) => name !== category);
    updateProfile.mutate({
      mutedEmailCategories: isEnabled
        ? otherCategories
        : [...otherCategories, category],
    });
  }

  return (
    <>
      <ListCard>
        {CATEGORIES_BY_ROLE[profile.role].map((category) => (
          <ToggleRow
            key={category}
            label={t(`${category}.label`)}
            description={t(`${category}.description`)}
            value={!mutedCategories.includes(category)}
            onChange={(isEnabled) => setCategoryEnabled(category, isEnabled)}
          />
        ))}
      </ListCard>
      <ErrorBanner error={updateProfile.error} />
      {mutedCategories.includes("bookings") && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={t("bookingsMuted")}
        />
      )}
      <AppText variant="secondary" color="textMuted">
        {t("footnote")}
      </AppText>
      <SyncBadge status={profile.syncStatus} />
    </>
  );
}
