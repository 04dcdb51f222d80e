import Camera from "lucide-react-native/icons/camera";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Images from "lucide-react-native/icons/images";
import Paperclip from "lucide-react-native/icons/paperclip";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet } from "react-native";

import {
  Banner,
  Button,
  Card,
  ErrorBanner,
  FieldFrame,
  Row,
} from "#components";
import { usePickFilesMutation } from "#hooks";
import { spacing } from "#styles";
import { getErrorMessage } from "#utils";

import { ReceiptRow } from "../ReceiptRow";

const ICON_BY_SOURCE = { camera: Camera, library: Images, files: Paperclip };

/** Adds and removes the receipts of `editor`, a result of useClaimForm. */
export function ClaimReceiptsEditor({ claimId, editor }) {
  const { t } = useTranslation("claims");
  const picker = usePickFilesMutation(editor.addFiles);

  return (
    <Card>
      <FieldFrame label={t("receipts.title")} hint={t("receipts.hint")}>
        {editor.receipts.map((receipt) => (
          <ReceiptRow
            key={receipt.id}
            claimId={claimId}
            receipt={receipt}
            onRemove={() => editor.removeReceipt(receipt.id)}
          />
        ))}
        {editor.refusals.map(({ file, error }) => (
          <Banner
            key={file.id}
            role="alert"
            tone="danger"
            icon={CircleAlert}
            title={file.fileName}
            message={getErrorMessage(error)}
          />
        ))}
        <ErrorBanner error={picker.error}>
          {picker.error?.code === "camera_permission_denied" && (
            <Button
              isCompact
              variant="secondary"
              label={t("receipts.openSettings")}
              onPress={() => Linking.openSettings()}
            />
          )}
        </ErrorBanner>
        <Row canWrap>
          {Object.entries(ICON_BY_SOURCE).map(([source, icon]) => (
            <Button
              key={source}
              isCompact
              variant="secondary"
              icon={icon}
              label={t(`receipts.sources.${source}`)}
              onPress={() => picker.mutate(source)}
              style={styles.source}
            />
          ))}
        </Row>
      </FieldFrame>
    </Card>
  );
}

const styles = StyleSheet.create({
  source: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
