import { StyleSheet, View } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";
import { AppText } from "../Common/AppText";
import {
  LABEL_DIRECTIONS,
  LABEL_HEIGHT,
  LABEL_OFFSET,
  MAX_LABEL_WIDTH,
  type LabelSide,
} from "./annotationLayout";

function getOffsetStyle(side: LabelSide) {
  const { x, y } = LABEL_DIRECTIONS[side];
  if (y !== 0) return y < 0 ? styles.above : styles.below;
  return x < 0 ? styles.left : styles.right;
}

interface StopLabelProps {
  label: string;
  side: LabelSide;
}

export function StopLabel({ label, side }: StopLabelProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={getOffsetStyle(side)}>
      <View style={[styles.label, { backgroundColor: colors.raised }]}>
        <AppText variant="captionStrong" allowFontScaling={false} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  right: { paddingLeft: LABEL_OFFSET },
  left: { paddingRight: LABEL_OFFSET },
  above: { paddingBottom: LABEL_OFFSET },
  below: { paddingTop: LABEL_OFFSET },
  label: {
    maxWidth: MAX_LABEL_WIDTH,
    height: LABEL_HEIGHT,
    justifyContent: "center",
    paddingHorizontal: 5,
    borderRadius: 6,
    opacity: 0.92,
  },
});
