import type { FeatureCollection, MultiLineString } from "geojson";
import type { SourceSpecification } from "maplibre-gl";
import { feature } from "topojson-client";
import landTopology from "world-atlas/land-50m.json";

/** Longitude and latitude pairs. The borders that follow rivers are approximate. */
// prettier-ignore
const STATE_BORDERS: MultiLineString = {
  type: "MultiLineString",
  coordinates: [
    [[129, -14.9], [129, -31.7]],
    [[129, -26], [141, -26], [141, -38.05]],
    [[138, -16.55], [138, -26]],
    [[141, -29], [149, -29], [150.3, -28.55], [151.3, -29.15], [152.5, -28.3], [153.55, -28.17]],
    [[141, -34.05], [142.2, -34.2], [143.3, -34.8], [144.75, -36.1], [145.5, -35.8], [147.9, -36], [148.2, -36.8], [149.97, -37.5]],
  ],
};

/** Drops land far from Australia, including the polygons that cross the antimeridian. */
function extractRegionalLand(): FeatureCollection {
  const { features } = feature(landTopology, landTopology.objects.land);
  const coordinates = features
    .flatMap(({ geometry }) => (geometry.type === "MultiPolygon" ? geometry.coordinates : []))
    .filter(([ring]) => ring.every(([lng, lat]) => lng > 90 && lat < 10 && lat > -56));
  return {
    type: "FeatureCollection",
    features: [
      { type: "Feature", properties: {}, geometry: { type: "MultiPolygon", coordinates } },
    ],
  };
}

export function buildBaseSources(): Record<"land" | "borders" | "roads", SourceSpecification> {
  return {
    land: { type: "geojson", data: extractRegionalLand() },
    borders: { type: "geojson", data: STATE_BORDERS },
    // public/roads.geojson is a symbolic link to the seed's roads.
    roads: { type: "geojson", data: `${location.origin}/roads.geojson` },
  };
}
