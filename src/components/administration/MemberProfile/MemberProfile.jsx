import MailWarning from "lucide-react-native/icons/mail-warning";
import { useTranslation } from "react-i18next";

import { formatLongDate, formatPhone } from "#utils";

import { DetailRow } from "../../cards/DetailRow";
import { Banner } from "../../feedback/Banner";
import { Column } from "../../layout/Column";
import { Divider } from "../../layout/Divider";
import { MemberIdentity } from "../MemberIdentity";
import { PendingChangeBanner } from "./PendingChangeBanner";
import { VerificationRecord } from "./VerificationRecord";

/** All that an admin knows of a member. */
export function MemberProfile({ member }) {
  const { t } = useTranslation("administration", { keyPrefix: "member" });
  const valueByField = {
    email: member.email,
    phones: member.phones.map(formatPhone).join("\n"),
    gmcNumber: member.gmcNumber,
    s12ExpiryDate: member.s12ExpiryDate && formatLongDate(member.s12ExpiryDate),
    secondFactor: t(member.isSecondFactorEnabled ? "enabled" : "disabled"),
    verifyingOrgName: !member.isManaged && member.verifyingOrgName,
    createdAt: formatLongDate(member.createdAt),
  };

  return (
    <Column>
      <MemberIdentity member={member} headingLevel={2} />
      {member.pendingChange && <PendingChangeBanner member={member} />}
      {Boolean(member.statusReason) && (
        <Banner
          tone="danger"
          title={t("reason")}
          message={member.statusReason}
        />
      )}
      <Divider />
      {Object.entries(valueByField)
        .filter(([, value]) => value)
        .map(([field, value]) => (
          <DetailRow key={field} label={t(`fields.${field}`)} value={value} />
        ))}
      {Boolean(member.email) && !member.isEmailConfirmed && (
        <Banner
          tone="warning"
          icon={MailWarning}
          message={t("unconfirmedEmail")}
        />
      )}
      {member.verifications.map((verification) => (
        <VerificationRecord key={verification.id} verification={verification} />
      ))}
    </Column>
  );
}
