import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  AppText,
  Column,
  ErrorBanner,
  PagedList,
  Row,
  SegmentedControl,
  SplitView,
} from "#components";
import { spacing, useIsWideLayout } from "#styles";
import { getPageItems } from "#utils";

import { AskDoctorsBar } from "../AskDoctorsBar";
import { DoctorResult } from "../DoctorResult";
import { RESULT_LIST_WIDTH } from "../layout";
import { SearchMap, isMapSupported } from "../SearchMap";
import { SearchSuggestions } from "../SearchSuggestions";

const VIEW_NAMES = ["list", "map"];

/** The doctors of `query` as a list or a map, or both in the wide layout. */
export function SearchResults({ query, criteria, selection }) {
  const { t } = useTranslation("search");
  const isWideLayout = useIsWideLayout();
  const [viewName, setViewName] = useState("list");

  const doctors = getPageItems(query.data);
  const origin = query.data?.pages[0].origin;
  const canToggleMap = isMapSupported() && !isWideLayout && doctors.length > 0;

  const header = doctors.length > 0 && (
    <>
      <ErrorBanner error={query.isRefetchError ? query.error : null} />
      <Row>
        <Column gap="none" isFlexible>
          <AppText variant="subheading" headingLevel={2} aria-live="polite">
            {t(query.hasNextPage ? "results.partialCount" : "results.count", {
              count: doctors.length,
            })}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {t("results.order")}
          </AppText>
        </Column>
        {canToggleMap && (
          <SegmentedControl
            label={t("results.view")}
            options={VIEW_NAMES.map((value) => ({
              value,
              label: t(`results.${value}`),
            }))}
            value={viewName}
            onChange={setViewName}
          />
        )}
      </Row>
    </>
  );
  const list = (
    <PagedList
      query={query}
      keyExtractor={(doctor) => doctor.doctorId}
      renderItem={(doctor) => (
        <DoctorResult doctor={doctor} selection={selection} />
      )}
      empty={<SearchSuggestions assessmentId={criteria.assessmentId} />}
    />
  );
  const map = origin && (
    <SearchMap
      key={`${origin.postcode} ${criteria.radiusMiles}`}
      origin={origin}
      radiusMiles={criteria.radiusMiles}
      doctors={doctors}
      selection={selection}
    />
  );

  if (!isWideLayout) {
    const isMapShown = canToggleMap && viewName === "map";
    return (
      <Column gap="sm" isFlexible>
        {header}
        {isMapShown ? <View style={styles.map}>{map}</View> : list}
      </Column>
    );
  }

  const listPane = (
    <Column isFlexible>
      {header}
      {list}
      {doctors.length > 1 && (
        <AskDoctorsBar doctors={doctors} selection={selection} />
      )}
    </Column>
  );
  return isMapSupported() ? (
    <SplitView listWidth={RESULT_LIST_WIDTH} list={listPane} detail={map} />
  ) : (
    listPane
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, paddingBottom: spacing.md },
});
