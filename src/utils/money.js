const poundFormat = new Intl.NumberFormat("en-GB", {
  style: "currency",
  currency: "GBP",
});

// A comma must separate thousands, because "4,50" is ambiguous.
const POUNDS_PATTERN = /^£?\s*(\d*|\d{1,3}(?:,\d{3})+)(?:\.(\d{0,2}))?$/;

/** "£1,200.50" */
export function formatPence(pence) {
  return poundFormat.format(pence / 100);
}

/** Returns the pence in typed pounds, such as "£1,200.5", or null. */
export function parsePence(text) {
  const match = POUNDS_PATTERN.exec(text.trim());
  if (!match || !/\d/.test(text)) return null;
  const [, pounds, fraction = ""] = match;
  return Number(pounds.replaceAll(",", "") + fraction.padEnd(2, "0"));
}
