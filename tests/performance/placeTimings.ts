import { createRandom, type Random } from "../../bench/random";
import { buildTripLine } from "../../domain/geo/tripLine";
import { summarizeNearestServices } from "../../domain/safety/nearestServices";
import type { Place } from "../../domain/schemas/place";
import { findHighlights } from "../../domain/search/alongTrip";
import { buildPlaceSnapshot } from "../../domain/search/buildPlaceSnapshot";
import { listPlaceRecords, openPlaceIndex } from "../../domain/search/placeIndex";
import { searchIndex } from "../../domain/search/searchIndex";
import { printFigures, printMedians, readCpuMs } from "./measureWork";
import { prepareDevice, runControllers } from "./prepareDevice";

const SAMPLE_COUNT = 3;
const TYPED_TEXT = "coober pedy caravan park";
const MAX_SHIFT_DEGREES = 0.05;

function timeTask(task: () => unknown): number {
  const startedAt = readCpuMs();
  task();
  return readCpuMs() - startedAt;
}

/** Each copy keeps its place's name and lies within a few km of it. */
function multiplyPlaces(places: Place[], factor: number, random: Random): Place[] {
  const shiftDegrees = (degrees: number) => degrees + random.nextFraction() * MAX_SHIFT_DEGREES;
  return places.flatMap((place) =>
    Array.from({ length: factor }, (_, copyIndex) => ({
      ...place,
      id: `${place.id}-${copyIndex}`,
      lat: shiftDegrees(place.lat),
      lng: shiftDegrees(place.lng),
    })),
  );
}

/** Calls the domain functions that the hooks call, on an index with `factor` times the places. */
export async function measurePlaceQueries(factor: number) {
  const { device, trip } = await prepareDevice({});
  device.startProcess({ isOnline: false });
  const records = await runControllers(device, async ({ runtime }) =>
    listPlaceRecords(await runtime.catalog.getPlaceIndex()),
  );
  const places = multiplyPlaces(records.places, factor, createRandom(1));
  const bytes = buildPlaceSnapshot({ ...records, places });
  const line = buildTripLine(trip.geometry);
  const samples = Array.from({ length: SAMPLE_COUNT }, () => {
    const placeIndex = openPlaceIndex(bytes);
    const keystrokeMs = Array.from(TYPED_TEXT, (_, end) =>
      timeTask(() => searchIndex(placeIndex, { text: TYPED_TEXT.slice(0, end + 1) })),
    );
    const query = { placeIndex, roadGraph: null, point: trip.stops[0] };
    return {
      slowestKeystrokeMs: Math.max(...keystrokeMs),
      nearestServicesMs: timeTask(() => summarizeNearestServices(query)),
      alongTripMs: timeTask(() => findHighlights(placeIndex, line)),
    };
  });
  printFigures(`snapshot, ${places.length} places`, { sizeMb: bytes.length / 1_000_000 });
  printMedians(`queries, ${places.length} places`, samples);
}
