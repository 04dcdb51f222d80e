import { AppText, Column } from "#components";
import { formatClaimSubtitle, formatClaimTitle } from "#utils";

/** Identifies the assessment of a claim, or one that can be claimed for. */
export function ClaimHeading({ item }) {
  return (
    <Column gap="none" isFlexible>
      <AppText variant="subheading">{formatClaimTitle(item)}</AppText>
      <AppText variant="secondary" color="textMuted" numberOfLines={2}>
        {formatClaimSubtitle(item)}
      </AppText>
    </Column>
  );
}
