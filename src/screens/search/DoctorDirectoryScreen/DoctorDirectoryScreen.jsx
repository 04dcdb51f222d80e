import UserSearch from "lucide-react-native/icons/user-search";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DoctorActionsProvider, DoctorsByName } from "#blocks";
import { EmptyState, Screen, SearchInput } from "#components";
import { useDebouncedValue, useSearchCriteria } from "#hooks";
import { formatSearchTime } from "#utils";

const MIN_NAME_LENGTH = 2;

/** Finds any verified doctor by name, with or without a slot. */
export function DoctorDirectoryScreen({ route }) {
  const { t } = useTranslation("search");
  const { criteria } = useSearchCriteria(route.params?.assessmentId);
  const [text, setText] = useState("");
  const name = useDebouncedValue(text.trim());

  return (
    <DoctorActionsProvider criteria={criteria}>
      <Screen
        title={t("directory.title")}
        subtitle={t("when.summary", { time: formatSearchTime(criteria) })}
        isScrollable={false}
      >
        <SearchInput
          autoFocus
          label={t("directory.label")}
          value={text}
          onChange={setText}
        />
        {name.length >= MIN_NAME_LENGTH ? (
          <DoctorsByName name={name} criteria={criteria} />
        ) : (
          <EmptyState
            icon={UserSearch}
            title={t("directory.promptTitle")}
            description={t("directory.promptDescription")}
          />
        )}
      </Screen>
    </DoctorActionsProvider>
  );
}
