import { i18n } from "#locales";

function translateErrorCode(code, fallbackCode, params) {
  return i18n.t([`errors.${code}`, `errors.${fallbackCode}`], {
    ns: i18n.options.ns,
    replace: params,
  });
}

/** Returns the wording for an ApiError's code, from any namespace. */
export function getErrorMessage(error) {
  return translateErrorCode(error.code, "unknown", error.params);
}

export function getFieldErrorMessage(fieldError, params) {
  return translateErrorCode(fieldError.code, "invalid", params);
}
