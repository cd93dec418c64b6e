import Ionicons from "@expo/vector-icons/Ionicons";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

import { useTheme } from "../../contexts/ThemeContext";
import { getToneColor, type TextTone } from "./AppText";

type IoniconName = keyof typeof Ionicons.glyphMap;

/** A name that both families define resolves to Ionicons. */
export type IconName = IoniconName | keyof typeof MaterialCommunityIcons.glyphMap;

function isIoniconName(name: IconName): name is IoniconName {
  return name in Ionicons.glyphMap;
}

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  /** Overrides `tone`. */
  color?: string;
}

/** A decorative glyph, hidden from screen readers. */
export function Icon({ name, size = 20, tone = "default", color }: IconProps) {
  const { colors } = useTheme();
  const glyphProps = { size, color: color ?? getToneColor(colors, tone), "aria-hidden": true };
  return isIoniconName(name) ? (
    <Ionicons name={name} {...glyphProps} />
  ) : (
    <MaterialCommunityIcons name={name} {...glyphProps} />
  );
}
