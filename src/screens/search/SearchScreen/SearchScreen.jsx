import { useIsFocused } from "@react-navigation/native";
import MapPin from "lucide-react-native/icons/map-pin";
import UserSearch from "lucide-react-native/icons/user-search";
import { useTranslation } from "react-i18next";

import {
  AskDoctorsBar,
  DoctorActionsProvider,
  SearchControls,
  SearchResults,
} from "#blocks";
import {
  EmptyPane,
  EmptyState,
  IconButton,
  QueryView,
  Screen,
} from "#components";
import {
  useDoctorSearchQuery,
  useDoctorSelection,
  useSearchCriteria,
  useSearchInputCleanup,
} from "#hooks";
import { useIsWideLayout } from "#styles";
import { getPageItems } from "#utils";

/** Finds doctors near a postcode, or for the assessment in the route's params. */
export function SearchScreen({ navigation, route }) {
  const { t } = useTranslation("search");
  const assessmentId = route.params?.assessmentId;
  const isWideLayout = useIsWideLayout();
  const { criteria, assessmentQuery, moveToAssessment } =
    useSearchCriteria(assessmentId);
  const query = useDoctorSearchQuery(criteria, { isEnabled: useIsFocused() });
  const doctors = getPageItems(query.data);
  const selection = useDoctorSelection(doctors);
  useSearchInputCleanup();

  const hasOrigin =
    criteria.postcode !== null && query.error?.code !== "unknown_postcode";

  function continueWithAssessment(bookedAssessmentId) {
    selection.endSelection();
    moveToAssessment(bookedAssessmentId);
    navigation.setParams({ assessmentId: bookedAssessmentId });
  }

  const Prompt = isWideLayout ? EmptyPane : EmptyState;
  const prompt = assessmentId ? (
    <QueryView query={assessmentQuery}>{() => null}</QueryView>
  ) : (
    <Prompt
      tone="primary"
      icon={MapPin}
      title={t("prompt.title")}
      description={t("prompt.description")}
    />
  );

  return (
    <DoctorActionsProvider
      criteria={criteria}
      onRequested={continueWithAssessment}
    >
      <Screen
        title={t("title")}
        width="wide"
        isScrollable={false}
        actions={
          <IconButton
            icon={UserSearch}
            label={t("directory.title")}
            onPress={() =>
              navigation.navigate("DoctorDirectory", { assessmentId })
            }
          />
        }
        footer={
          !isWideLayout &&
          doctors.length > 1 && (
            <AskDoctorsBar doctors={doctors} selection={selection} />
          )
        }
      >
        <SearchControls assessmentId={assessmentId} />
        {hasOrigin ? (
          <SearchResults
            query={query}
            criteria={criteria}
            selection={selection}
          />
        ) : (
          prompt
        )}
      </Screen>
    </DoctorActionsProvider>
  );
}
