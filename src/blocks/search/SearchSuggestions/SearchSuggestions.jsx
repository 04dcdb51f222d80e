import { useNavigation } from "@react-navigation/native";
import Clock from "lucide-react-native/icons/clock";
import Radar from "lucide-react-native/icons/radar";
import SearchX from "lucide-react-native/icons/search-x";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import UserSearch from "lucide-react-native/icons/user-search";
import { useTranslation } from "react-i18next";

import {
  Banner,
  Column,
  ListCard,
  ListRow,
  QueryView,
  SectionHeader,
} from "#components";
import { useSearchCriteria, useSearchSuggestionsQuery } from "#hooks";
import {
  EMPTY_SEARCH_FILTERS,
  formatDayAndTime,
  listSearchFilters,
} from "#utils";

import { DoctorResult } from "../DoctorResult";

/** The empty state of a search, with the changes that would find a doctor. */
export function SearchSuggestions({ assessmentId }) {
  const { t } = useTranslation("search");
  const navigation = useNavigation();
  const { criteria, updateCriteria } = useSearchCriteria(assessmentId);
  const query = useSearchSuggestionsQuery(criteria);

  return (
    <Column>
      <Banner
        role="alert"
        tone="warning"
        icon={SearchX}
        title={t("suggestions.title")}
      />
      <QueryView query={query} skeletonCount={1}>
        {({ radiusMiles, scheduledAt, doctorsWithoutSlot }) => (
          <>
            <ListCard>
              {radiusMiles && (
                <ListRow
                  icon={Radar}
                  title={t("suggestions.radius", { count: radiusMiles })}
                  subtitle={t("suggestions.radiusHint")}
                  onPress={() => updateCriteria({ radiusMiles })}
                />
              )}
              {scheduledAt && (
                <ListRow
                  icon={Clock}
                  title={formatDayAndTime(scheduledAt)}
                  subtitle={t(
                    assessmentId
                      ? "suggestions.rescheduleHint"
                      : "suggestions.timeHint"
                  )}
                  onPress={() =>
                    assessmentId
                      ? navigation.navigate("Assessment", { assessmentId })
                      : updateCriteria({ scheduledAt })
                  }
                />
              )}
              {listSearchFilters(criteria).length > 0 && (
                <ListRow
                  icon={SlidersHorizontal}
                  title={t("suggestions.clearFilters")}
                  onPress={() => updateCriteria(EMPTY_SEARCH_FILTERS)}
                />
              )}
              <ListRow
                icon={UserSearch}
                title={t("directory.title")}
                subtitle={t("suggestions.nameHint")}
                onPress={() =>
                  navigation.navigate("DoctorDirectory", { assessmentId })
                }
              />
            </ListCard>
            {doctorsWithoutSlot.length > 0 && (
              <SectionHeader title={t("suggestions.withoutSlot")} />
            )}
            {doctorsWithoutSlot.map((doctor) => (
              <DoctorResult key={doctor.doctorId} doctor={doctor} />
            ))}
          </>
        )}
      </QueryView>
    </Column>
  );
}
