import { useTranslation } from "react-i18next";

import { ProfileFields } from "#blocks";
import {
  DiscardGuard,
  FormActions,
  QueryView,
  Screen,
  showToast,
} from "#components";
import { useProfileForm, useProfileQuery } from "#hooks";

export function EditProfileScreen({ navigation, route }) {
  const { t } = useTranslation("accounts", { keyPrefix: "editProfile" });
  const query = useProfileQuery();

  function handleSaved({ isQueued }) {
    navigation.goBack();
    showToast(t(isQueued ? "queued" : "saved"));
  }

  return query.data ? (
    <ProfileEditor
      profile={query.data}
      outboxItemId={route.params?.outboxItemId}
      onSaved={handleSaved}
    />
  ) : (
    <Screen title={t("title")}>
      <QueryView query={query} />
    </Screen>
  );
}

function ProfileEditor({ profile, outboxItemId, onSaved }) {
  const { t } = useTranslation("accounts");
  const form = useProfileForm({ profile, outboxItemId, onSaved });

  return (
    <Screen
      title={t("editProfile.title")}
      footer={<FormActions form={form} label={t("actions.save")} />}
    >
      <ProfileFields form={form} role={profile.role} />
      <DiscardGuard control={form.control} />
    </Screen>
  );
}
