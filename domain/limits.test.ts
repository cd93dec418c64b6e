import { readFileSync } from "node:fs";
import path from "node:path";
import { createItinerary } from "./itinerary/createItinerary";
import * as limits from "./limits";

test("docs/limits.md lists every limit with its value", () => {
  const page = readFileSync(path.join(__dirname, "../docs/limits.md"), "utf8");
  const rows = [...page.matchAll(/^\| `([A-Z_\d]+)` +\| ([\d,]+) /gm)];
  const documented = rows.map(([, name, value]) => [name, Number(value.replaceAll(",", ""))]);
  expect(Object.fromEntries(documented)).toEqual({ ...limits });
});

test("a trip with the most stops and the longest labels fits one request", () => {
  const stop = { lat: -29.648, lng: 138.064, label: "砂".repeat(limits.MAX_LABEL_LENGTH) };
  const longStops = Array.from({ length: limits.MAX_STOP_COUNT }, (_, index) => ({
    ...stop,
    placeId: `node/${12_000_000_000 + index}`,
    lat: stop.lat + index / 7_001,
  }));
  const trip = createItinerary({ title: "Lap", vehicleClass: "4wd", stops: longStops }, 0);
  const byteCount = Buffer.byteLength(JSON.stringify({ ...trip, geometry: null }));
  expect(byteCount).toBeLessThan(limits.MAX_ITINERARY_BYTES);
});
