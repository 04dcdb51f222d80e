import { useState } from "react";
import { useTranslation } from "react-i18next";

import { OrganisationAssessmentList } from "#blocks";
import { GroupTabs, SearchableScreen } from "#components";
import { useDebouncedValue } from "#hooks";

const STATUSES = ["open", "completed", "cancelled"];

export function OrganisationAssessmentsScreen() {
  const { t } = useTranslation("administration", { keyPrefix: "assessments" });
  const [status, setStatus] = useState("open");
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  return (
    <SearchableScreen
      title={t("title")}
      search={{
        label: t("search"),
        value: searchText,
        onChange: setSearchText,
      }}
    >
      <OrganisationAssessmentList
        status={status}
        search={search}
        toolbar={
          <GroupTabs
            label={t("title")}
            options={STATUSES.map((value) => ({
              value,
              label: t(`groups.${value}`),
            }))}
            value={status}
            onChange={setStatus}
            isSearching={Boolean(search)}
            searchTitle={t("searchResults")}
          />
        }
      />
    </SearchableScreen>
  );
}
