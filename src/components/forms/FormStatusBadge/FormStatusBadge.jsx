import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";

import { Badge } from "../../labels/Badge";

const BADGE_PROPS = {
  draft: { tone: "neutral" },
  shared: { tone: "accent" },
  partiallySigned: { tone: "primary" },
  signed: { tone: "success", icon: Check },
  void: { tone: "danger" },
  toSign: { tone: "warning" },
  replaced: { tone: "neutral" },
};

function getDisplayStatus(form) {
  if (form.supersededAt) return "replaced";
  return form.isAwaitingMySignature ? "toSign" : form.status;
}

export function FormStatusBadge({ form }) {
  const { t } = useTranslation("forms");
  const status = getDisplayStatus(form);
  return <Badge label={t(`statuses.${status}`)} {...BADGE_PROPS[status]} />;
}
