import { StyleSheet, View } from "react-native";

import type { Tone } from "../../constants/colors";
import { RADIUS, SPACING, TOUCH_TARGET } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { AppText } from "./AppText";
import { Button, type ButtonAction } from "./Button";
import { Icon, type IconName } from "./Icon";
import { PressableScale } from "./PressableScale";

const DEFAULT_ICONS: Record<Tone, IconName> = {
  primary: "information-circle",
  neutral: "information-circle",
  info: "information-circle",
  success: "checkmark-circle",
  warning: "warning",
  danger: "alert-circle",
};

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** A button below the text. Use either this or `onPress`. */
  action?: ButtonAction;
  /** Makes the whole notice a button, with a chevron. */
  onPress?: () => void;
  testID?: string;
}

export function Notice({
  tone = "info",
  icon,
  title,
  message,
  action,
  onPress,
  testID,
}: NoticeProps) {
  const { foreground, background } = useTheme().colors.tones[tone];
  const noticeStyle = [styles.notice, { backgroundColor: background }];
  const content = (
    <>
      <View style={styles.icon}>
        <Icon name={icon ?? DEFAULT_ICONS[tone]} size={18} color={foreground} />
      </View>
      <View style={styles.text}>
        {title ? (
          <AppText variant="labelStrong" color={foreground}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="label" color={foreground}>
            {message}
          </AppText>
        ) : null}
        {action && (
          <Button
            icon="arrow-forward"
            {...action}
            variant="plain"
            size="small"
            color={foreground}
            style={styles.action}
          />
        )}
      </View>
    </>
  );

  return onPress ? (
    <PressableScale onPress={() => onPress()} style={noticeStyle} testID={testID}>
      {content}
      <Icon name="chevron-forward" size={18} color={foreground} />
    </PressableScale>
  ) : (
    <View aria-live="polite" style={noticeStyle} testID={testID}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET.standard,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  icon: { alignSelf: "flex-start", paddingTop: 1 },
  text: { flex: 1 },
  action: {
    alignSelf: "flex-start",
    flexDirection: "row-reverse",
    paddingHorizontal: 0,
    marginBottom: -SPACING.md,
  },
});
