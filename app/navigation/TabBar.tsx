import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { StyleSheet, View } from "react-native";

import { AppText } from "../components/Common/AppText";
import { FadeInView } from "../components/Common/FadeInView";
import { Icon, type IconName } from "../components/Common/Icon";
import { PressableScale } from "../components/Common/PressableScale";
import { RADIUS, SPACING } from "../constants/layout";
import { MAX_FONT_SCALE } from "../constants/typography";
import { useTheme } from "../contexts/ThemeContext";
import { playSelectionHaptic } from "../services/haptics";

const TAB_ICONS: Record<string, { active: IconName; inactive: IconName } | undefined> = {
  Explore: { active: "compass", inactive: "compass-outline" },
  Trips: { active: "map", inactive: "map-outline" },
  Profile: { active: "person", inactive: "person-outline" },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  return (
    <View
      accessibilityRole="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.background,
          borderTopColor: colors.border,
          paddingBottom: Math.max(insets.bottom, SPACING.sm),
          paddingLeft: insets.left + SPACING.lg,
          paddingRight: insets.right + SPACING.lg,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const isActive = index === state.index;
        const icon = TAB_ICONS[route.name]?.[isActive ? "active" : "inactive"];
        const tone = isActive ? "primary" : "muted";

        function selectTab() {
          const event = navigation.emit({
            type: "tabPress",
            target: route.key,
            canPreventDefault: true,
          });
          if (isActive || event.defaultPrevented) return;
          playSelectionHaptic();
          navigation.navigate(route.name, route.params);
        }

        return (
          <PressableScale
            key={route.key}
            accessibilityRole="tab"
            accessibilityLabel={route.name}
            aria-selected={isActive}
            onPress={selectTab}
            style={styles.tab}
          >
            <View style={styles.tile}>
              {isActive && (
                <FadeInView
                  offsetY={SPACING.xs}
                  style={[styles.highlight, { backgroundColor: colors.tones.primary.background }]}
                />
              )}
              {icon && <Icon name={icon} size={22} tone={tone} />}
            </View>
            <AppText
              variant="captionStrong"
              tone={tone}
              maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
            >
              {route.name}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
  },
  tab: { flex: 1, alignItems: "center", gap: 2 },
  tile: {
    width: 48,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
  },
  highlight: { position: "absolute", inset: 0, borderRadius: RADIUS.control },
});
