import fc from "fast-check";
import { getFuzzOptions } from "../../tests/support/fuzzOptions";
import { formatCoordinates } from "../format/coordinates";
import { latLngSchema } from "../schemas/common";
import { parseCoordinates } from "./parseCoordinates";

test.each([
  "29.64557° S, 138.06362° E",
  "S29°38.734 E138°03.817",
  "(-29.64557, 138.06362)",
  "-29.64557 138.06362",
  "−29.64557,138.06362",
  "29°38'44.1\"S 138°03'49.0\"E",
  "29° 38′ 44.1″ south, 138° 3′ 49″ east",
  "-29 38.734, 138 03.817",
  "s 29.64557 e 138.06362",
  "138.06362, -29.64557",
  "138.06362E 29.64557S",
  "29.64557, 138.06362",
  "Lat: -29.64557 Long: 138.06362",
  "geo:-29.64557,138.06362?z=12",
  "https://maps.example/?q=-29.64557%2C138.06362",
  "https://maps.example/place/Marree/@-29.6,138.1,12z/data=!3d-29.64557!4d138.06362",
])("%s is Marree", (text) => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(-29.6456, 3),
    lng: expect.closeTo(138.0636, 3),
  });
});

test("keeps a stated northern latitude", () => {
  expect(parseCoordinates("35.5 N 139.5 E")).toEqual({ lat: 35.5, lng: 139.5 });
});

test("applies the sign to the minutes when the degrees are zero", () => {
  expect(parseCoordinates("-0 30, 130 0")).toEqual({ lat: -0.5, lng: 130 });
});

test.each([
  "",
  "Marree",
  "7 11",
  "80 Mile Beach",
  "-29.6",
  "-95, 138",
  "-29.6, 181",
  "29°61' S 138°03' E",
  "29.6 S 138.0 N",
  "29.6 E 38.0 E",
  "-29.6 N 138.0 E",
  "-29,64557 138,06362",
  "-29.6, 138.0, 12",
])("%j is not a position", (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

test("reads back every formatted position", () => {
  const pointArbitrary = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  fc.assert(
    fc.property(pointArbitrary, (point) => {
      expect(parseCoordinates(formatCoordinates(point))).toEqual({
        lat: expect.closeTo(point.lat, 3),
        lng: expect.closeTo(point.lng, 3),
      });
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("fuzzed text gives a valid position or null", () => {
  const fragment = fc.oneof(
    fc.nat(200).map(String),
    fc.constantFrom(..."NSEW°'\"-+., ()", "geo:", "/@", "9".repeat(400)),
  );
  const textArbitrary = fc.oneof(
    fc.string({ unit: fragment, maxLength: 12 }),
    fc.string({ unit: "binary" }),
  );
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(latLngSchema.nullable().safeParse(parseCoordinates(text)).success).toBe(true);
    }),
    getFuzzOptions(5_000),
  );
});
