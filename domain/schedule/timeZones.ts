import { type Bounds, isInsideBounds } from "../geo/bounds";
import type { LatLng, TimeZone } from "../schemas/common";

type Polygon = readonly (readonly [lng: number, lat: number])[];

const WA_BORDER_LNG = 129.001;
const NT_QLD_BORDER_LNG = 138;
const SA_NORTH_BORDER_LAT = -26;
const SA_QLD_BORDER_LNG = 140.999;
const CAMERON_CORNER_LAT = -29;
const SA_NSW_BORDER_LNG = 141.002;
/** South of the Murray, the border was surveyed about 3 km west of the 141st meridian. */
const SA_VIC_BORDER_LNG = 140.966;
const MURRAY_AT_SA_BORDER_LAT = -34;
const TASMANIA_BORDER_LAT = -39.2;

const ENCLAVES: readonly { timeZone: TimeZone; bounds: Bounds }[] = [
  // The Eyre Highway from east of Caiguna to Border Village.
  { timeZone: "Australia/Eucla", bounds: { west: 125.5, east: 129.05, south: -33, north: -31.3 } },
  // Yancowinna County.
  {
    timeZone: "Australia/Broken_Hill",
    bounds: { west: SA_NSW_BORDER_LNG, east: 141.9, south: -32.45, north: -31.5 },
  },
  { timeZone: "Australia/Lord_Howe", bounds: { west: 158, east: 160, south: -32, north: -31 } },
];

/** Everything east of SA and north of NSW: the 29th parallel, the border rivers, then the ranges. */
// prettier-ignore
const EASTERN_QUEENSLAND: Polygon = [
  [140, 90], [140, -29], [148.96, -29], [148.985, -28.97], [149.03, -28.95], [149.08, -28.84],
  [149.19, -28.77], [149.39, -28.69], [149.5, -28.58], [149.6, -28.57], [149.68, -28.63],
  [149.87, -28.6], [150.15, -28.55], [150.28, -28.54], [150.31, -28.555], [150.37, -28.595],
  [150.42, -28.65], [150.55, -28.66], [150.75, -28.635], [150.97, -28.73], [151.03, -28.84],
  [151.15, -28.87], [151.28, -28.94], [151.29, -29.08], [151.35, -29.18], [151.4, -29.17],
  [151.5, -29.07], [151.55, -28.95], [151.73, -28.87], [151.78, -28.96], [151.84, -28.91],
  [151.93, -28.926], [152.01, -28.9], [152.04, -28.74], [152.07, -28.69], [151.96, -28.56],
  [151.98, -28.5], [152.14, -28.46], [152.17, -28.43], [152.22, -28.45], [152.31, -28.37], [152.39, -28.36],
  [152.47, -28.26], [152.53, -28.27], [152.58, -28.33], [152.62, -28.28], [152.75, -28.36],
  [152.88, -28.31], [153.11, -28.355], [153.18, -28.25], [153.28, -28.235], [153.36, -28.245],
  [153.47, -28.17], [153.53, -28.175], [153.552, -28.165], [181, -28.165], [181, 90],
];

/** Coarse along the Murray: Victoria and NSW keep the same time. */
// prettier-ignore
const VICTORIA: Polygon = [
  [140, -34], [141, -34.02], [142.2, -34.16], [142.8, -34.58], [143.3, -34.8], [143.6, -35.33],
  [144.75, -36.12], [145, -35.85], [145.55, -35.82], [146, -36], [146.9, -36.1], [147.95, -36],
  [148.2, -36.8], [149.98, -37.5], [181, -37.5], [181, -40], [140, -40],
];

function isInsidePolygon({ lat, lng }: LatLng, polygon: Polygon): boolean {
  const crossedEdges = polygon.filter(([startLng, startLat], index) => {
    const [endLng, endLat] = polygon[(index + 1) % polygon.length];
    if (startLat > lat === endLat > lat) return false;
    return lng < startLng + ((lat - startLat) / (endLat - startLat)) * (endLng - startLng);
  });
  return crossedEdges.length % 2 === 1;
}

function getSaEastBorderLng(lat: number): number {
  if (lat > CAMERON_CORNER_LAT) return SA_QLD_BORDER_LNG;
  return lat > MURRAY_AT_SA_BORDER_LAT ? SA_NSW_BORDER_LNG : SA_VIC_BORDER_LNG;
}

/** The zone at `point`. State borders are extended over the sea, so every point has a zone. */
export function findTimeZone(point: LatLng): TimeZone {
  const enclave = ENCLAVES.find(({ bounds }) => isInsideBounds(point, bounds));
  if (enclave) return enclave.timeZone;

  const { lat, lng } = point;
  if (lng < WA_BORDER_LNG) return "Australia/Perth";
  if (lat > SA_NORTH_BORDER_LAT) {
    return lng < NT_QLD_BORDER_LNG ? "Australia/Darwin" : "Australia/Brisbane";
  }
  if (lng < getSaEastBorderLng(lat)) return "Australia/Adelaide";
  if (lat < TASMANIA_BORDER_LAT) return "Australia/Hobart";
  if (isInsidePolygon(point, EASTERN_QUEENSLAND)) return "Australia/Brisbane";
  return isInsidePolygon(point, VICTORIA) ? "Australia/Melbourne" : "Australia/Sydney";
}
