import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { useTranslation } from "react-i18next";

import { Badge } from "../../labels/Badge";

const APPEARANCE_BY_STATUS = {
  pending: { icon: CloudUpload, tone: "warning" },
  failed: { icon: CircleAlert, tone: "danger" },
};

/** Marks a record with queued writes. Renders nothing without a `status`. */
export function SyncBadge({ status }) {
  const { t } = useTranslation("shell");
  if (!status) return null;
  return (
    <Badge
      label={t(`syncStatus.${status}`)}
      {...APPEARANCE_BY_STATUS[status]}
    />
  );
}
