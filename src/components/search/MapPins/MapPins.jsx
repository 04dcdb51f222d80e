import Check from "lucide-react-native/icons/check";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import { StyleSheet, View } from "react-native";

import { radii, sizes, useColors } from "#styles";

import { Icon } from "../../icons/Icon";
import { AppText } from "../../texts/AppText";

export const DOCTOR_PIN_SIZE = 32;

/** One doctor, or the number of doctors that share a marker. */
export function DoctorPin({ marker }) {
  const colors = useColors();
  const { doctors, isOpen, isSelected } = marker;
  const isBooked = doctors.every((doctor) => doctor.isBooked);

  return (
    <View style={styles.target}>
      <View
        style={[
          styles.doctor,
          {
            backgroundColor: isBooked ? colors.warning : colors.primary,
            borderColor: isOpen ? colors.text : colors.surface,
          },
        ]}
      >
        {doctors.length > 1 && !isSelected ? (
          <AppText variant="badge" color="onPrimary" allowFontScaling={false}>
            {doctors.length}
          </AppText>
        ) : (
          <Icon
            icon={isSelected ? Check : Stethoscope}
            color="onPrimary"
            size={16}
          />
        )}
      </View>
    </View>
  );
}

/** The assessment's point. */
export function OriginPin() {
  const colors = useColors();

  return (
    <View style={styles.target}>
      <View style={[styles.halo, { backgroundColor: colors.accent }]} />
      <View
        style={[
          styles.origin,
          { backgroundColor: colors.accent, borderColor: colors.surface },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  doctor: {
    width: DOCTOR_PIN_SIZE,
    height: DOCTOR_PIN_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: radii.round,
  },
  halo: {
    position: "absolute",
    inset: 0,
    borderRadius: radii.round,
    opacity: 0.25,
  },
  origin: { width: 20, height: 20, borderWidth: 3, borderRadius: radii.round },
});
