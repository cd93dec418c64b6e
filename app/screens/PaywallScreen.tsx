import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { PolicyLinks } from "../components/Common/PolicyLinks";
import { Screen } from "../components/Common/Screen";
import { CheckoutActions } from "../components/Paywall/CheckoutActions";
import { PaywallHero } from "../components/Paywall/PaywallHero";
import { PlanSection } from "../components/Paywall/PlanSection";
import { PremiumBenefits } from "../components/Paywall/PremiumBenefits";
import { PremiumWelcome } from "../components/Paywall/PremiumWelcome";
import { SCREEN_MARGIN, SPACING } from "../constants/layout";
import { useAccount } from "../contexts/RuntimeContext";
import { useTheme } from "../contexts/ThemeContext";
import { useCheckout } from "../hooks/Paywall/useCheckout";
import { useIsPremium } from "../hooks/Paywall/useIsPremium";
import type { RootScreenProps } from "../navigation/routes";
import type { BillingPlan } from "../services/Billing";

export function PaywallScreen({ navigation, route }: RootScreenProps<"Paywall">) {
  const { colors } = useTheme();
  const { premium } = useAccount();
  const isPremium = useIsPremium();
  const checkout = useCheckout();
  const [chosenPlan, setChosenPlan] = useState<BillingPlan>();
  const selectedPlan = chosenPlan ?? checkout.plans.data?.[0];

  useEffect(() => {
    void premium.refreshStatus();
    // Settling on unmount covers every way of closing, and lets the action navigate.
    return premium.settleBlockedAction;
  }, [premium]);

  if (isPremium) return <PremiumWelcome />;
  return (
    <Screen
      scroll
      padded={false}
      edges={["bottom"]}
      testID="paywall"
      footer={<CheckoutActions checkout={checkout} selectedPlan={selectedPlan} />}
    >
      <PaywallHero reason={route.params.reason} onClose={navigation.goBack} />
      <View style={styles.content}>
        <PremiumBenefits />
        <PlanSection plans={checkout.plans} selectedPlan={selectedPlan} onSelect={setChosenPlan} />
        <PolicyLinks color={colors.muted} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md },
});
