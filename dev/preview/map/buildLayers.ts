import type { LayerSpecification } from "maplibre-gl";

import { STOP_DOT, type LineLayerStyle } from "../../../app/components/Map/mapLayers";
import type { ThemeColors } from "../../../app/constants/colors";

export function buildLayers(
  colors: ThemeColors,
  lineLayers: LineLayerStyle[],
): LayerSpecification[] {
  const { sea, land, boundary, road, casing } = colors.map;
  return [
    { id: "sea", type: "background", paint: { "background-color": sea } },
    {
      id: "land",
      type: "fill",
      source: "land",
      paint: { "fill-color": land, "fill-outline-color": boundary },
    },
    {
      id: "roads",
      type: "line",
      source: "roads",
      layout: { "line-join": "round" },
      paint: {
        "line-color": road,
        "line-width": ["interpolate", ["linear"], ["zoom"], 2, 0.5, 9, 2.5],
      },
    },
    {
      id: "borders",
      type: "line",
      source: "borders",
      paint: { "line-color": boundary, "line-dasharray": [3, 2] },
    },
    ...lineLayers.map((layer): LayerSpecification => ({
      id: layer.id,
      type: "line",
      source: "lines",
      filter: layer.filter,
      layout: { "line-cap": layer.cap, "line-join": "round" },
      paint: {
        "line-color": layer.color,
        "line-width": layer.width,
        "line-opacity": layer.opacity,
        ...(layer.dashPattern && { "line-dasharray": layer.dashPattern }),
      },
    })),
    {
      id: "stop-dots",
      type: "circle",
      source: "stops",
      paint: {
        "circle-color": colors.primary,
        "circle-radius": STOP_DOT.radius,
        "circle-stroke-color": casing,
        "circle-stroke-width": STOP_DOT.strokeWidth,
      },
    },
  ];
}
