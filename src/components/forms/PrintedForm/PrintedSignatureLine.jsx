import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useColors } from "#styles";
import { joinDetails } from "#utils";

import { Column } from "../../layout/Column";
import { AppText } from "../../texts/AppText";
import { SignatureDrawing } from "../SignatureDrawing";

export function PrintedSignatureLine({ signature }) {
  const { t } = useTranslation("forms");
  const colors = useColors();
  const image = signature?.image;
  return (
    <Column gap="xs">
      <View style={[styles.line, { borderColor: colors.onPaperMuted }]}>
        {Boolean(image?.pathData) && (
          <View aria-hidden style={styles.drawing}>
            <SignatureDrawing
              viewBox={image.viewBox}
              pathData={image.pathData}
            />
          </View>
        )}
        {Boolean(image?.typedName) && (
          <AppText variant="heading" color="onPaper">
            {image.typedName}
          </AppText>
        )}
      </View>
      <AppText variant="caption" color="onPaperMuted">
        {signature
          ? joinDetails(signature.dateText, signature.caption)
          : t("preview.signatureLine")}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 48, justifyContent: "flex-end", borderBottomWidth: 1 },
  drawing: { width: 160, height: 80 },
});
