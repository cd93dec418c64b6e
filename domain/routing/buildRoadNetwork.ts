import Flatbush from "flatbush";
import { computeBounds } from "../geo/bounds";
import { computePolylineKm } from "../geo/polylineGeometry";
import type { Coordinate, Road } from "../schemas/road";
import { computeOffsets, toUnits } from "../snapshot/encoding";
import { findComponents } from "./findComponents";
import { ROAD_CLASSES, SURFACES, type RoadNetwork } from "./roadGraph";

const MAX_DELTA = 32_000;
const MAX_STRETCH_PERCENT = 255;

function encodeTopology(roads: readonly Road[]) {
  const nodeByKey = new Map<string, number>();
  const lats: number[] = [];
  const lngs: number[] = [];
  function getNode(coordinate: Coordinate): number {
    const [lng, lat] = coordinate.map(toUnits);
    const key = `${lng},${lat}`;
    const node = nodeByKey.get(key) ?? lats.length;
    if (node === lats.length) {
      nodeByKey.set(key, node);
      lats.push(lat);
      lngs.push(lng);
    }
    return node;
  }
  const edgeStartNodes = new Uint32Array(roads.length);
  const edgeEndNodes = new Uint32Array(roads.length);
  roads.forEach(({ coordinates }, edge) => {
    edgeStartNodes[edge] = getNode(coordinates[0]);
    edgeEndNodes[edge] = getNode(coordinates[coordinates.length - 1]);
  });
  return {
    nodeLats: Int32Array.from(lats),
    nodeLngs: Int32Array.from(lngs),
    edgeStartNodes,
    edgeEndNodes,
    edgeMetres: Uint32Array.from(roads, (road) => Math.max(1, Math.round(road.km * 1000))),
  };
}

/** A segment that is too long for a 16-bit delta is divided into equal steps. */
function encodeDeltas(roads: readonly Road[]) {
  const latDeltas: number[] = [];
  const lngDeltas: number[] = [];
  const edgeOffsets = new Uint32Array(roads.length + 1);
  roads.forEach(({ coordinates }, edge) => {
    for (let index = 1; index < coordinates.length; index++) {
      let lngDelta = toUnits(coordinates[index][0]) - toUnits(coordinates[index - 1][0]);
      let latDelta = toUnits(coordinates[index][1]) - toUnits(coordinates[index - 1][1]);
      const longestDelta = Math.max(1, Math.abs(latDelta), Math.abs(lngDelta));
      for (let stepCount = Math.ceil(longestDelta / MAX_DELTA); stepCount > 0; stepCount--) {
        const latStep = Math.round(latDelta / stepCount);
        const lngStep = Math.round(lngDelta / stepCount);
        latDeltas.push(latStep);
        lngDeltas.push(lngStep);
        latDelta -= latStep;
        lngDelta -= lngStep;
      }
    }
    edgeOffsets[edge + 1] = latDeltas.length;
  });
  return {
    edgeOffsets,
    latDeltas: Int16Array.from(latDeltas),
    lngDeltas: Int16Array.from(lngDeltas),
  };
}

function measureEdges(roads: readonly Road[]) {
  const edgeStretches = new Uint8Array(roads.length);
  const index = new Flatbush(roads.length, undefined, Int32Array);
  roads.forEach((road, edge) => {
    const points = road.coordinates.map(([lng, lat]) => ({ lat, lng }));
    const { west, south, east, north } = computeBounds(points)!;
    index.add(toUnits(west), toUnits(south), toUnits(east), toUnits(north));
    const stretch = road.km / computePolylineKm(points);
    edgeStretches[edge] = Math.min(MAX_STRETCH_PERCENT, Math.round(stretch * 100) || 100);
  });
  index.finish();
  return { edgeStretches, edgeIndexBytes: new Uint8Array(index.data) };
}

/**
 * Edge `e` of the result is `roads[e]`.
 * @param coastlines One closed ring for each Australian landmass.
 */
export function buildRoadNetwork(
  roads: readonly Road[],
  coastlines: readonly (readonly Coordinate[])[],
): RoadNetwork {
  const topology = encodeTopology(roads);
  const coastPoints = coastlines.flat();
  const land = {
    landOffsets: computeOffsets(coastlines),
    landLats: Int32Array.from(coastPoints, ([, lat]) => toUnits(lat)),
    landLngs: Int32Array.from(coastPoints, ([lng]) => toUnits(lng)),
  };
  return {
    ...topology,
    ...land,
    ...findComponents(topology, land),
    ...encodeDeltas(roads),
    ...measureEdges(roads),
    edgeClasses: Uint8Array.from(roads, (road) => ROAD_CLASSES.indexOf(road.roadClass)),
    edgeSurfaces: Uint8Array.from(roads, (road) => SURFACES.indexOf(road.surface)),
  };
}
