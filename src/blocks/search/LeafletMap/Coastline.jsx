import * as Leaflet from "leaflet";
import { useEffect } from "react";

import { useModuleQuery } from "#hooks";
import { useColors } from "#styles";

const WORLD_BOUNDS = [
  [-90, -180],
  [90, 180],
];

/** Draws the sea and the land. Its data is a chunk that loads after the map. */
export function Coastline({ map }) {
  const colors = useColors();
  const land = useModuleQuery("land", () => import("./land")).data?.land;

  useEffect(() => {
    if (!land) return;
    const options = { interactive: false, pane: "tilePane", fillOpacity: 1 };
    const layers = [
      Leaflet.rectangle(WORLD_BOUNDS, {
        ...options,
        color: colors.accentMuted,
      }),
      Leaflet.geoJSON(land, {
        ...options,
        color: colors.inputBorder,
        fillColor: colors.surface,
        weight: 1,
      }),
    ];
    layers.forEach((layer) => layer.addTo(map));
    return () => layers.forEach((layer) => layer.remove());
  }, [map, land, colors]);

  return null;
}
