import { readFileSync } from "node:fs";
import path from "node:path";
import type { Position } from "geojson";
import Papa from "papaparse";

interface PointRow {
  name: string;
  state: string;
  lat: string;
  lng: string;
}

interface RoadRow {
  name: string;
  ref: string;
  road_class: string;
  surface: string;
  points: string;
}

interface RoadLink {
  km: number;
  coordinates: Position[];
}

const COORDINATE_PATTERN = /^(-[\d.]+) ([\d.]+)$/;

function readRows<Row>(file: string): Row[] {
  return Papa.parse<Row>(readFileSync(file, "utf8"), { header: true, skipEmptyLines: true }).data;
}

/** Indexes each point by "Name STATE", and also by "Name" when that name is unique. */
function indexPoints(rows: PointRow[]): Map<string, Position> {
  const positions = new Map<string, Position>();
  for (const row of rows) {
    const position = [Number(row.lng), Number(row.lat)];
    positions.set(`${row.name} ${row.state}`, position);
    const isUnique = rows.every((other) => other === row || other.name !== row.name);
    if (isUnique) positions.set(row.name, position);
  }
  return positions;
}

function resolvePoint(point: string, positions: Map<string, Position>): Position {
  const match = COORDINATE_PATTERN.exec(point);
  const position = match ? [Number(match[2]), Number(match[1])] : positions.get(point);
  if (!position) throw new Error(`roads.csv: point "${point}" is undefined or ambiguous`);
  return position;
}

/**
 * Parses a `points` cell such as "Marree > -29.6 137.75 > Coward Springs=130". A point with "=km"
 * ends a link of that length; any other point only shapes the line.
 */
export function parseRoadLinks(points: string, positions: Map<string, Position>): RoadLink[] {
  const links: RoadLink[] = [];
  let coordinates: Position[] = [];
  for (const token of points.split(" > ")) {
    const [point = "", km] = token.split("=");
    const position = resolvePoint(point, positions);
    coordinates.push(position);
    if (km !== undefined) {
      links.push({ km: Number(km), coordinates });
      coordinates = [position];
    }
  }
  if (coordinates.length > 1) throw new Error(`roads.csv: the last point of "${points}" has no km`);
  return links;
}

/** Returns the text of roads.geojson, one feature per line, from the tables in `seedDirectory`. */
export function buildSeedRoads(seedDirectory: string): string {
  const positions = indexPoints([
    ...readRows<PointRow>(path.join(seedDirectory, "localities.csv")),
    ...readRows<PointRow>(path.join(seedDirectory, "source/junctions.csv")),
  ]);
  const features = readRows<RoadRow>(path.join(seedDirectory, "source/roads.csv")).flatMap(
    ({ name, ref, road_class, surface, points }) =>
      parseRoadLinks(points, positions).map(({ km, coordinates }) =>
        JSON.stringify({
          type: "Feature",
          properties: { name, ref: ref || null, road_class, surface, source: "saltbush", km },
          geometry: { type: "LineString", coordinates },
        }),
      ),
  );
  return `{"type":"FeatureCollection","features":[\n${features.join(",\n")}\n]}\n`;
}
