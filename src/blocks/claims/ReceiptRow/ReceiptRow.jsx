import { Image } from "expo-image";
import Eye from "lucide-react-native/icons/eye";
import FileText from "lucide-react-native/icons/file-text";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  AppText,
  Column,
  Icon,
  IconButton,
  Row,
  SyncBadge,
  Touchable,
} from "#components";
import { useDisclosure, useReceiptImageQuery } from "#hooks";
import { ReceiptSheet } from "#sheets";
import { radii, spacing, useColors } from "#styles";

/** A receipt with its thumbnail. Pressing it opens the preview. */
export function ReceiptRow({ claimId, receipt, onRemove }) {
  const { t } = useTranslation("claims");
  const colors = useColors();
  const preview = useDisclosure();
  const { data: uri } = useReceiptImageQuery(claimId, receipt);
  const { fileName } = receipt;

  return (
    <Row gap="none" style={[styles.row, { borderColor: colors.border }]}>
      <Touchable
        aria-label={t("receipts.view", { fileName })}
        onPress={preview.open}
        style={styles.button}
      >
        <View
          aria-hidden
          style={[styles.thumbnail, { backgroundColor: colors.surfaceMuted }]}
        >
          <Icon icon={FileText} />
          {uri && (
            <Image
              source={{ uri }}
              accessibilityLabel={t("receipts.photo", { fileName })}
              cachePolicy="none"
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <Column gap="none" isFlexible>
          <AppText numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </AppText>
          <SyncBadge status={receipt.syncStatus} />
        </Column>
        {!onRemove && <Icon icon={Eye} />}
      </Touchable>
      {onRemove && (
        <IconButton
          isPlain
          icon={Trash2}
          color="textMuted"
          label={t("receipts.remove", { fileName })}
          onPress={onRemove}
        />
      )}
      {preview.isOpen && (
        <ReceiptSheet
          claimId={claimId}
          receipt={receipt}
          onClose={preview.close}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { borderWidth: 1, borderRadius: radii.control },
  button: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radii.control,
  },
  thumbnail: {
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.badge,
  },
});
