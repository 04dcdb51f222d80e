// Zero-width and directional marks, which pasted text often carries.
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/g;
const POSTCODE_PATTERN = /^([A-Z]{1,2}\d[A-Z\d]?)(\d[A-Z]{2})$/;

export function removeSpacing(text) {
  return text.replace(INVISIBLE_CHARACTERS, "").replace(/\s/g, "");
}

/** Returns a typed postcode as "SE5 8AZ", or null if it is malformed. */
export function parsePostcode(text) {
  const match = POSTCODE_PATTERN.exec(removeSpacing(text).toUpperCase());
  return match && `${match[1]} ${match[2]}`;
}

/** Joins the non-empty `parts` as "JM · LAM-20417". */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(" · ");
}
