import { RADIUS } from "../../constants/layout";
import type { Checkout } from "../../hooks/Paywall/useCheckout";
import type { BillingPlan } from "../../services/Billing";
import { AppText } from "../Common/AppText";
import { Notice } from "../Common/Notice";
import { Skeleton } from "../Common/Skeleton";
import { PlanPicker } from "./PlanPicker";

interface PlanSectionProps {
  plans: Checkout["plans"];
  selectedPlan: BillingPlan | undefined;
  onSelect: (plan: BillingPlan) => void;
}

export function PlanSection({ plans, selectedPlan, onSelect }: PlanSectionProps) {
  if (plans.isPending) return <Skeleton height={92} radius={RADIUS.card} />;
  if (plans.isError) {
    return (
      <Notice
        tone="warning"
        title="Couldn't load the prices"
        message="Check your signal."
        action={{ label: "Try again", icon: "refresh", onPress: plans.refetch }}
      />
    );
  }
  if (!selectedPlan) {
    return (
      <Notice
        title="Premium isn't on sale in this version"
        message="If your account already has Premium, restore it below."
      />
    );
  }
  return (
    <>
      <PlanPicker plans={plans.data} selectedPlan={selectedPlan} onSelect={onSelect} />
      <AppText variant="caption" tone="muted" align="center">
        Renews each {selectedPlan.period} until you cancel in your app store&apos;s subscriptions.
        Saltbush works without Premium, and what you&apos;ve saved stays if it ends.
      </AppText>
    </>
  );
}
