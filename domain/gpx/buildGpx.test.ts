import fc from "fast-check";
import { encodePolyline } from "../geo/polyline";
import { buildGpx, buildGpxFileName } from "./buildGpx";
import { parseGpx } from "./parseGpx";

const STOPS = [
  { label: "Innamincka", lat: -27.7, lng: 140.7 },
  { label: "Burke & Wills", lat: -27.6, lng: 141.1 },
];

const exportTrip = (stops, geometry = null) => buildGpx({ title: "Cooper", stops, geometry });

describe("buildGpx", () => {
  it("uses the exact GPX 1.1 namespace", () => {
    expect(exportTrip(STOPS)).toContain('xmlns="http://www.topografix.com/GPX/1/1"');
  });

  it("escapes an ampersand", () => {
    expect(exportTrip(STOPS)).toContain("<name>Burke &amp; Wills</name>");
  });

  it("writes the road as a track", () => {
    const polyline = encodePolyline([STOPS[0], { lat: -27.65, lng: 140.8 }, STOPS[1]]);
    expect(exportTrip(STOPS, [{ polyline, spans: [] }]).match(/<trkpt /g)).toHaveLength(3);
  });

  it("exports a trip that imports to the same stops", () => {
    const stop = fc.record({
      label: fc
        .string({ minLength: 1, maxLength: 40 })
        .map((text) => text.replace(/\s+/g, " ").trim() || "Camp"),
      lat: fc.double({ min: -43, max: -10, noNaN: true }),
      lng: fc.double({ min: 113, max: 153, noNaN: true }),
    });
    fc.assert(
      fc.property(fc.array(stop, { minLength: 1, maxLength: 60, size: "max" }), (stops) => {
        const geometry = stops
          .slice(1)
          .map((to, index) => ({ polyline: encodePolyline([stops[index], to]), spans: [] }));
        expect(parseGpx(exportTrip(stops, geometry))).toEqual({ title: "Cooper", stops });
      }),
      { seed: 5 },
    );
  });
});

describe("buildGpxFileName", () => {
  it.each([
    ["../Burke & Wills", "Burke-Wills.gpx"],
    ["???", "trip.gpx"],
  ])("turns %j into a safe name", (title, expected) => {
    expect(buildGpxFileName(title)).toBe(expected);
  });
});
