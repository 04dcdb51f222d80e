import { formatDoctorAvailability } from "./doctors";
import { clusterDoctors, selectVisibleLabels } from "./map";

const NOW = Date.parse("2027-07-12T13:00:00Z");

test.each([
  ["12T08:00", "12T19:00", "Available until 20:00"],
  ["12T08:00", "12T23:30", "Available until 00:30 tomorrow"],
  ["13T08:00", "13T16:00", "Available 09:00–17:00"],
  ["13T19:00", "14T07:00", "Available 20:00–08:00 next day"],
])("formats a slot from %s to %s UTC as %s", (start, end, expected) => {
  const doctor = {
    availableFrom: `2027-07-${start}:00Z`,
    availableUntil: `2027-07-${end}:00Z`,
  };

  expect(formatDoctorAvailability(doctor, NOW)).toBe(expected);
});

test.each([
  [1000, [2]],
  [5000, [1, 1]],
])("at %d pixels per degree, cluster sizes are %j", (scale, expectedSizes) => {
  const doctors = [
    { mapLat: 51.5, mapLng: 0 },
    { mapLat: 51.5, mapLng: 0.02 },
  ];

  const clusters = clusterDoctors(doctors, 44, scale);

  expect(clusters.map((cluster) => cluster.doctors.length)).toEqual(
    expectedSizes
  );
});

test("hides a label that overlaps a pin or an earlier label", () => {
  const labels = [0.01, 0.5, 0.51].map((lng) => ({ lat: 51.5, lng }));

  const visibleLabels = selectVisibleLabels(
    labels,
    [{ lat: 51.5, lng: 0 }],
    1000
  );

  expect(visibleLabels).toEqual([labels[1]]);
});
