/** Mirrors the server's pricing, so that a claim has a total offline. */
import { toDateString } from "../time";

const MAX_MILES = 500;
const MILES_PATTERN = /^(\d*(?:[.,]\d?0?)?)\s*(?:mi|miles?)?$/i;

/** Returns typed miles, such as "12.5" or "12,5 miles", as a number, or null. */
export function parseMiles(text) {
  const digits = MILES_PATTERN.exec(text.trim())?.[1];
  const miles = digits ? Number(digits.replace(",", ".")) : NaN;
  return miles <= MAX_MILES ? miles : null;
}

export function calculateMileagePence(miles, mileageRatePence) {
  return Math.floor((Math.round(miles * 10) * mileageRatePence + 5) / 10);
}

/** Selects from `schedules`, latest first. The earliest covers earlier dates. */
export function findEffectiveRates(schedules = [], instant) {
  const date = toDateString(instant);
  return (
    schedules.find(({ effectiveFrom }) => effectiveFrom <= date) ??
    schedules.at(-1)
  );
}

export function calculateClaimAmounts(
  rates,
  { feeType, miles, expensesPence }
) {
  const feePence = rates?.feeRates[feeType] ?? 0;
  const mileageRatePence = rates?.mileageRatePence ?? 0;
  const mileagePence = calculateMileagePence(miles, mileageRatePence);
  const totalPence = feePence + mileagePence + expensesPence;
  return { feePence, mileageRatePence, mileagePence, totalPence };
}

export function sumClaimTotals(claims) {
  return claims.reduce((sum, { totalPence }) => sum + totalPence, 0);
}
