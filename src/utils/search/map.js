export const METRES_PER_MILE = 1609.344;

const MILES_PER_LAT_DEGREE = 69.09;
const LABEL_SIZE = { width: 88, height: 32 };

const getLngScale = (lat) => Math.cos((lat * Math.PI) / 180);

/** Returns the half-height and half-width, in degrees, of a circle on a map. */
export function getCircleDeltas(centre, radiusMiles) {
  const latDelta = radiusMiles / MILES_PER_LAT_DEGREE;
  return { latDelta, lngDelta: latDelta / getLngScale(centre.lat) };
}

/** Says whether boxes of `boxSize` pixels at two points overlap on a Mercator map. */
function areOverlapping(point, other, boxSize, pixelsPerLngDegree) {
  const pixelsPerLatDegree = pixelsPerLngDegree / getLngScale(point.lat);
  return (
    Math.abs(point.lng - other.lng) * pixelsPerLngDegree < boxSize.width &&
    Math.abs(point.lat - other.lat) * pixelsPerLatDegree < boxSize.height
  );
}

/**
 * Groups `doctors` into markers of `markerSize` pixels that do not overlap. A
 * cluster lies at the point of its first doctor.
 */
export function clusterDoctors(doctors, markerSize, pixelsPerLngDegree) {
  const boxSize = { width: markerSize, height: markerSize };
  const clusters = [];
  for (const doctor of doctors) {
    const point = { lat: doctor.mapLat, lng: doctor.mapLng };
    const cluster = clusters.find((other) =>
      areOverlapping(point, other, boxSize, pixelsPerLngDegree)
    );
    if (cluster) cluster.doctors.push(doctor);
    else clusters.push({ ...point, id: doctor.doctorId, doctors: [doctor] });
  }
  return clusters;
}

/** Keeps each of `labels` that overlaps neither `pins` nor an earlier label. */
export function selectVisibleLabels(labels, pins, pixelsPerLngDegree) {
  const visibleLabels = [];
  for (const label of labels) {
    const isHidden = [...pins, ...visibleLabels].some((other) =>
      areOverlapping(label, other, LABEL_SIZE, pixelsPerLngDegree)
    );
    if (!isHidden) visibleLabels.push(label);
  }
  return visibleLabels;
}
