import { useTranslation } from "react-i18next";

import { Button, Row } from "#components";
import { useDisclosure } from "#hooks";
import { MemberReasonSheet, VerifyMemberSheet } from "#sheets";

/** Verifies or rejects a new member, or their changed details. */
export function MemberReviewButtons({ member }) {
  const { t } = useTranslation("administration");
  const rejectSheet = useDisclosure();
  const verifySheet = useDisclosure();
  return (
    <Row>
      <Button
        isFlexible
        variant="dangerOutline"
        label={t("reject.action")}
        onPress={rejectSheet.open}
      />
      <Button
        isFlexible
        label={t("verify.action")}
        onPress={verifySheet.open}
      />
      {rejectSheet.isOpen && (
        <MemberReasonSheet
          action="reject"
          member={member}
          onClose={rejectSheet.close}
        />
      )}
      {verifySheet.isOpen && (
        <VerifyMemberSheet member={member} onClose={verifySheet.close} />
      )}
    </Row>
  );
}
