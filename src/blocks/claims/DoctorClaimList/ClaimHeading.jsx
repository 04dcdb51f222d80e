import { AppText, Column } from "#components";
import { formatServiceUserLabel, formatClaimTitle } from "#utils";

/** Identifies the assessment of a claim, or one that can be claimed for. */
export function ClaimHeading({ item }) {
  return (
    <Column gap="none" isFlexible>
      <AppText variant="subheading">{formatClaimTitle(item)}</AppText>
      <AppText variant="secondary" color="textMuted" numberOfLines={2}>
        {formatServiceUserLabel(item)}
      </AppText>
    </Column>
  );
}
