import Clock from "lucide-react-native/icons/clock";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Chip, Row } from "#components";
import {
  SearchFiltersSheet,
  SearchRadiusSheet,
  SearchTimeSheet,
} from "#sheets";
import { formatSearchTime, listSearchFilters } from "#utils";

const SHEET_BY_NAME = {
  time: SearchTimeSheet,
  radius: SearchRadiusSheet,
  filters: SearchFiltersSheet,
};

export function CriteriaChips({ criteria, onChange }) {
  const { t } = useTranslation("search");
  const [sheetName, setSheetName] = useState(null);

  const CriteriaSheet = SHEET_BY_NAME[sheetName];
  const radius = t("miles", { count: criteria.radiusMiles });
  const time = formatSearchTime(criteria);

  function applyChanges(changes) {
    setSheetName(null);
    onChange(changes);
  }

  return (
    <Row gap="none" canWrap style={styles.chips}>
      {!criteria.assessmentId && (
        <Chip
          icon={Clock}
          label={time}
          aria-label={t("when.summary", { time })}
          onPress={() => setSheetName("time")}
        />
      )}
      <Chip
        label={radius}
        aria-label={t("radius.chip", { radius })}
        onPress={() => setSheetName("radius")}
      />
      {listSearchFilters(criteria).map(({ labelKey, removal }) => (
        <Chip
          key={labelKey}
          isSelected
          label={t(labelKey)}
          aria-label={t("filters.remove", { name: t(labelKey) })}
          trailingIcon={X}
          onPress={() => onChange(removal)}
        />
      ))}
      <Chip
        icon={SlidersHorizontal}
        label={t("filters.title")}
        onPress={() => setSheetName("filters")}
      />
      {CriteriaSheet && (
        <CriteriaSheet
          criteria={criteria}
          onApply={applyChanges}
          onClose={() => setSheetName(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: 6 },
});
