import { useNavigation } from "@react-navigation/native";
import FileText from "lucide-react-native/icons/file-text";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ListDetailView } from "#components";
import { useFormsQuery } from "#hooks";
import { useIsWideLayout } from "#styles";
import { getPageItems } from "#utils";

import { FormList } from "../FormList";
import { FormPane } from "./FormPane";

/** A list of forms. The wide layout shows the selected one beside it. */
export function FormBrowser({ assessmentId }) {
  const { t } = useTranslation("forms");
  const navigation = useNavigation();
  const hasForms = getPageItems(useFormsQuery(assessmentId).data).length > 0;
  const isSplit = useIsWideLayout() && hasForms;
  // Nothing is selected at first, because each read of a form is audited.
  const [selectedId, setSelectedId] = useState(null);
  const openForm = (formId) => navigation.navigate("Form", { formId });

  const list = (
    <FormList
      assessmentId={assessmentId}
      selectedId={isSplit && selectedId}
      onSelect={({ id }) => (isSplit ? setSelectedId(id) : openForm(id))}
    />
  );

  return (
    <ListDetailView
      isSplit={isSplit}
      list={list}
      emptyIcon={FileText}
      emptyTitle={t("list.noSelection")}
    >
      {selectedId && (
        <FormPane key={selectedId} formId={selectedId} onOpenForm={openForm} />
      )}
    </ListDetailView>
  );
}
