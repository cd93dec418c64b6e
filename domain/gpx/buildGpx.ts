import { XMLBuilder } from "fast-xml-parser";
import { decodePolyline } from "../geo/polyline";
import type { LatLng } from "../schemas/common";
import type { Itinerary } from "../schemas/itinerary";

/** Garmin devices refuse the file unless this is exact, including `http`. */
const GPX_NAMESPACE = "http://www.topografix.com/GPX/1/1";
/** Characters that XML 1.0 cannot hold, even escaped. */
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\uFFFD]/g;

function toXmlText(text: string): string {
  return text.replace(NON_XML_CHARACTERS, "");
}

/** `xsd:decimal` has no exponent, which `String` gives to values below 1e-6. */
function toDecimal(degrees: number): string {
  return Math.abs(degrees) < 1e-6 ? "0" : String(degrees);
}

function toAttributes({ lat, lng }: LatLng) {
  return { "@_lat": toDecimal(lat), "@_lon": toDecimal(lng) };
}

/** GPX 1.1, with the stops as waypoints and as a route, and the road as a track. */
export function buildGpx(trip: Pick<Itinerary, "title" | "stops" | "geometry">): string {
  const name = toXmlText(trip.title);
  const points = trip.stops.map((stop) => ({ ...toAttributes(stop), name: toXmlText(stop.label) }));
  const trackPoints = (trip.geometry ?? []).flatMap(({ polyline }, legIndex) =>
    decodePolyline(polyline).slice(legIndex === 0 ? 0 : 1),
  );
  const builder = new XMLBuilder({
    ignoreAttributes: false,
    format: true,
    suppressEmptyNode: true,
  });
  return builder.build({
    "?xml": { "@_version": "1.0", "@_encoding": "UTF-8" },
    gpx: {
      "@_version": "1.1",
      "@_creator": "Saltbush",
      "@_xmlns": GPX_NAMESPACE,
      metadata: { name },
      wpt: points,
      rte: { name, rtept: points },
      trk: trackPoints.length > 0 ? { name, trkseg: { trkpt: trackPoints.map(toAttributes) } } : [],
    },
  });
}

/** "Burke-Wills.gpx" */
export function buildGpxFileName(title: string): string {
  const words = title.match(/[A-Za-z0-9\u00C0-\u024F]+/g) ?? ["trip"];
  return `${words.join("-").slice(0, 60)}.gpx`;
}
