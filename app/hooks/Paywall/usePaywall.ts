import { useCallback } from "react";
import type { PaywallReason } from "../../../domain/entitlements/entitlements";
import { useAccount } from "../../contexts/RuntimeContext";
import { useAppNavigation } from "../../navigation/useAppNavigation";

/** `reason` is null when no limit was reached. `onUnlocked` runs after a successful purchase. */
type OpenPaywall = (reason: PaywallReason | null, onUnlocked?: () => void) => void;

export function usePaywall(): OpenPaywall {
  const { premium } = useAccount();
  const navigation = useAppNavigation();
  return useCallback<OpenPaywall>(
    (reason, onUnlocked) => {
      premium.setBlockedAction(onUnlocked);
      navigation.navigate("Paywall", { reason });
    },
    [premium, navigation],
  );
}
