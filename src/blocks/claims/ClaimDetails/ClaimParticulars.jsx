import { useTranslation } from "react-i18next";

import { DetailRow } from "#components";
import { formatServiceUserLabel, formatLongDate, joinDetails } from "#utils";

/** The references of a claim, its assessment and its payment. */
export function ClaimParticulars({ claim }) {
  const { t } = useTranslation("claims");
  const values = {
    paidOn: claim.paidOn && formatLongDate(claim.paidOn),
    paymentReference: claim.paymentReference,
    reference: claim.reference,
    assessment: joinDetails(claim.assessmentReference, claim.district),
    serviceUser: formatServiceUserLabel(claim),
    gmcNumber: claim.gmcNumber,
  };

  return Object.entries(values)
    .filter(([, value]) => value)
    .map(([name, value]) => (
      <DetailRow key={name} label={t(`fields.${name}`)} value={value} />
    ));
}
