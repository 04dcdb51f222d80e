import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { radii, spacing, useColors } from "#styles";

import { Badge } from "../../labels/Badge";
import { Column } from "../../layout/Column";
import { Row } from "../../layout/Row";
import { AppText } from "../../texts/AppText";
import { PrintedParagraph } from "./PrintedParagraph";
import { PrintedSignatureLine } from "./PrintedSignatureLine";

/** The wording and answers of a form as they print, reflowed for the screen. */
export function PrintedForm({ printedForm }) {
  const { t } = useTranslation("forms");
  const colors = useColors();
  return (
    <Column
      gap="sm"
      style={[
        styles.page,
        { backgroundColor: colors.paper, borderColor: colors.border },
      ]}
    >
      {printedForm.watermarks.length > 0 && (
        <Row>
          {printedForm.watermarks.map((watermark) => (
            <Badge key={watermark} tone="warning" label={watermark} />
          ))}
        </Row>
      )}
      {printedForm.paragraphs.map((paragraph, index) =>
        paragraph.style === "signature" ? (
          <PrintedSignatureLine key={index} signature={paragraph.signature} />
        ) : (
          <PrintedParagraph key={index} paragraph={paragraph} />
        )
      )}
      <AppText variant="caption" color="onPaperMuted">
        {t("preview.contentHash", { hash: printedForm.contentHash })}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { padding: spacing.lg, borderWidth: 1, borderRadius: radii.control },
});
