import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { type PaywallReason } from "../../../domain/entitlements/entitlements";
import { FREE_ITINERARY_LIMIT, FREE_OFFLINE_REGION_LIMIT } from "../../../domain/limits";
import { OVERLAY_COLORS } from "../../constants/colors";
import { RADIUS, SPACING } from "../../constants/layout";
import { AppText } from "../Common/AppText";
import { Landscape } from "../Common/Landscape";

const HEADLINES: Record<PaywallReason, string> = {
  itinerary_limit: `You've used your ${FREE_ITINERARY_LIMIT} free trips`,
  offline_region_limit: `You've used your ${FREE_OFFLINE_REGION_LIMIT} free download`,
  premium_pack: "This route is in a Premium pack",
};

interface PaywallHeroProps {
  reason: PaywallReason | null;
}

export function PaywallHero({ reason }: PaywallHeroProps) {
  return (
    <View style={styles.hero}>
      <Landscape kind="ranges" />
      <LinearGradient
        colors={["transparent", OVERLAY_COLORS.darkFill]}
        locations={[0.3, 0.75]}
        style={styles.shade}
      />
      <AppText accessibilityRole="header" variant="title" tone="onDark">
        {reason ? HEADLINES[reason] : "Go further, more often"}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { padding: SPACING.lg, paddingTop: 80, borderRadius: RADIUS.picture, overflow: "hidden" },
  shade: { position: "absolute", inset: 0 },
});
