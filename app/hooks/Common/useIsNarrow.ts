import { useWindowDimensions } from "react-native";
import { NARROW_WIDTH } from "../../constants/layout";

/** True on a small phone, and on any phone whose text size leaves as little room. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
