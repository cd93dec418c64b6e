import { createStore } from "zustand/vanilla";
import { hasPremium } from "../../../domain/entitlements/entitlements";
import { MS_PER_DAY } from "../../../domain/schedule/calendar";
import { entitlementSchema, type Entitlement } from "../../../domain/schemas/entitlement";
import type { Billing } from "../../services/Billing";
import type { Storage } from "../../stores/recordStorage";
import { createNetworkTask, type NetworkTaskDependencies } from "../common/createNetworkTask";

const STATUS_ID = "current";
/** Timers overflow after 24 days, so a distant expiry is rechecked at this interval. */
const MAX_EXPIRY_DELAY_MS = MS_PER_DAY;

interface PremiumDependencies extends NetworkTaskDependencies {
  accountId: string | null;
  billing: Pick<Billing, "getStatus" | "subscribeToStatus">;
  storage: Storage;
  syncQueue: { retryRejected(): Promise<void> };
}

interface PremiumState {
  isPremium: boolean;
  /** The last status that `Billing` reported; null while it is unknown. */
  entitlement: Entitlement | null;
}

/** Caches the subscription status, which stays valid offline until its `premiumUntil`. */
export function createPremiumController(dependencies: PremiumDependencies) {
  const { accountId, billing, storage, syncQueue, reportError } = dependencies;
  const records = storage.openRecords("entitlement", entitlementSchema);
  const store = createStore<PremiumState>(() => ({ isPremium: false, entitlement: null }));
  const task = createNetworkTask(dependencies, async () => void (await billing.getStatus()));
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;
  let blockedAction: (() => void) | undefined;

  function applyEntitlement(entitlement: Entitlement | null) {
    const isPremium = hasPremium(entitlement, Date.now());
    store.setState({ entitlement, isPremium });
    clearTimeout(expiryTimer);
    if (isPremium && entitlement?.premiumUntil) {
      const delayMs = Math.min(entitlement.premiumUntil - Date.now(), MAX_EXPIRY_DELAY_MS);
      expiryTimer = setTimeout(refreshStatus, delayMs);
    }
  }

  async function refreshStatus() {
    applyEntitlement(store.getState().entitlement);
    await task.runNow();
  }

  function handleStatus(status: Entitlement, statusAccountId: string) {
    if (statusAccountId !== accountId) return;
    const wasPremium = store.getState().isPremium;
    applyEntitlement(status);
    records.save(STATUS_ID, status).catch(reportError);
    if (!wasPremium && store.getState().isPremium) syncQueue.retryRejected().catch(reportError);
  }

  return {
    store,
    /** Never rejects: the cached status stands when the request fails. */
    refreshStatus,
    setBlockedAction(action: (() => void) | undefined) {
      blockedAction = action;
    },
    /** Runs the blocked action if the account is now premium, and discards it otherwise. */
    settleBlockedAction() {
      const action = blockedAction;
      blockedAction = undefined;
      if (store.getState().isPremium) action?.();
    },
    async load() {
      const entitlement = await records.load(STATUS_ID);
      store.setState({ entitlement, isPremium: hasPremium(entitlement, Date.now()) });
    },
    start() {
      applyEntitlement(store.getState().entitlement);
      const unsubscribe = billing.subscribeToStatus(handleStatus);
      const stopTask = task.start();
      return () => {
        stopTask();
        unsubscribe();
        clearTimeout(expiryTimer);
      };
    },
  };
}
