import {
  AppText,
  Banner,
  Card,
  ClaimStatusBadge,
  Column,
  Row,
  SyncBadge,
} from "#components";
import { formatPence } from "#utils";

import { ClaimHeading } from "./ClaimHeading";

export function DoctorClaimCard({ claim, isSelected, onPress }) {
  return (
    <Card outline={isSelected ? "primary" : undefined} onPress={onPress}>
      <Row>
        <ClaimHeading item={claim} />
        <Column gap="none" align="flex-end">
          <AppText variant="subheading" isTabular>
            {formatPence(claim.totalPence)}
          </AppText>
          {claim.syncStatus ? (
            <SyncBadge status={claim.syncStatus} />
          ) : (
            <ClaimStatusBadge status={claim.status} />
          )}
        </Column>
      </Row>
      {claim.status === "rejected" && (
        <Banner tone="danger" message={claim.rejectionReason} />
      )}
    </Card>
  );
}
