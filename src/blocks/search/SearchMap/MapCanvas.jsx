import { useTheme } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import MapView, { Circle, Marker } from "react-native-maps";

import { DoctorPin, OriginPin } from "#components";
import { METRES_PER_MILE, getCircleDeltas } from "#utils";

// The circle's diameter with a margin, in radii.
const REGION_SPAN = 2.3;
const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };
const FILL_ALPHA_HEX = "14";

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

/**
 * The platform's map, with the radius, the origin and `markers`.
 *
 * @param {object} props
 * @param {(pixelsPerLngDegree: number) => void} props.onScaleChange
 */
export function MapCanvas({
  origin,
  radiusMiles,
  markers,
  onScaleChange,
  onMarkerPress,
}) {
  const { t } = useTranslation("search");
  const { colors, dark: isDark } = useTheme();
  const { latDelta, lngDelta } = getCircleDeltas(origin, radiusMiles);
  const initialRegion = {
    ...toCoordinate(origin),
    latitudeDelta: latDelta * REGION_SPAN,
    longitudeDelta: lngDelta * REGION_SPAN,
  };
  const [lngSpan, setLngSpan] = useState(initialRegion.longitudeDelta);
  const [width, setWidth] = useState(0);

  useEffect(() => {
    onScaleChange(width / lngSpan);
  }, [onScaleChange, width, lngSpan]);

  return (
    <MapView
      testID="search-map"
      style={styles.map}
      initialRegion={initialRegion}
      userInterfaceStyle={isDark ? "dark" : "light"}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onRegionChangeComplete={(region) => setLngSpan(region.longitudeDelta)}
    >
      <Circle
        center={toCoordinate(origin)}
        radius={radiusMiles * METRES_PER_MILE}
        strokeWidth={2}
        strokeColor={colors.primary}
        fillColor={colors.primary + FILL_ALPHA_HEX}
      />
      <Marker
        coordinate={toCoordinate(origin)}
        anchor={CENTRE_ANCHOR}
        title={t("map.origin", { postcode: origin.postcode })}
      >
        <OriginPin />
      </Marker>
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          coordinate={toCoordinate(marker)}
          anchor={CENTRE_ANCHOR}
          zIndex={1}
          accessibilityLabel={marker.label}
          onPress={() => onMarkerPress(marker)}
        >
          <DoctorPin marker={marker} />
        </Marker>
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
