import Download from "lucide-react-native/icons/download";
import { useTranslation } from "react-i18next";

import { Button, IconButton, showToast } from "#components";
import { useExportClaimsMutation } from "#hooks";
import { useIsWideLayout } from "#styles";
import { getErrorMessage } from "#utils";

/** Exports the claims that match `filterParams` as a CSV file. */
export function ExportClaimsButton({ filterParams }) {
  const { t } = useTranslation("claims");
  const isWideLayout = useIsWideLayout();
  const { mutate, isPending } = useExportClaimsMutation({
    onError: (error) => showToast(getErrorMessage(error), "danger"),
  });
  const buttonProps = {
    icon: Download,
    isLoading: isPending,
    label: t("actions.export"),
    onPress: () => mutate(filterParams),
  };

  return isWideLayout ? (
    <Button isCompact variant="secondary" {...buttonProps} />
  ) : (
    <IconButton {...buttonProps} />
  );
}
