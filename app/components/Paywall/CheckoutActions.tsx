import type { Tone } from "../../constants/colors";
import { useIsOnline } from "../../hooks/Common/useIsOnline";
import type { Checkout, CheckoutOutcome } from "../../hooks/Paywall/useCheckout";
import { useIsSignedIn } from "../../hooks/SignIn/useIsSignedIn";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import type { BillingPlan } from "../../services/Billing";
import { Button } from "../Common/Button";
import { Notice } from "../Common/Notice";

const OUTCOME_NOTICES: Partial<Record<CheckoutOutcome, { tone: Tone; message: string }>> = {
  pending: { tone: "info", message: "Waiting for approval. Premium starts as soon as it's given." },
  cancelled: { tone: "neutral", message: "Purchase cancelled. You haven't been charged." },
  failed: { tone: "danger", message: "That didn't go through. Check your signal and try again." },
  unavailable: { tone: "info", message: "Premium can't be bought in this version." },
  nothing_to_restore: { tone: "neutral", message: "This account has no Premium to restore." },
};

interface CheckoutActionsProps {
  checkout: Checkout;
  selectedPlan: BillingPlan | undefined;
}

export function CheckoutActions({ checkout, selectedPlan }: CheckoutActionsProps) {
  const { outcome, isPurchasing, isRestoring } = checkout;
  const navigation = useAppNavigation();
  const isSignedIn = useIsSignedIn();
  const isOnline = useIsOnline();
  const notice = outcome && OUTCOME_NOTICES[outcome];

  if (!isSignedIn) {
    return <Button label="Sign in to get Premium" onPress={() => navigation.navigate("SignIn")} />;
  }
  if (!isOnline) {
    return <Notice tone="warning" icon="cloud-offline" message="No signal. Try again in range." />;
  }
  return (
    <>
      {notice && <Notice {...notice} />}
      {selectedPlan && (
        <Button
          label={`Subscribe for ${selectedPlan.priceLabel} a ${selectedPlan.period}`}
          loading={isPurchasing}
          disabled={isRestoring}
          onPress={() => checkout.purchasePlan(selectedPlan)}
        />
      )}
      <Button
        label="Restore purchase"
        variant={selectedPlan ? "plain" : "tinted"}
        size="small"
        loading={isRestoring}
        disabled={isPurchasing}
        onPress={checkout.restorePurchase}
      />
    </>
  );
}
