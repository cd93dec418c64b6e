import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  FREE_ITINERARY_LIMIT,
  FREE_OFFLINE_REGION_LIMIT,
  type PaywallReason,
} from "../../../domain/entitlements/entitlements";
import { OVERLAY_COLORS } from "../../constants/colors";
import { SCREEN_MARGIN, SPACING } from "../../constants/layout";
import { AppText } from "../Common/AppText";
import { IconButton } from "../Common/IconButton";
import { Landscape } from "../Common/Landscape";

const HEADLINES: Record<PaywallReason, string> = {
  itinerary_limit: `You've used your ${FREE_ITINERARY_LIMIT} free trips`,
  offline_region_limit: `You've used your ${FREE_OFFLINE_REGION_LIMIT} free download`,
  premium_pack: "This route is in a Premium pack",
};

interface PaywallHeroProps {
  reason: PaywallReason | null;
  onClose: () => void;
}

export function PaywallHero({ reason, onClose }: PaywallHeroProps) {
  const paddingTop = useSafeAreaInsets().top + SPACING.sm;
  return (
    <View style={[styles.hero, { paddingTop }]}>
      <Landscape kind="ranges" />
      <LinearGradient
        colors={["transparent", OVERLAY_COLORS.darkFill, OVERLAY_COLORS.darkFill]}
        locations={[0.2, 0.6, 1]}
        style={styles.shade}
      />
      <IconButton icon="close" label="Close" variant="light" onPress={onClose} />
      <View style={styles.titles}>
        <AppText variant="labelStrong" tone="onDark">
          Saltbush Premium
        </AppText>
        <AppText accessibilityRole="header" variant="largeTitle" tone="onDark">
          {reason ? HEADLINES[reason] : "Go further, more often"}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.xxxl, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.lg },
  shade: { position: "absolute", inset: 0 },
  titles: { gap: SPACING.xs },
});
