import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, StyleSheet, View } from "react-native";

import { Column } from "#components";
import { useSearchCriteria } from "#hooks";
import { PostcodeInput } from "#sheets";
import { spacing, useIsWideLayout } from "#styles";
import { hasVacancy, isAssessmentOpen, parsePostcode } from "#utils";

import { RESULT_LIST_WIDTH } from "../layout";
import { AssessmentScopeCard } from "./AssessmentScopeCard";
import { CriteriaChips } from "./CriteriaChips";

/** The place or assessment to search for, above the other criteria. */
export function SearchControls({ assessmentId }) {
  const { t } = useTranslation("search");
  const navigation = useNavigation();
  const isWideLayout = useIsWideLayout();
  const { criteria, postcodeText, assessmentQuery, updateCriteria } =
    useSearchCriteria(assessmentId);
  const [submittedText, setSubmittedText] = useState(null);

  const isMalformed = submittedText === postcodeText && !criteria.postcode;
  const assessment = assessmentQuery.data;
  const isFilledOrClosed =
    assessment && !(isAssessmentOpen(assessment) && hasVacancy(assessment));

  useEffect(() => {
    if (isFilledOrClosed) navigation.setParams({ assessmentId: undefined });
  }, [isFilledOrClosed, navigation]);

  function handlePostcodeChange(text) {
    updateCriteria({ postcodeText: text });
    // The on-screen keyboard would cover the results.
    const isCompleted = !criteria.postcode && parsePostcode(text);
    if (isCompleted && Platform.OS !== "web") Keyboard.dismiss();
  }

  return (
    <Column gap="sm" style={isWideLayout && styles.wideControls}>
      <View style={isWideLayout && styles.wideOrigin}>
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
            onChange={handlePostcodeChange}
            onSubmitEditing={() => setSubmittedText(postcodeText)}
          />
        )}
      </View>
      <Column isFlexible={isWideLayout}>
        <CriteriaChips criteria={criteria} onChange={updateCriteria} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  wideControls: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  wideOrigin: { width: RESULT_LIST_WIDTH },
});
