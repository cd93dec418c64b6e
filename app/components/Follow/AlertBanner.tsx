import { StyleSheet, View } from "react-native";
import type { ColorPair } from "../../constants/colors";
import { RADIUS, SHADOWS, SPACING, TOUCH_TARGET } from "../../constants/layout";
import { AppText } from "../Common/AppText";
import { FadeInView } from "../Common/FadeInView";
import { Icon, type IconName } from "../Common/Icon";
import { PressableScale } from "../Common/PressableScale";

interface AlertBannerProps {
  title: string;
  message?: string;
  icon: IconName;
  /** Clockwise rotation of the icon, in degrees. */
  iconRotation?: number;
  colors: ColorPair;
  /** Makes the whole banner a button, marked with `action.icon`. */
  action?: { hint: string; icon: IconName; onPress: () => void };
}

export function AlertBanner({
  title,
  message,
  icon,
  iconRotation = 0,
  colors,
  action,
}: AlertBannerProps) {
  const { foreground, background } = colors;
  const bannerStyle = [styles.banner, { backgroundColor: background }];
  const content = (
    <>
      <View style={{ transform: [{ rotate: `${iconRotation}deg` }] }}>
        <Icon name={icon} size={28} color={foreground} />
      </View>
      <View style={styles.text}>
        <AppText variant="heading" color={foreground} tabular>
          {title}
        </AppText>
        {message ? (
          <AppText variant="label" color={foreground}>
            {message}
          </AppText>
        ) : null}
      </View>
    </>
  );
  return (
    <FadeInView offsetY={-SPACING.md}>
      {action ? (
        <PressableScale
          accessibilityHint={action.hint}
          onPress={() => action.onPress()}
          style={bannerStyle}
        >
          {content}
          <Icon name={action.icon} size={20} color={foreground} />
        </PressableScale>
      ) : (
        <View accessible accessibilityRole="alert" style={bannerStyle}>
          {content}
        </View>
      )}
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: TOUCH_TARGET.driving,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    ...SHADOWS.floating,
  },
  text: { flex: 1 },
});
