import { formatPhone } from "../people";

const MAX_PHONE_COUNT = 3;
const FORM_FIELD_NAMES = [
  "name",
  "phones",
  "workAddress",
  "actingAuthority",
  "approvingAuthority",
  "gmcNumber",
  "s12ExpiryDate",
  "expertise",
  "languages",
  "gender",
  "basePostcode",
];

export const isProfileFormField = (name) => FORM_FIELD_NAMES.includes(name);

/**
 * Returns the latest value that the user entered for each field: queued, else
 * awaiting an admin, else confirmed.
 *
 * @param {object[]} queuedChanges The bodies of unsynced edits, oldest first.
 */
export function getProfileFormValues(profile, queuedChanges) {
  const queuedValues = Object.assign({}, ...queuedChanges);
  const values = Object.fromEntries(
    FORM_FIELD_NAMES.map((name) => [
      name,
      queuedValues[name] ??
        profile.pendingChange?.[name] ??
        profile[name] ??
        "",
    ])
  );
  const phones = Array.from({ length: MAX_PHONE_COUNT }, (_, index) =>
    formatPhone(values.phones[index] ?? "")
  );
  return { ...values, phones };
}

/** Returns the request body that saves `fieldNames` of validated `values`. */
export function getProfileChanges(values, fieldNames) {
  const body = { ...values, phones: values.phones.filter(Boolean) };
  return Object.fromEntries(fieldNames.map((name) => [name, body[name]]));
}
