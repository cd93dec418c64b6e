import { useWindowDimensions } from "react-native";
import { MAX_FONT_SCALE } from "../../constants/typography";

/** True at the text sizes where side-by-side content stacks and decorative icons are omitted. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_FONT_SCALE.compact;
}
