import { useWindowDimensions } from "react-native";
import { NARROW_WIDTH } from "../../constants/layout";

const MAX_SIDE_PANEL_WIDTH = 360;
const SHORT_WINDOW_HEIGHT = 640;
const VERY_SHORT_WINDOW_HEIGHT = 375;

/** In landscape the cards stand in a panel at the left of the map. */
export function useFollowLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const isLandscape = width > height;
  const panelWidth = isLandscape ? Math.min(MAX_SIDE_PANEL_WIDTH, width * 0.55) : width;
  return {
    isLandscape,
    panelWidth,
    isNarrow: panelWidth / fontScale < NARROW_WIDTH || isLandscape,
    isShort: height < SHORT_WINDOW_HEIGHT,
    isVeryShort: height / fontScale < VERY_SHORT_WINDOW_HEIGHT,
  };
}
