import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { sizes } from "#styles";

import { IconButton } from "../../buttons/IconButton";
import { Column } from "../../layout/Column";
import { Row } from "../../layout/Row";
import { AppText } from "../../texts/AppText";

/** Returns the largest type in which a tab's title fits beside three buttons. */
function getTitleVariant(windowWidth) {
  if (windowWidth >= 384) return "title";
  return windowWidth >= 360 ? "compactTitle" : "heading";
}

export function ScreenHeader({ title, subtitle, onBack, children }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  return (
    <Row gap={onBack ? "md" : "xs"} style={styles.header}>
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          label={t("actions.back")}
          onPress={() => onBack()}
        />
      )}
      <Column gap="none" isFlexible>
        <AppText
          variant={onBack ? "heading" : getTitleVariant(width)}
          headingLevel={1}
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText
            variant="secondary"
            color="textMuted"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {subtitle}
          </AppText>
        )}
      </Column>
      <Row>{children}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.control },
});
