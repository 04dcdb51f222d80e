import { Image } from "expo-image";
import Download from "lucide-react-native/icons/download";
import FileText from "lucide-react-native/icons/file-text";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button, EmptyState, ErrorBanner, QueryView, Sheet } from "#components";
import { useDownloadReceiptMutation, useReceiptImageQuery } from "#hooks";
import { radii } from "#styles";
import { isImageReceipt } from "#utils";

/** Shows a photo at full width, and offers a copy of an uploaded receipt. */
export function ReceiptSheet({ claimId, receipt, onClose }) {
  const { t } = useTranslation("claims");
  const imageQuery = useReceiptImageQuery(claimId, receipt);
  const download = useDownloadReceiptMutation(claimId);
  const [aspectRatio, setAspectRatio] = useState(1);
  // A browser cannot draw a HEIC photo until the server has converted it.
  const [isDrawable, setIsDrawable] = useState(isImageReceipt(receipt));
  const isUploaded = !receipt.uri && !receipt.outboxItemId;

  const footer = isUploaded && (
    <>
      <ErrorBanner error={download.error} />
      <Button
        variant="secondary"
        icon={Download}
        label={t("receipts.download")}
        isLoading={download.isPending}
        onPress={() => download.mutate(receipt)}
      />
    </>
  );

  return (
    <Sheet
      title={receipt.fileName}
      maxWidth={640}
      footer={footer}
      onClose={onClose}
    >
      {isDrawable ? (
        <QueryView query={imageQuery} skeletonCount={1}>
          {(uri) => (
            <Image
              source={{ uri }}
              accessibilityLabel={t("receipts.photo", {
                fileName: receipt.fileName,
              })}
              cachePolicy="none"
              onLoad={({ source }) =>
                setAspectRatio(source.width / source.height)
              }
              onError={() => setIsDrawable(false)}
              style={[styles.image, { aspectRatio }]}
            />
          )}
        </QueryView>
      ) : (
        <EmptyState
          icon={FileText}
          title={t("receipts.noPreview")}
          description={t(
            isUploaded ? "receipts.openCopy" : "receipts.openAfterUpload"
          )}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  image: { width: "100%", borderRadius: radii.control },
});
