import FilePenLine from "lucide-react-native/icons/file-pen-line";
import { useTranslation } from "react-i18next";

import { EmptyState, PagedList, SectionHeader } from "#components";
import { useFormsQuery } from "#hooks";
import { getPageItems } from "#utils";

import { FormCard } from "./FormCard";

const getItemType = (item) => (item.isHeader ? "header" : "form");

/** Inserts a header before each group. The server sorts by group. */
function insertHeaders(forms) {
  return forms.flatMap((form, index) =>
    form.group === forms[index - 1]?.group
      ? [form]
      : [{ id: form.group, isHeader: true }, form]
  );
}

/** The user's forms, or those of one assessment, grouped by their state. */
export function FormList({ assessmentId, selectedId, onSelect }) {
  const { t } = useTranslation("forms");
  const query = useFormsQuery(assessmentId);
  return (
    <PagedList
      query={query}
      items={insertHeaders(getPageItems(query.data))}
      getItemType={getItemType}
      renderItem={(item) =>
        item.isHeader ? (
          <SectionHeader title={t(`groups.${item.id}`)} />
        ) : (
          <FormCard
            form={item}
            isSelected={item.id === selectedId}
            onPress={() => onSelect(item)}
          />
        )
      }
      empty={
        <EmptyState
          icon={FilePenLine}
          title={t("list.empty")}
          description={t("list.emptyHint")}
        />
      }
    />
  );
}
