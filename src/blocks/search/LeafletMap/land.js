import { merge } from "topojson-client";
import world from "world-atlas/countries-10m.json";

const COUNTRY_NAMES = ["United Kingdom", "Ireland", "Isle of Man", "France"];

/** The land around Great Britain, from Natural Earth, as a GeoJSON geometry. */
export const land = merge(
  world,
  world.objects.countries.geometries.filter(({ properties }) =>
    COUNTRY_NAMES.includes(properties.name)
  )
);
