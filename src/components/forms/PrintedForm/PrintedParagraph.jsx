import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, Text, View } from "react-native";

import { spacing, useColors } from "#styles";

import { Column } from "../../layout/Column";
import { AppText } from "../../texts/AppText";

const TEXT_PROPS_BY_STYLE = {
  reference: { variant: "label" },
  heading: { variant: "subheading", headingLevel: 3 },
  statement: { variant: "secondary" },
  instruction: { variant: "caption", color: "onPaperMuted" },
  note: { variant: "label" },
  imprint: { variant: "caption", color: "onPaperMuted" },
};

export function PrintedParagraph({ paragraph }) {
  const { t } = useTranslation("forms");
  const colors = useColors();
  const { label, segments, answers } = paragraph;
  // Only the web has a role for deleted text, so a phone speaks a label instead.
  const isWeb = Platform.OS === "web";
  const spokenText = segments
    .map(({ text, isStruckOut }) =>
      isStruckOut ? t("preview.struckOut", { text }) : text
    )
    .join("");

  return (
    <Column gap="xs" style={{ marginLeft: paragraph.indentLevel * spacing.md }}>
      <AppText
        color="onPaper"
        aria-label={isWeb ? undefined : spokenText}
        {...TEXT_PROPS_BY_STYLE[paragraph.style]}
      >
        {label && `${label} `}
        {segments.map(({ text, isStruckOut }, index) => (
          <Text
            key={index}
            role={isStruckOut && isWeb ? "deletion" : undefined}
            style={isStruckOut && styles.struckOut}
          >
            {text}
          </Text>
        ))}
      </AppText>
      {answers.map(({ heading, text }, index) => (
        <View
          key={index}
          style={[styles.answer, { borderColor: colors.onPaperMuted }]}
        >
          {Boolean(heading) && (
            <AppText variant="caption" color="onPaperMuted">
              {heading}
            </AppText>
          )}
          <AppText weight="medium" color="onPaper">
            {text}
          </AppText>
        </View>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  struckOut: { textDecorationLine: "line-through" },
  answer: {
    minHeight: spacing.lg,
    paddingLeft: spacing.md,
    borderLeftWidth: 2,
  },
});
