import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "#styles";
import { useUnloadWarning } from "#utils";

import { Button } from "../../buttons/Button";
import { IconButton } from "../../buttons/IconButton";
import { RowDividerContext } from "../../cards/ListCard/RowDividerContext";
import { Column } from "../../layout/Column";
import { Row } from "../../layout/Row";
import { AppText } from "../../texts/AppText";
import { SheetSurface } from "./SheetSurface";

/**
 * A bottom sheet, or a dialog in the wide layout. `children` scroll, and
 * `footer` stays above the keyboard.
 *
 * @param {object} props
 * @param {boolean} [props.hasUnsavedChanges] Asks before the user dismisses it.
 * @param {number} [props.maxWidth]
 */
export function Sheet({ isOpen = true, ...sheetProps }) {
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}

function OpenSheet({
  title,
  description,
  footer,
  hasUnsavedChanges,
  maxWidth = 520,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  useUnloadWarning(hasUnsavedChanges);
  const requestClose = () =>
    hasUnsavedChanges ? setIsConfirmingDiscard(true) : onClose();

  const discardPrompt = (
    <>
      <AppText variant="subheading" role="alert">
        {t("discardPrompt.title")}
      </AppText>
      <Row>
        <Button
          isFlexible
          variant="secondary"
          label={t("discardPrompt.cancel")}
          onPress={() => setIsConfirmingDiscard(false)}
        />
        <Button
          isFlexible
          variant="danger"
          label={t("discardPrompt.confirm")}
          onPress={() => onClose()}
        />
      </Row>
    </>
  );
  const footerContent = isConfirmingDiscard ? discardPrompt : footer;

  return (
    <SheetSurface
      label={title}
      maxWidth={maxWidth}
      onRequestClose={requestClose}
    >
      <Row style={styles.header}>
        <AppText variant="heading" headingLevel={2} style={styles.title}>
          {title}
        </AppText>
        <IconButton
          isPlain
          icon={X}
          color="textMuted"
          label={t("actions.close")}
          onPress={requestClose}
        />
      </Row>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={styles.body}
        contentContainerStyle={styles.content}
      >
        {Boolean(description) && (
          <AppText variant="secondary" color="textMuted">
            {description}
          </AppText>
        )}
        <RowDividerContext value={false}>{children}</RowDividerContext>
      </ScrollView>
      {Boolean(footerContent) && (
        <Column gap="sm" style={styles.footer}>
          {footerContent}
        </Column>
      )}
    </SheetSurface>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: 20, paddingRight: spacing.sm },
  title: { flex: 1, minWidth: 0 },
  body: { flexGrow: 0, outlineOffset: -4 },
  content: {
    gap: spacing.lg,
    paddingHorizontal: 20,
    paddingVertical: spacing.xs,
  },
  footer: { paddingHorizontal: 20, paddingTop: spacing.lg },
});
