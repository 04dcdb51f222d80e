import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii, useColors } from "#styles";

import { Card } from "../../cards/Card";
import { Column } from "../../layout/Column";
import { Row } from "../../layout/Row";

/** The outline of `count` cards that are loading. */
export function Skeleton({ count = 3 }) {
  const { t } = useTranslation();
  const fill = { backgroundColor: useColors().surfaceMuted };
  return (
    <Column accessible role="progressbar" aria-label={t("states.loading")}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={{ opacity: 1 - index / (count + 1) }}>
          <Row gap="md">
            <View style={[styles.circle, fill]} />
            <Column gap="sm" isFlexible>
              <View style={[styles.title, fill]} />
              <View style={[styles.subtitle, fill]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  circle: { width: 44, height: 44, borderRadius: radii.round },
  title: { width: "65%", height: 14, borderRadius: radii.badge },
  subtitle: { width: "40%", height: 12, borderRadius: radii.badge },
});
