import { useTranslation } from "react-i18next";

import { Banner } from "#components";
import { formatPence } from "#utils";

/** The reason for a rejection, and the explanation of each flag. */
export function ClaimNotices({ claim }) {
  const { t } = useTranslation("claims");
  const evidence = {
    context: claim.returnTripMiles === null ? "withoutOrigin" : undefined,
    miles: claim.miles,
    returnTrip: t("amounts.miles", { count: claim.returnTripMiles ?? 0 }),
    expenses: formatPence(claim.expensesPence),
    reference: claim.duplicateReference,
  };

  return (
    <>
      {claim.status === "rejected" && (
        <Banner
          tone="danger"
          title={t("detail.rejectionReason")}
          message={claim.rejectionReason}
        />
      )}
      {claim.flags?.map((flag) => (
        <Banner
          key={flag}
          tone="warning"
          message={t(`flags.${flag}.explanation`, evidence)}
        />
      ))}
    </>
  );
}
