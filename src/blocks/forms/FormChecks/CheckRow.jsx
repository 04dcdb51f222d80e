import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet } from "react-native";

import { AppText, Column, Icon, Row } from "#components";
import { sizes } from "#styles";

const ICON_PROPS = {
  passed: { icon: CircleCheck, color: "success" },
  failed: { icon: CircleAlert, color: "danger" },
  warning: { icon: TriangleAlert, color: "warning" },
  pending: { icon: CircleDashed },
};

export function CheckRow({ check, trailing }) {
  return (
    <Row accessible gap="md" align="flex-start" style={styles.row}>
      <Icon {...ICON_PROPS[check.status]} size={22} />
      <Column gap="none" isFlexible>
        <AppText variant="subheading">{check.title}</AppText>
        <AppText variant="secondary" color="textMuted">
          {check.detail}
        </AppText>
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
});
