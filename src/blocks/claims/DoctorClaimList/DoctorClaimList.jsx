import ReceiptPoundSterling from "lucide-react-native/icons/receipt-pound-sterling";
import { useTranslation } from "react-i18next";

import { EmptyState, PagedList, SectionHeader } from "#components";
import {
  useClaimableAssessmentsQuery,
  useDoctorClaims,
  useRefetchClaims,
} from "#hooks";
import { buildClaimRows } from "#utils";

import { ClaimableCard } from "./ClaimableCard";
import { DoctorClaimCard } from "./DoctorClaimCard";
import { DoctorTotals } from "./DoctorTotals";

/** A doctor's totals, unclaimed assessments and claims, grouped by status. */
export function DoctorClaimList({ selectedId, onOpenClaim, onStartClaim }) {
  const { t } = useTranslation("claims");
  const { query, claims } = useDoctorClaims();
  const assessments = useClaimableAssessmentsQuery().data ?? [];
  const refetch = useRefetchClaims();

  function renderRow({ type, id, item }) {
    if (type === "heading") return <SectionHeader title={t(`groups.${id}`)} />;
    return type === "assessment" ? (
      <ClaimableCard assessment={item} onStart={() => onStartClaim(id)} />
    ) : (
      <DoctorClaimCard
        claim={item}
        isSelected={id === selectedId}
        onPress={() => onOpenClaim(item)}
      />
    );
  }

  return (
    <PagedList
      query={{ ...query, refetch }}
      items={buildClaimRows(claims, assessments)}
      getItemType={({ type }) => type}
      renderItem={renderRow}
      header={claims.length > 0 && <DoctorTotals />}
      empty={
        <EmptyState
          icon={ReceiptPoundSterling}
          title={t("empty.title")}
          description={t("empty.doctor")}
        />
      }
    />
  );
}
