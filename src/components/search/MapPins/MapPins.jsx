import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";

import { radii, sizes, useColors } from "#styles";
import { getNameInitials } from "#utils";

import { Icon } from "../../icons/Icon";
import { AppText } from "../../texts/AppText";

/** The initials of a marker's doctor, or the number of its doctors. */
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
        {isSelected ? (
          <Icon icon={Check} color="onPrimary" size={18} />
        ) : (
          <AppText variant="badge" color="onPrimary" allowFontScaling={false}>
            {doctors.length > 1
              ? doctors.length
              : getNameInitials(doctors[0].name)}
          </AppText>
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
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 3,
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
