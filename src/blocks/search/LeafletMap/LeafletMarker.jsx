import * as Leaflet from "leaflet";
import { useEffect, useState } from "react";
import { createPortal } from "react-dom";

const CENTRED_STYLE = {
  width: "max-content",
  transform: "translate(-50%, -50%)",
};

/** Centres `children` on `point`, in the Leaflet pane named `pane`. */
export function LeafletMarker({ map, point, pane = "markerPane", children }) {
  const [element] = useState(() => document.createElement("div"));
  const { lat, lng } = point;

  useEffect(() => {
    const marker = Leaflet.marker([lat, lng], {
      icon: Leaflet.divIcon({ html: element, className: "", iconSize: [0, 0] }),
      interactive: false,
      keyboard: false,
      pane,
    }).addTo(map);
    return () => marker.remove();
  }, [map, element, lat, lng, pane]);

  return createPortal(<div style={CENTRED_STYLE}>{children}</div>, element);
}
