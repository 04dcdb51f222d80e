import { QueryView } from "#components";
import { useModuleQuery } from "#hooks";

/** Loads Leaflet when a map is first shown. */
export function MapCanvas(props) {
  const query = useModuleQuery("leafletMap", () => import("../LeafletMap"));

  return (
    <QueryView query={query} skeletonCount={0}>
      {({ LeafletMap }) => <LeafletMap {...props} />}
    </QueryView>
  );
}
