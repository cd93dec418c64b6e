import fc from "fast-check";
import { getFuzzOptions } from "../../tests/support/fuzzOptions";
import { MAX_GPX_BYTES, MAX_STOP_COUNT } from "../limits";
import { GpxError } from "./GpxError";
import { parseGpx } from "./parseGpx";

const wrapGpx = (body) =>
  `<?xml version="1.0"?><gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${body}</gpx>`;
const writePoint = (tag, lat, lng, name = "") =>
  `<${tag} lat="${lat}" lon="${lng}">${name && `<name>${name}</name>`}</${tag}>`;
const writePoints = (tag, count, getPosition) =>
  Array.from({ length: count }, (_, index) => writePoint(tag, ...getPosition(index))).join("");
const wrapTrack = (points) => `<trk><trkseg>${points}</trkseg></trk>`;
const parseLabels = (body) => parseGpx(wrapGpx(body)).stops.map((stop) => stop.label);

/** 1,000 points east, then 1,000 points south. */
const L_SHAPED_TRACK = wrapTrack(
  writePoints("trkpt", 2001, (index) =>
    index <= 1000 ? [-25, 130 + index / 1000] : [-25 - (index - 1000) / 1000, 131],
  ),
);

describe("parseGpx", () => {
  it("reads waypoints in file order and decodes an ampersand", () => {
    const xml = wrapGpx(
      "<metadata><name>Cooper Creek</name></metadata>" +
        writePoint("wpt", -27.7, 140.7, "Innamincka") +
        writePoint("wpt", -27.6, 141.1, "Burke &amp; Wills") +
        writePoint("wpt", -25.9, 139.3, "Birdsville"),
    );
    expect(parseGpx(xml)).toEqual({
      title: "Cooper Creek",
      stops: [
        { label: "Innamincka", lat: -27.7, lng: 140.7 },
        { label: "Burke & Wills", lat: -27.6, lng: 141.1 },
        { label: "Birdsville", lat: -25.9, lng: 139.3 },
      ],
    });
  });

  it.each([
    ["Hell&#39;s Gate", "Hell's Gate"],
    ["<![CDATA[Camp <1> & bore]]>", "Camp <1> & bore"],
    ["007", "007"],
    ["\n  Mount\n  Dare ", "Mount Dare"],
  ])("reads the name %j as text", (name, expected) => {
    expect(parseLabels(writePoint("wpt", -26, 135, name))).toEqual([expected]);
  });

  it("takes the title of a GPX 1.0 file from its root", () => {
    const xml = `<gpx version="1.0"><name>Old unit</name>${writePoint("wpt", -26, 135)}</gpx>`;
    expect(parseGpx(xml).title).toBe("Old unit");
  });

  it("ignores a byte order mark and leading blank lines", () => {
    expect(parseGpx(`\uFEFF\r\n${wrapGpx(writePoint("wpt", -26, 135))}`).stops).toHaveLength(1);
  });

  it("keeps all points of a short track with two segments", () => {
    const segments = [0, 3].map(
      (offset) => `<trkseg>${writePoints("trkpt", 3, (i) => [-25, 130 + offset + i])}</trkseg>`,
    );
    const { stops } = parseGpx(wrapGpx(`<trk>${segments.join("")}</trk>`));
    expect(stops.map((stop) => stop.lng)).toEqual([130, 131, 132, 133, 134, 135]);
  });

  it("keeps Garmin's extension points between the route points", () => {
    const route = `<rte><rtept lat="-25" lon="130"><name>Start</name><extensions>
      <gpxx:RoutePointExtension><gpxx:rpt lat="-25" lon="130"/><gpxx:rpt lat="-26" lon="131"/>
      </gpxx:RoutePointExtension></extensions></rtept>${writePoint("rtept", -25, 132, "End")}</rte>`;
    expect(parseLabels(route)).toEqual(["Start", "Point 2", "End"]);
  });

  it("reduces a long track to the points that give its shape", () => {
    const { stops } = parseGpx(wrapGpx(L_SHAPED_TRACK));
    expect(stops.map(({ lat, lng }) => [lat, lng])).toEqual([
      [-25, 130],
      [-25, 131],
      [-26, 131],
    ]);
  });

  it("orders waypoints along the track beside them", () => {
    const waypoints = writePoint("wpt", -26, 131, "End") + writePoint("wpt", -25, 130.5, "Bore");
    expect(parseLabels(waypoints + L_SHAPED_TRACK)).toEqual(["Point 1", "Bore", "Point 3", "End"]);
  });

  it("follows a named route and does not repeat its waypoints", () => {
    const waypoints = writePoint("wpt", -25, 130, "A") + writePoint("wpt", -26, 131, "B");
    const route = writePoint("rtept", -26, 131, "B") + writePoint("rtept", -25, 130, "A");
    expect(parseLabels(`${waypoints}<rte>${route}</rte>`)).toEqual(["B", "A"]);
  });

  it("simplifies a route whose every bend is named", () => {
    const route = writePoints("rtept", 600, (index) => [-25, 130 + index / 600, `RPT${index}`]);
    expect(parseLabels(`<rte>${route}</rte>`)).toEqual(["RPT0", "RPT599"]);
  });

  it("labels unnamed points with describePoint", () => {
    const xml = wrapGpx(writePoint("wpt", -26, 135));
    expect(parseGpx(xml, { describePoint: () => "Mount Dare" }).stops[0].label).toBe("Mount Dare");
  });

  it.each([
    ["malformed", ""],
    ["malformed", wrapGpx(writePoint("wpt", -26, 135)).slice(0, -10)],
    ["malformed", wrapGpx(writePoint("wpt", -26, 135, "Burke & Wills"))],
    ["not_gpx", "<kml></kml>"],
    ["no_points", wrapGpx("")],
    ["invalid_coordinate", wrapGpx(writePoint("wpt", 135, -26))],
    ["invalid_coordinate", wrapGpx(writePoint("wpt", "", 135))],
    ["invalid_coordinate", wrapGpx("<wpt/>")],
    ["too_many_points", wrapGpx(writePoints("wpt", MAX_STOP_COUNT + 1, () => [-26, 135]))],
    ["too_large", " ".repeat(MAX_GPX_BYTES + 1)],
  ])("rejects a file as %s (case %#)", (reason, xml) => {
    expect(() => parseGpx(xml)).toThrow(expect.objectContaining({ name: "GpxError", reason }));
  });

  it("returns stops or throws GpxError for any mutation of a valid file", () => {
    const xml = wrapGpx(
      writePoint("wpt", -25, 130, "A &amp; B") +
        `<rte>${writePoints("rtept", 2, (index) => [-25, 130 + index])}</rte>` +
        wrapTrack(writePoints("trkpt", 3, (index) => [-25, 130 + index])),
    );
    const fragment = fc.oneof(
      fc.string({ maxLength: 4 }),
      fc.constantFrom("<![CDATA[", "<!--", "<!DOCTYPE a [", "&#0;", "<__proto__/>", "<name/>"),
    );
    const mutation = fc.tuple(fc.nat(xml.length), fc.nat(20), fragment);
    fc.assert(
      fc.property(fc.array(mutation, { maxLength: 3 }), (mutations) => {
        const mutated = mutations.reduce(
          (text, [start, length, insert]) =>
            text.slice(0, start) + insert + text.slice(start + length),
          xml,
        );
        try {
          return parseGpx(mutated).stops.every(({ lat, label }) => Math.abs(lat) <= 90 && label);
        } catch (error) {
          return error instanceof GpxError;
        }
      }),
      getFuzzOptions(2_000),
    );
  });
});
