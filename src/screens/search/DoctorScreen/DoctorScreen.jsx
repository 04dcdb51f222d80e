import { useTranslation } from "react-i18next";

import {
  DoctorActionsProvider,
  DoctorBookingActions,
  DoctorDetails,
} from "#blocks";
import { QueryView, Screen } from "#components";
import { useDoctorQuery, useSearchCriteria } from "#hooks";
import { formatSearchTime } from "#utils";

/** A doctor, as at the time of the current search. */
export function DoctorScreen({ route }) {
  const { t } = useTranslation("search");
  const { doctorId, assessmentId } = route.params;
  const { criteria } = useSearchCriteria(assessmentId);
  const query = useDoctorQuery(doctorId, criteria);

  const doctor = query.data;
  const canBook = doctor?.isApproved && doctor.bookingStatus !== "accepted";

  return (
    <DoctorActionsProvider criteria={criteria}>
      <Screen
        title={t("doctor.title")}
        subtitle={t("when.summary", { time: formatSearchTime(criteria) })}
        onRefresh={query.refetch}
        footer={canBook && <DoctorBookingActions doctor={doctor} />}
      >
        <QueryView query={query}>
          {() => <DoctorDetails doctor={doctor} criteria={criteria} />}
        </QueryView>
      </Screen>
    </DoctorActionsProvider>
  );
}
