import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { DOCTOR_PIN_SIZE, IconButton } from "#components";
import { radii, spacing, useColors } from "#styles";
import { clusterDoctors, formatDoctorName } from "#utils";

import { DoctorResult } from "../DoctorResult";
import { RESULT_LIST_WIDTH } from "../layout";
import { MapCanvas } from "./MapCanvas";

/** The searched area. Pressing a marker shows the cards of its doctors. */
export function SearchMap({ origin, radiusMiles, doctors, selection }) {
  const { t } = useTranslation("search");
  const colors = useColors();
  const [pixelsPerLngDegree, setPixelsPerLngDegree] = useState(null);
  const [openIds, setOpenIds] = useState([]);

  const isOpen = (doctor) => openIds.includes(doctor.doctorId);
  const openDoctors = doctors.filter(isOpen);
  const clusters = pixelsPerLngDegree
    ? clusterDoctors(doctors, DOCTOR_PIN_SIZE, pixelsPerLngDegree)
    : [];
  const markers = clusters.map((cluster) => ({
    ...cluster,
    label: t("map.marker", {
      count: cluster.doctors.length,
      name: formatDoctorName(cluster.doctors[0].name),
      miles: cluster.doctors[0].distanceMiles.toFixed(1),
    }),
    isOpen: cluster.doctors.some(isOpen),
    isSelected: cluster.doctors.some(selection.isSelected),
  }));

  return (
    <View
      role="region"
      aria-label={t("map.label")}
      style={[
        styles.frame,
        { borderColor: colors.border, backgroundColor: colors.surface },
      ]}
    >
      <MapCanvas
        origin={origin}
        radiusMiles={radiusMiles}
        markers={markers}
        onScaleChange={setPixelsPerLngDegree}
        onMarkerPress={(marker) =>
          setOpenIds(marker.doctors.map(({ doctorId }) => doctorId))
        }
      />
      {openDoctors.length > 0 && (
        <View style={styles.overlay}>
          <IconButton
            icon={X}
            label={t("actions.close")}
            style={styles.closeButton}
            onPress={() => setOpenIds([])}
          />
          <ScrollView contentContainerStyle={styles.cards}>
            {openDoctors.map((doctor) => (
              <DoctorResult
                key={doctor.doctorId}
                doctor={doctor}
                selection={selection}
              />
            ))}
          </ScrollView>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: radii.card,
  },
  overlay: {
    position: "absolute",
    left: 0,
    bottom: 0,
    width: "100%",
    maxWidth: RESULT_LIST_WIDTH,
    maxHeight: "75%",
    pointerEvents: "box-none",
  },
  closeButton: { marginLeft: spacing.sm },
  cards: { gap: spacing.sm, padding: spacing.sm },
});
