import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Column } from "#components";
import { useSearchCriteria } from "#hooks";
import { PostcodeInput } from "#sheets";

import { AssessmentScopeCard } from "./AssessmentScopeCard";
import { CriteriaChips } from "./CriteriaChips";

/** The place or assessment to search for, above the other criteria. */
export function SearchControls({ assessmentId }) {
  const { t } = useTranslation("search");
  const navigation = useNavigation();
  const { criteria, postcodeText, assessmentQuery, updateCriteria } =
    useSearchCriteria(assessmentId);
  const [submittedText, setSubmittedText] = useState(null);

  const isMalformed = submittedText === postcodeText && !criteria.postcode;

  return (
    <Column gap="sm">
      {assessmentId ? (
        <AssessmentScopeCard
          query={assessmentQuery}
          onClear={() => navigation.setParams({ assessmentId: undefined })}
        />
      ) : (
        <PostcodeInput
          isLabelHidden
          label={t("postcode.label")}
          placeholder={t("postcode.label")}
          enterKeyHint="search"
          value={postcodeText}
          error={isMalformed ? t("errors.invalid_postcode") : undefined}
          onChange={(text) => updateCriteria({ postcodeText: text })}
          onSubmitEditing={() => setSubmittedText(postcodeText)}
        />
      )}
      <CriteriaChips criteria={criteria} onChange={updateCriteria} />
    </Column>
  );
}
