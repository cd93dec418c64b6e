import type { Feature, FeatureCollection, LineString, Point, Position } from "geojson";

import { getLegLine, type LegLine } from "../../../domain/geo/legLine";
import type { LatLng } from "../../../domain/schemas/common";
import type { SpanKind } from "../../../domain/schemas/leg";
import type { MapLine } from "../../services/MapView";

/** An overview line drops points nearer than this to the previous point. */
const OVERVIEW_POINT_SPACING_KM = 1;

export interface LineProperties {
  lineId: string;
  kind: SpanKind | "overview";
}

interface LinePart {
  kind: LineProperties["kind"];
  coordinates: Position[];
}

export function toPosition({ lat, lng }: LatLng): [number, number] {
  return [lng, lat];
}

export function toLatLng([lng, lat]: Position): LatLng {
  return { lat, lng };
}

function sliceCoordinates(leg: LegLine, startIndex: number, endIndex: number, spacingKm = 0) {
  const coordinates: Position[] = [];
  let previousKm = -Infinity;
  for (let index = startIndex; index <= endIndex; index++) {
    if (index < endIndex && leg.kms[index] - previousKm < spacingKm) continue;
    coordinates.push([leg.lngs[index], leg.lats[index]]);
    previousKm = leg.kms[index];
  }
  return coordinates;
}

function splitLeg(leg: LegLine, variant: MapLine["variant"]): LinePart[] {
  const lastIndex = leg.lats.length - 1;
  if (variant === "overview") {
    return [
      {
        kind: variant,
        coordinates: sliceCoordinates(leg, 0, lastIndex, OVERVIEW_POINT_SPACING_KM),
      },
    ];
  }
  return leg.path.spans.map(({ kind, endIndex }, index, spans) => ({
    kind,
    coordinates: sliceCoordinates(
      leg,
      spans[index - 1]?.endIndex ?? 0,
      Math.min(endIndex, lastIndex),
    ),
  }));
}

/** One feature per span of a `surface` line, and per leg of an `overview` line. */
export function buildLineFeatures(
  lines: readonly MapLine[],
): FeatureCollection<LineString, LineProperties> {
  const features = lines.flatMap(({ id, paths, variant }) =>
    paths
      .flatMap((path) => splitLeg(getLegLine(path), variant))
      .filter(({ coordinates }) => coordinates.length > 1)
      .map(({ kind, coordinates }): Feature<LineString, LineProperties> => ({
        type: "Feature",
        properties: { lineId: id, kind },
        geometry: { type: "LineString", coordinates },
      })),
  );
  return { type: "FeatureCollection", features };
}

export function buildPointFeatures(points: readonly LatLng[]): FeatureCollection<Point> {
  return {
    type: "FeatureCollection",
    features: points.map((point) => ({
      type: "Feature",
      properties: {},
      geometry: { type: "Point", coordinates: toPosition(point) },
    })),
  };
}
