import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Checkbox } from "#components";
import { formatDoctorName } from "#utils";

export function ClaimCheckbox({ claim, selection }) {
  const { t } = useTranslation("claims");
  return (
    <View style={styles.target}>
      <Checkbox
        isLabelHidden
        label={t("inbox.selectClaim", {
          reference: claim.reference,
          name: formatDoctorName(claim.doctorName),
        })}
        value={selection.isSelected(claim)}
        onChange={() => selection.toggleClaim(claim)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target extends beyond the icon's column.
  target: { marginHorizontal: -10 },
});
