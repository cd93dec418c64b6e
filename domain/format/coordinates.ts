import type { LatLng } from "../schemas/common";

/** "29.6456° S, 138.0636° E" */
export function formatCoordinates({ lat, lng }: LatLng): string {
  const latText = `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? "S" : "N"}`;
  return `${latText}, ${Math.abs(lng).toFixed(4)}° ${lng < 0 ? "W" : "E"}`;
}
