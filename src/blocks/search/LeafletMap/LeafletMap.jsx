import "leaflet/dist/leaflet.css";

import * as Leaflet from "leaflet";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  AppText,
  Column,
  DoctorPin,
  IconButton,
  OriginPin,
  Touchable,
} from "#components";
import { radii, spacing, useColors } from "#styles";
import { METRES_PER_MILE } from "#utils";

import { Coastline } from "./Coastline";
import { DistanceRing, listDistanceRings } from "./DistanceRing";
import { LeafletMarker } from "./LeafletMarker";
import { SettlementLabels } from "./SettlementLabels";

const MAP_OPTIONS = {
  attributionControl: false,
  zoomControl: false,
  // A zoom animation that outlives the map throws.
  zoomAnimation: false,
  // The ResizeObserver replaces this.
  trackResize: false,
  zoomSnap: 0.25,
  minZoom: 6,
  maxZoom: 15,
  maxBounds: [
    [47, -14],
    [63, 7],
  ],
};

function getViewport(map) {
  // The inset keeps labels from being cut off at the edges.
  const bounds = map.getBounds().pad(-0.11);
  return {
    map,
    pixelsPerLngDegree: map.getPixelWorldBounds().getSize().x / 360,
    bounds: {
      south: bounds.getSouth(),
      west: bounds.getWest(),
      north: bounds.getNorth(),
      east: bounds.getEast(),
    },
  };
}

/** The website's MapCanvas. It draws packaged data and requests no tiles. */
export function LeafletMap({
  origin,
  radiusMiles,
  markers,
  onScaleChange,
  onMarkerPress,
}) {
  const { t } = useTranslation("search");
  const colors = useColors();
  const containerRef = useRef(null);
  const [viewport, setViewport] = useState(null);
  const { lat, lng } = origin;

  useEffect(() => {
    const map = Leaflet.map(containerRef.current, MAP_OPTIONS);
    const circleBounds = Leaflet.latLng(lat, lng).toBounds(
      2 * radiusMiles * METRES_PER_MILE
    );
    map.on("moveend", () => {
      const nextViewport = getViewport(map);
      setViewport(nextViewport);
      onScaleChange(nextViewport.pixelsPerLngDegree);
    });
    const observer = new ResizeObserver(([{ contentRect }]) => {
      // A covered screen has no size.
      if (contentRect.height === 0) return;
      map.invalidateSize();
      map.fitBounds(circleBounds.pad(0.05), { animate: false });
    });
    observer.observe(containerRef.current);
    return () => {
      observer.disconnect();
      map.remove();
    };
  }, [lat, lng, radiusMiles, onScaleChange]);

  const map = viewport?.map;
  const rings = listDistanceRings(origin, radiusMiles);

  return (
    <>
      <div
        ref={containerRef}
        style={{ flex: 1, zIndex: 0, background: colors.surface }}
      />
      {map && (
        <>
          <Coastline map={map} />
          {rings.map((ring) => (
            <DistanceRing
              key={ring.miles}
              map={map}
              origin={origin}
              ring={ring}
            />
          ))}
          <SettlementLabels
            viewport={viewport}
            pins={[origin, ...rings, ...markers]}
          />
          <LeafletMarker map={map} point={origin} pane="shadowPane">
            <OriginPin />
          </LeafletMarker>
          {markers.map((marker) => (
            <LeafletMarker key={marker.id} map={map} point={marker}>
              <Touchable
                aria-label={marker.label}
                aria-expanded={marker.isOpen}
                style={styles.marker}
                onPress={() => onMarkerPress(marker)}
              >
                <DoctorPin marker={marker} />
              </Touchable>
            </LeafletMarker>
          ))}
          <Column gap="xs" style={styles.zoomButtons}>
            <IconButton
              icon={Plus}
              label={t("map.zoomIn")}
              onPress={() => map.zoomIn()}
            />
            <IconButton
              icon={Minus}
              label={t("map.zoomOut")}
              onPress={() => map.zoomOut()}
            />
          </Column>
        </>
      )}
      <AppText
        variant="caption"
        color="textMuted"
        style={[styles.attribution, { backgroundColor: colors.surface }]}
      >
        {t("map.attribution")}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  marker: { pointerEvents: "auto", borderRadius: radii.round },
  zoomButtons: { position: "absolute", top: spacing.sm, right: spacing.sm },
  attribution: {
    position: "absolute",
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderTopLeftRadius: radii.badge,
  },
});
