import Flag from "lucide-react-native/icons/flag";
import { useTranslation } from "react-i18next";

import { Badge } from "../../labels";
import { Row } from "../../layout";
import { ClaimStatusBadge } from "../ClaimStatusBadge";

/** The status and flags of a claim in a payer's inbox. */
export function ClaimBadges({ claim }) {
  const { t } = useTranslation("claims");
  return (
    <Row gap="xs" canWrap>
      <ClaimStatusBadge status={claim.status} />
      {claim.flags.map((flag) => (
        <Badge
          key={flag}
          tone="warning"
          icon={Flag}
          label={t(`flags.${flag}.label`)}
        />
      ))}
    </Row>
  );
}
