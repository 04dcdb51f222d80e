import Flag from "lucide-react-native/icons/flag";
import { useTranslation } from "react-i18next";

import { Banner, Button, DetailRow, ErrorBanner, Sheet } from "#components";
import { useApproveClaimsMutation } from "#hooks";
import { formatPence, sumClaimTotals } from "#utils";

import { useBulkOutcome } from "../useBulkOutcome";

/** Confirms the approval of one or more claims. */
export function ApproveClaimsSheet({ claims, onClose }) {
  const { t } = useTranslation("claims");
  const mutation = useApproveClaimsMutation();
  const outcome = useBulkOutcome("approve", claims, onClose);
  const count = claims.length;
  const flaggedCount = claims.filter(({ flags }) => flags.length > 0).length;

  if (outcome.sheetProps) return <Sheet {...outcome.sheetProps} />;

  const footer = (
    <>
      <ErrorBanner error={mutation.error} />
      <Button
        label={t("approve.confirm", { count })}
        isLoading={mutation.isPending}
        onPress={() =>
          mutation.mutate(claims, { onSuccess: outcome.showResults })
        }
      />
    </>
  );

  return (
    <Sheet
      title={t("approve.title", { count })}
      description={t("approve.description", { count })}
      footer={footer}
      onClose={onClose}
    >
      <DetailRow
        isTotal
        label={t("amounts.total")}
        value={formatPence(sumClaimTotals(claims))}
      />
      {flaggedCount > 0 && (
        <Banner
          tone="warning"
          icon={Flag}
          message={t("approve.flagged", { count: flaggedCount })}
        />
      )}
    </Sheet>
  );
}
