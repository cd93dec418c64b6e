import { projectMercator, unprojectMercator, type Point } from "../../../domain/geo/mercator";
import { KM_PER_DEGREE, RADIANS_PER_DEGREE } from "../../../domain/geo/sphere";
import type { LatLng } from "../../../domain/schemas/common";
import type { MapCamera, MapInsets } from "../../services/MapView";

/** The world's width at zoom 0, in points, in both Mapbox and MapLibre. */
const WORLD_SIZE = 512;
const MAX_FIT_ZOOM = 11;
const MAX_FIT_MARGIN = 40;
const FIT_MARGIN_FRACTION = 0.1;
const MIN_UNCOVERED_SIZE = 80;

export interface Size {
  width: number;
  height: number;
}

export interface MapViewport {
  center: LatLng;
  zoom: number;
}

function computeFitScale(screenLength: number, worldLength: number): number {
  const uncoveredLength = Math.max(MIN_UNCOVERED_SIZE, screenLength);
  const margin = Math.min(MAX_FIT_MARGIN, uncoveredLength * FIT_MARGIN_FRACTION);
  return (uncoveredLength - 2 * margin) / worldLength;
}

function resolveTarget(camera: MapCamera, uncoveredSize: Size): { point: Point; zoom: number } {
  if ("center" in camera) return { point: projectMercator(camera.center), zoom: camera.zoom };
  const topLeft = projectMercator({ lat: camera.bounds.north, lng: camera.bounds.west });
  const bottomRight = projectMercator({ lat: camera.bounds.south, lng: camera.bounds.east });
  const scale = Math.min(
    computeFitScale(uncoveredSize.width, bottomRight.x - topLeft.x),
    computeFitScale(uncoveredSize.height, bottomRight.y - topLeft.y),
  );
  return {
    point: { x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 },
    zoom: Math.min(MAX_FIT_ZOOM, Math.log2(scale / WORLD_SIZE)),
  };
}

/** The viewport that centres the camera's target in the area that `insets` leave uncovered. */
export function computeViewport(
  camera: MapCamera,
  size: Size,
  insets: MapInsets = {},
): MapViewport {
  const { top = 0, right = 0, bottom = 0, left = 0 } = insets;
  const { point, zoom } = resolveTarget(camera, {
    width: size.width - left - right,
    height: size.height - top - bottom,
  });
  const scale = WORLD_SIZE * 2 ** zoom;
  const center = unprojectMercator({
    x: point.x + (right - left) / 2 / scale,
    y: point.y + (bottom - top) / 2 / scale,
  });
  return { center, zoom };
}

/** The ground distance that one point covers at the viewport's centre. */
export function computeKmPerPoint({ center, zoom }: MapViewport): number {
  return (
    (360 * KM_PER_DEGREE * Math.cos(center.lat * RADIANS_PER_DEGREE)) / (WORLD_SIZE * 2 ** zoom)
  );
}

/** Returns a function from a coordinate to points from the map's top-left corner. */
export function createScreenProjection(viewport: MapViewport, size: Size) {
  const scale = WORLD_SIZE * 2 ** viewport.zoom;
  const center = projectMercator(viewport.center);
  return function projectToScreen(coordinate: LatLng): Point {
    const { x, y } = projectMercator(coordinate);
    return {
      x: size.width / 2 + (x - center.x) * scale,
      y: size.height / 2 + (y - center.y) * scale,
    };
  };
}
