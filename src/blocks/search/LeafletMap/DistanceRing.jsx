import * as Leaflet from "leaflet";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "#components";
import { useColors } from "#styles";
import { METRES_PER_MILE, getCircleDeltas } from "#utils";

import { LeafletMarker } from "./LeafletMarker";

/** Lists the rings at the radius and at half of it, with each label's point. */
export function listDistanceRings(origin, radiusMiles) {
  return [radiusMiles, radiusMiles / 2].map((miles) => ({
    miles,
    isOutermost: miles === radiusMiles,
    lat: origin.lat + getCircleDeltas(origin, miles).latDelta,
    lng: origin.lng,
  }));
}

export function DistanceRing({ map, origin: { lat, lng }, ring }) {
  const { t } = useTranslation("search");
  const colors = useColors();
  const { miles, isOutermost } = ring;

  useEffect(() => {
    const circle = Leaflet.circle([lat, lng], {
      radius: miles * METRES_PER_MILE,
      interactive: false,
      color: colors.primary,
      weight: isOutermost ? 2 : 1,
      dashArray: isOutermost ? null : "4 6",
      fillOpacity: 0.04,
    }).addTo(map);
    return () => circle.remove();
  }, [map, lat, lng, miles, isOutermost, colors]);

  return (
    <LeafletMarker map={map} point={ring} pane="shadowPane">
      <Badge tone="primary" label={t("miles", { count: miles })} />
    </LeafletMarker>
  );
}
