import { i18n } from "#locales";

import { formatUserName } from "../people";

export const AUDIT_ENTITIES_BY_CATEGORY = {
  accounts: ["user", "membership", "invitation"],
  assessments: ["assessment", "booking"],
  claims: ["claim"],
  forms: ["form"],
  searches: ["search"],
  diary: ["slot", "leave", "location"],
  messages: ["message"],
  organisation: ["organisation", "auditTrail"],
};

/** Returns the wording of an entry. Each feature's namespace words its actions. */
export function describeAuditEntry(entry) {
  const { actorName, actorRole, subjectName, subjectRole } = entry;
  const category = Object.keys(AUDIT_ENTITIES_BY_CATEGORY).find((name) =>
    AUDIT_ENTITIES_BY_CATEGORY[name].includes(entry.entity)
  );
  return {
    category: category ?? "organisation",
    action: i18n.t([`audit.${entry.action}`, "auditTrail.unknownAction"], {
      ns: i18n.options.ns,
      replace: entry.details,
    }),
    actor: actorName
      ? formatUserName({ name: actorName, role: actorRole })
      : i18n.t("appName"),
    subject: subjectName
      ? formatUserName({ name: subjectName, role: subjectRole })
      : entry.reference,
  };
}
