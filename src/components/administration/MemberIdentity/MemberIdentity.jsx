import { useTranslation } from "react-i18next";

import { formatUserName, joinDetails } from "#utils";

import { Avatar } from "../../icons/Avatar";
import { Column } from "../../layout/Column";
import { Row } from "../../layout/Row";
import { AppText } from "../../texts/AppText";
import { MemberBadges } from "../MemberBadges";

export function MemberIdentity({ member, detail, headingLevel }) {
  const { t } = useTranslation();
  return (
    <Row gap="md" align="flex-start">
      <Avatar name={member.name} />
      <Column gap="sm" isFlexible>
        <Column gap="none">
          <AppText variant="subheading" headingLevel={headingLevel}>
            {formatUserName(member)}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {joinDetails(t(`roles.${member.role}`), detail)}
          </AppText>
        </Column>
        <MemberBadges member={member} />
      </Column>
    </Row>
  );
}
