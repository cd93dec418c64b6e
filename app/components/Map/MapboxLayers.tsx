import { BackgroundLayer, CircleLayer, LineLayer, ShapeSource } from "@rnmapbox/maps";
import type { FeatureCollection } from "geojson";
import { memo } from "react";

import { useTheme } from "../../contexts/ThemeContext";
import { STOP_DOT, type LineLayerStyle } from "./mapLayers";

/** The dark theme dims the one style, because a second style would need its own offline packs. */
const DARK_THEME_DIM_OPACITY = 0.6;

interface MapboxLayersProps {
  lineFeatures: FeatureCollection;
  lineLayers: LineLayerStyle[];
  stopFeatures: FeatureCollection;
  isDimmed: boolean;
  onLinePress?: (lineId: string) => void;
}

/** Memoised, because a ShapeSource serialises its whole shape on every render. */
export const MapboxLayers = memo(function MapboxLayers({
  lineFeatures,
  lineLayers,
  stopFeatures,
  isDimmed,
  onLinePress,
}: MapboxLayersProps) {
  const { colors } = useTheme();
  return (
    <>
      <BackgroundLayer
        id="saltbush-dim"
        style={{
          backgroundColor: colors.background,
          backgroundOpacity: isDimmed ? DARK_THEME_DIM_OPACITY : 0,
        }}
      />
      <ShapeSource
        id="saltbush-lines"
        shape={lineFeatures}
        onPress={onLinePress && (({ features }) => onLinePress(features[0].properties?.lineId))}
      >
        {lineLayers.map((layer) => (
          <LineLayer
            key={layer.id}
            id={`saltbush-${layer.id}`}
            filter={layer.filter}
            style={{
              lineColor: layer.color,
              lineWidth: layer.width,
              lineOpacity: layer.opacity,
              lineCap: layer.cap,
              lineJoin: "round",
              ...(layer.dashPattern && { lineDasharray: layer.dashPattern }),
            }}
          />
        ))}
      </ShapeSource>
      <ShapeSource id="saltbush-stops" shape={stopFeatures}>
        <CircleLayer
          id="saltbush-stop-dots"
          style={{
            circleColor: colors.primary,
            circleRadius: STOP_DOT.radius,
            circleStrokeColor: colors.map.casing,
            circleStrokeWidth: STOP_DOT.strokeWidth,
          }}
        />
      </ShapeSource>
    </>
  );
});
