import { StyleSheet, View } from "react-native";

import { RADIUS } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { AppText } from "../Common/AppText";
import { PIN_SIZE } from "./annotationLayout";

interface StopPinProps {
  number: number;
  selected?: boolean;
}

export function StopPin({ number, selected = false }: StopPinProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.pin,
        {
          backgroundColor: selected ? colors.text : colors.primary,
          borderColor: colors.map.casing,
        },
      ]}
    >
      <AppText
        variant="captionStrong"
        color={selected ? colors.background : colors.onPrimary}
        allowFontScaling={false}
        tabular
      >
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    minWidth: PIN_SIZE,
    height: PIN_SIZE,
    paddingHorizontal: 3,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    borderWidth: 2,
  },
});
