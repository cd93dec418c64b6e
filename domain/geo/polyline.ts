import polylineCodec from "@mapbox/polyline";
import type { LatLng } from "../schemas/common";

export function encodePolyline(points: readonly LatLng[]): string {
  return polylineCodec.encode(points.map(({ lat, lng }) => [lat, lng]));
}

export function decodePolyline(polyline: string): LatLng[] {
  return polylineCodec.decode(polyline).map(([lat, lng]) => ({ lat, lng }));
}
