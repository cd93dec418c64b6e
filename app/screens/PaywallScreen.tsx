import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { Header } from "../components/Common/Header";
import { IconButton } from "../components/Common/IconButton";
import { PolicyLinks } from "../components/Common/PolicyLinks";
import { Screen } from "../components/Common/Screen";
import { CheckoutActions } from "../components/Paywall/CheckoutActions";
import { PaywallHero } from "../components/Paywall/PaywallHero";
import { PlanSection } from "../components/Paywall/PlanSection";
import { PremiumBenefits } from "../components/Paywall/PremiumBenefits";
import { PremiumWelcome } from "../components/Paywall/PremiumWelcome";
import { SPACING } from "../constants/layout";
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
      testID="paywall"
      header={
        <Header
          title="Premium"
          right={<IconButton icon="close" label="Close" onPress={navigation.goBack} />}
        />
      }
      footer={<CheckoutActions checkout={checkout} selectedPlan={selectedPlan} />}
      contentStyle={styles.content}
    >
      <PaywallHero reason={route.params.reason} />
      <PremiumBenefits />
      <PlanSection plans={checkout.plans} selectedPlan={selectedPlan} onSelect={setChosenPlan} />
      <PolicyLinks color={colors.muted} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
});
