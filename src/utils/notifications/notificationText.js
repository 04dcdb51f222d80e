import { i18n } from "#locales";

/**
 * Returns the wording for a notification's `type`, from any namespace. A type
 * that only a newer release knows gets a general title.
 */
export function getNotificationText({ type, params }) {
  const translatePart = (part, defaultValue) =>
    i18n.t(`notifications.${type}.${part}`, {
      ns: i18n.options.ns,
      replace: params,
      count: params.count,
      defaultValue,
    });
  return {
    title: translatePart("title", i18n.t("notifications:unknownTitle")),
    body: translatePart("body", ""),
  };
}
