import { useState } from "react";
import { useAccount } from "../../contexts/RuntimeContext";
import { useToast } from "../../contexts/ToastContext";
import { runRequest } from "../../services/runRequest";

/** The refresh continues after this; only the spinner ends. */
const SPINNER_TIMEOUT_MS = 10_000;

/** Pull-to-refresh on the Trips screen. */
export function useTripRefresh() {
  const account = useAccount();
  const { showToast } = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshTrips() {
    setIsRefreshing(true);
    await runRequest(account.refresh, SPINNER_TIMEOUT_MS).catch(() =>
      showToast({ message: "The signal is weak. Your trips are safe, and we'll keep trying." }),
    );
    setIsRefreshing(false);
  }

  return { isRefreshing, refreshTrips };
}
