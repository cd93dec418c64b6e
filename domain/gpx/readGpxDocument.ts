import { XMLParser, XMLValidator } from "fast-xml-parser";
import { MAX_GPX_BYTES } from "../limits";
import type { LatLng } from "../schemas/common";
import { GpxError } from "./GpxError";

export interface GpxPoint extends LatLng {
  name: string | null;
}

export interface GpxDocument {
  name: string | null;
  waypoints: GpxPoint[];
  /** Every route in file order, with Garmin's extension points after the point that holds them. */
  routePoints: GpxPoint[];
  /** Every segment of every track, in file order. */
  trackPoints: GpxPoint[];
}

function getProperty(element: unknown, key: string): unknown {
  return typeof element === "object" && element !== null ? Reflect.get(element, key) : undefined;
}

/** The parser gives one child as a value and several as an array. */
function findElements(parent: unknown, ...path: string[]): unknown[] {
  return path.reduce<unknown[]>(
    (elements, tagName) => elements.flatMap((element) => getProperty(element, tagName) ?? []),
    [parent],
  );
}

function readName(element: unknown): string | null {
  const [name] = findElements(element, "name");
  return (typeof name === "string" && name.replace(/\s+/g, " ").trim()) || null;
}

function readCoordinate(element: unknown, attribute: string, limit: number): number {
  const text = getProperty(element, `@_${attribute}`);
  // Some devices write a decimal comma when their locale uses one.
  const value = typeof text === "string" && text ? Number(text.replace(",", ".")) : NaN;
  if (Math.abs(value) <= limit) return value;
  throw new GpxError(
    "invalid_coordinate",
    `GPX attribute ${attribute} must be a number from -${limit} to ${limit}, but is "${text}"`,
  );
}

function readPoint(element: unknown): GpxPoint {
  return {
    name: readName(element),
    lat: readCoordinate(element, "lat", 90),
    lng: readCoordinate(element, "lon", 180),
  };
}

function parseXml(xml: string): unknown {
  const validation = XMLValidator.validate(xml);
  if (validation !== true) {
    const { line, msg } = validation.err;
    throw new GpxError("malformed", `GPX file is not well-formed XML at line ${line}: ${msg}`);
  }
  const parser = new XMLParser({
    ignoreAttributes: (name) => name !== "lat" && name !== "lon",
    removeNSPrefix: true,
    parseTagValue: false,
    // Also decodes numeric character references, such as "&#39;".
    htmlEntities: true,
  });
  try {
    return parser.parse(xml);
  } catch (cause) {
    throw new GpxError("malformed", "GPX file has XML that the parser rejects", { cause });
  }
}

/** Reads GPX 1.0 or 1.1. Throws `GpxError`. */
export function readGpxDocument(xml: string): GpxDocument {
  if (xml.length > MAX_GPX_BYTES) {
    throw new GpxError("too_large", `GPX file is over the 20 MB limit: ${xml.length} characters`);
  }
  const [gpx] = findElements(parseXml(xml.trim()), "gpx");
  if (gpx === undefined) throw new GpxError("not_gpx", "XML root element must be <gpx>");

  const routes = findElements(gpx, "rte");
  const tracks = findElements(gpx, "trk");
  const namedElements = [...findElements(gpx, "metadata"), gpx, ...routes, ...tracks];
  return {
    name: namedElements.map(readName).find((name) => name !== null) ?? null,
    waypoints: findElements(gpx, "wpt").map(readPoint),
    routePoints: findElements(gpx, "rte", "rtept")
      .flatMap((point) => [
        point,
        ...findElements(point, "extensions", "RoutePointExtension", "rpt"),
      ])
      .map(readPoint),
    trackPoints: findElements(gpx, "trk", "trkseg", "trkpt").map(readPoint),
  };
}
