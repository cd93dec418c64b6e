import { useMutation, useQuery } from "@tanstack/react-query";
import { useServices } from "../../contexts/RuntimeContext";
import type { BillingPlan, PurchaseOutcome, RestoreOutcome } from "../../services/Billing";

export type CheckoutOutcome = PurchaseOutcome | RestoreOutcome | "failed";

/** The plans on sale, and the state of the one purchase or restore that may run at a time. */
export function useCheckout() {
  const { billing } = useServices();
  const plans = useQuery({
    queryKey: ["billingPlans"],
    queryFn: () => billing.getPlans(),
    gcTime: 0,
  });
  const checkout = useMutation<CheckoutOutcome, Error, BillingPlan | "restore">({
    mutationFn: (request) =>
      request === "restore" ? billing.restore() : billing.purchase(request),
    gcTime: 0,
  });
  const isRestore = checkout.variables === "restore";
  const outcome: CheckoutOutcome | undefined = checkout.isError ? "failed" : checkout.data;
  return {
    plans,
    outcome,
    isPurchasing: checkout.isPending && !isRestore,
    isRestoring: checkout.isPending && isRestore,
    purchasePlan: (plan: BillingPlan) => checkout.mutate(plan),
    restorePurchase: () => checkout.mutate("restore"),
  };
}

export type Checkout = ReturnType<typeof useCheckout>;
