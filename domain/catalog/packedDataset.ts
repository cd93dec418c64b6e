import { strFromU8, strToU8 } from "fflate";
import { addFerries } from "../routing/ferries";
import { buildRoadNetwork } from "../routing/buildRoadNetwork";
import { buildRoadSnapshot } from "../routing/buildRoadSnapshot";
import { openRoadGraph, type RoadGraph } from "../routing/roadGraph";
import type { Ford, Locality, Place } from "../schemas/place";
import type { Coordinate, Road } from "../schemas/road";
import { openSections, packSections } from "../snapshot/container";

/** The content of a dataset directory. */
export interface Dataset {
  roads: Road[];
  places: Place[];
  localities: Locality[];
  fords: Ford[];
  attribution: string;
  /** `YYYY-MM-DD`, or null when the dataset does not say. */
  dataDate: string | null;
}

/** A dataset with its roads compiled, before any override or console edit is applied. */
export interface CompiledDataset extends Omit<Dataset, "roads"> {
  graph: RoadGraph;
  edgeNames: (string | null)[];
}

/** The server keeps these bytes, so that it can rebuild the catalog without the directory. */
export function packDataset(dataset: Dataset, coastlines: Coordinate[][]): Uint8Array {
  const { roads: datasetRoads, ...records } = dataset;
  const roads = addFerries(datasetRoads);
  return packSections({
    roads: buildRoadSnapshot(buildRoadNetwork(roads, coastlines)),
    records: strToU8(JSON.stringify({ ...records, edgeNames: roads.map((road) => road.name) })),
  });
}

export function openDataset(bytes: Uint8Array): CompiledDataset {
  const { roads, records } = openSections(bytes, { roads: Uint8Array, records: Uint8Array });
  const parsedRecords: Omit<CompiledDataset, "graph"> = JSON.parse(strFromU8(records));
  return { ...parsedRecords, graph: openRoadGraph(roads) };
}
