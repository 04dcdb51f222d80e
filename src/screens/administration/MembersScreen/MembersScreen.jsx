import UserPlus from "lucide-react-native/icons/user-plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { InvitationList, MemberList, MemberTotals } from "#blocks";
import { GroupTabs, SearchableScreen } from "#components";
import { useDebouncedValue, useDisclosure } from "#hooks";
import { AddMemberSheet } from "#sheets";
import { useIsWideLayout } from "#styles";

const GROUPS = ["pending", "active", "inactive", "invited"];

export function MembersScreen() {
  const { t } = useTranslation("administration", { keyPrefix: "members" });
  const isWideLayout = useIsWideLayout();
  const addSheet = useDisclosure();
  const [group, setGroup] = useState("pending");
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());

  const toolbar = (
    <GroupTabs
      label={t("title")}
      options={GROUPS.map((value) => ({ value, label: t(`groups.${value}`) }))}
      value={group}
      onChange={setGroup}
      isSearching={Boolean(search)}
      searchTitle={t("searchResults")}
    />
  );

  return (
    <SearchableScreen
      title={t("title")}
      search={{
        label: t("search"),
        value: searchText,
        onChange: setSearchText,
      }}
      action={{ icon: UserPlus, label: t("add"), onPress: addSheet.open }}
    >
      {isWideLayout && <MemberTotals />}
      {group === "invited" && !search ? (
        <InvitationList toolbar={toolbar} onInvite={addSheet.open} />
      ) : (
        <MemberList group={group} search={search} toolbar={toolbar} />
      )}
      {addSheet.isOpen && (
        <AddMemberSheet
          initialGroup={group === "invited" ? "invited" : "active"}
          onAdded={setGroup}
          onClose={addSheet.close}
        />
      )}
    </SearchableScreen>
  );
}
