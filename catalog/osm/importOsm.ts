import { createWriteStream } from "node:fs";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import type { Feature } from "geojson";
import Papa from "papaparse";
import {
  LOCALITY_COLUMNS,
  PLACE_COLUMNS,
  toLocalityRow,
  toPlaceRow,
  type LocalityRow,
  type PlaceRow,
} from "./osmPlaces";
import { createEdgeFeatures, createFordFeature, toOsmRoad, type OsmRoad } from "./osmRoads";
import { readOsmFeatures, type OsmFeature } from "./readOsmFeatures";
import { toStateBoundaries, type StateBoundary } from "./stateBoundaries";
import { findTagValue, FORD_RULES } from "./tagTable";
import { VertexCounter } from "./VertexCounter";

interface ImportCounts {
  edgeCount: number;
  placeCount: number;
  localityCount: number;
  fordCount: number;
}

/** What the second pass needs to know about the whole file. */
interface ExtractIndex {
  vertices: VertexCounter;
  boundaries: StateBoundary[];
  /** "lng,lat" of each node that is tagged as a ford. */
  fordNodeKeys: Set<string>;
}

/** Keyed by position and category or name: osmium exports a closed way as both a line and an area. */
interface PointRecords {
  places: Map<string, PlaceRow>;
  localities: Map<string, LocalityRow>;
  fords: Map<string, Feature>;
}

const ATTRIBUTION = "Roads and places © OpenStreetMap contributors (ODbL)\n";

async function indexExtract(file: string): Promise<ExtractIndex> {
  const index: ExtractIndex = {
    vertices: new VertexCounter(),
    boundaries: [],
    fordNodeKeys: new Set(),
  };
  let roadCount = 0;
  for await (const feature of readOsmFeatures(file)) {
    const road = toOsmRoad(feature);
    if (road) roadCount++;
    road?.positions.forEach((position) => index.vertices.addVertex(position));
    index.boundaries.push(...toStateBoundaries(feature));
    if (feature.geometry.type === "Point" && findTagValue(feature.tags, FORD_RULES)) {
      index.fordNodeKeys.add(feature.geometry.coordinates.join());
    }
  }
  if (roadCount === 0) throw new Error(`${file}: contains no road that is open to cars`);
  return index;
}

/** Takes ford nodes from the road's own vertices, which excludes the fords of walking paths. */
function collectFords(road: OsmRoad, index: ExtractIndex, records: PointRecords): void {
  const { tags, positions } = road;
  const fordPositions = findTagValue(tags, FORD_RULES)
    ? [positions[Math.floor(positions.length / 2)]]
    : positions.filter((position) => index.fordNodeKeys.has(position.join()));
  for (const position of fordPositions) {
    records.fords.set(position.join(), createFordFeature(position, road));
  }
}

function collectRows(feature: OsmFeature, index: ExtractIndex, records: PointRecords): void {
  const place = toPlaceRow(feature, index.boundaries);
  if (place) records.places.set([place.category, place.lat, place.lng].join(), place);
  const locality = toLocalityRow(feature, index.boundaries);
  if (locality) {
    records.localities.set([locality.name, locality.lat, locality.lng].join(), locality);
  }
}

/** Yields the road edges of `file`, and adds its other features to `records`. */
async function* convertFeatures(file: string, index: ExtractIndex, records: PointRecords) {
  for await (const feature of readOsmFeatures(file)) {
    const road = toOsmRoad(feature);
    if (road) {
      collectFords(road, index, records);
      yield* createEdgeFeatures(road, index.vertices);
    } else {
      collectRows(feature, index, records);
    }
  }
}

/** Writes one feature per line and returns the feature count. */
async function writeFeatures(file: string, features: AsyncIterable<Feature> | Iterable<Feature>) {
  let featureCount = 0;
  async function* serializeFeatures() {
    yield '{"type":"FeatureCollection","features":[';
    for await (const feature of features) {
      yield `${featureCount++ === 0 ? "" : ","}\n${JSON.stringify(feature)}`;
    }
    yield "\n]}\n";
  }
  await pipeline(serializeFeatures, createWriteStream(file));
  return featureCount;
}

async function writeRows<Row>(file: string, columns: readonly string[], rows: Iterable<Row>) {
  const text = Papa.unparse({ fields: [...columns], data: [...rows] }, { newline: "\n" });
  await writeFile(file, `${text.trimEnd()}\n`);
}

/**
 * Converts the output of `osmium export -f geojsonseq` into a dataset. Streams `file` twice. The
 * first pass validates every line, so invalid input leaves `outputDirectory` unchanged.
 */
export async function importOsm(file: string, outputDirectory: string): Promise<ImportCounts> {
  const index = await indexExtract(file);
  const records: PointRecords = { places: new Map(), localities: new Map(), fords: new Map() };
  const getPath = (name: string) => path.join(outputDirectory, name);

  await mkdir(outputDirectory, { recursive: true });
  const edges = convertFeatures(file, index, records);
  const edgeCount = await writeFeatures(getPath("roads.geojson"), edges);
  const fordCount = await writeFeatures(getPath("fords.geojson"), records.fords.values());
  await writeRows(getPath("places.csv"), PLACE_COLUMNS, records.places.values());
  await writeRows(getPath("localities.csv"), LOCALITY_COLUMNS, records.localities.values());
  await writeFile(getPath("attribution.txt"), ATTRIBUTION);
  return {
    edgeCount,
    placeCount: records.places.size,
    localityCount: records.localities.size,
    fordCount,
  };
}
