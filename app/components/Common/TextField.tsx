import { use, useEffect, useState, type ReactNode, type Ref } from "react";
import {
  AccessibilityInfo,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from "react-native";

import { OVERLAY_COLORS, type ThemeColors } from "../../constants/colors";
import { RADIUS, SPACING } from "../../constants/layout";
import { FONT_FAMILY, TYPE_SCALE } from "../../constants/typography";
import { MaxFontScaleContext } from "../../contexts/MaxFontScaleContext";
import { useTheme } from "../../contexts/ThemeContext";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

function getFieldColors(colors: ThemeColors, onDark: boolean) {
  if (onDark) {
    const { text, mutedText, lightFill, errorText } = OVERLAY_COLORS;
    return { text, muted: mutedText, fill: lightFill, focus: text, error: errorText };
  }
  const { text, muted, surface, primary, tones } = colors;
  return { text, muted, fill: surface, focus: primary, error: tones.danger.foreground };
}

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  /** A unit after the value, such as "L". */
  suffix?: string;
  trailing?: ReactNode;
  onDark?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel = false,
  error,
  hint,
  icon,
  suffix,
  trailing,
  onDark = false,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, isDark } = useTheme();
  const maxFontScale = use(MaxFontScaleContext);
  const [isFocused, setIsFocused] = useState(false);
  const fieldColors = getFieldColors(colors, onDark);
  const focusBorderColor = isFocused ? fieldColors.focus : "transparent";
  const borderColor = error ? fieldColors.error : focusBorderColor;

  // iOS has no live regions.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View style={[styles.container, containerStyle]}>
      {!hideLabel && (
        <AppText variant="labelStrong" color={fieldColors.text}>
          {label}
        </AppText>
      )}
      <View style={[styles.field, { backgroundColor: fieldColors.fill, borderColor }]}>
        {icon && <Icon name={icon} color={fieldColors.muted} />}
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={isDark || onDark ? "dark" : "light"}
          maxFontSizeMultiplier={maxFontScale}
          placeholderTextColor={fieldColors.muted}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: fieldColors.text },
            style,
          ]}
          {...inputProps}
        />
        {suffix ? <AppText color={fieldColors.muted}>{suffix}</AppText> : null}
        {trailing}
      </View>
      {error ? (
        <AppText accessibilityRole="alert" variant="label" color={fieldColors.error}>
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color={fieldColors.muted}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 49,
    paddingVertical: SPACING.md,
    fontFamily: FONT_FAMILY.regular,
    fontSize: TYPE_SCALE.body.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, textAlignVertical: "top" },
});
