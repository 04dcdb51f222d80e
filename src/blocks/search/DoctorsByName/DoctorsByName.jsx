import SearchX from "lucide-react-native/icons/search-x";
import { useTranslation } from "react-i18next";

import { EmptyState, PagedList } from "#components";
import { useDoctorsByNameQuery } from "#hooks";

import { DoctorResult } from "../DoctorResult";

export function DoctorsByName({ name, criteria }) {
  const { t } = useTranslation("search");
  const query = useDoctorsByNameQuery(name, criteria);

  return (
    <PagedList
      query={query}
      keyExtractor={(doctor) => doctor.doctorId}
      renderItem={(doctor) => <DoctorResult doctor={doctor} />}
      empty={
        <EmptyState
          icon={SearchX}
          title={t("directory.emptyTitle")}
          description={t("directory.emptyDescription")}
        />
      }
    />
  );
}
