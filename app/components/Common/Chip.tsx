import { StyleSheet } from "react-native";

import { RADIUS, SPACING, TOUCH_TARGET } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { PressableScale } from "./PressableScale";

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected = false,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps) {
  const { colors } = useTheme();
  const contentColor = selected ? colors.onPrimary : colors.text;
  return (
    <PressableScale
      accessibilityLabel={accessibilityLabel}
      aria-selected={selected}
      onPress={() => onPress()}
      style={[
        styles.chip,
        selected
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { backgroundColor: colors.raised, borderColor: colors.border },
      ]}
    >
      {icon && <Icon name={icon} size={16} color={contentColor} />}
      <AppText variant="labelStrong" color={contentColor} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={contentColor} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: TOUCH_TARGET.standard,
    paddingHorizontal: SPACING.lg - 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
