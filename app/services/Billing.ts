import { doc, getDoc } from "firebase/firestore/lite";
import { hasPremium } from "../../domain/entitlements/entitlements";
import { entitlementSchema, type Entitlement } from "../../domain/schemas/entitlement";
import type { FirebaseConnection } from "./FirebaseConnection";
import { BackendError, runRequest } from "./runRequest";

export interface BillingPlan {
  id: string;
  period: "month" | "year";
  /** The full renewal price, formatted by the store. */
  priceLabel: string;
}

/** `pending` is a purchase that awaits approval; the status listener reports its outcome. */
export type PurchaseOutcome = "purchased" | "pending" | "cancelled" | "unavailable";
export type RestoreOutcome = "restored" | "nothing_to_restore";

/** The subscription of the signed-in account. Each method rejects when its request fails. */
export interface Billing {
  getStatus(): Promise<Entitlement>;
  /** Empty when nothing can be bought. */
  getPlans(): Promise<BillingPlan[]>;
  purchase(plan: BillingPlan): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreOutcome>;
  /** Calls `listener` with each status that is learnt; returns the unsubscribe function. */
  subscribeToStatus(listener: StatusListener): () => void;
}

type StatusListener = (status: Entitlement, accountId: string) => void;

const FREE_STATUS: Entitlement = { premium: false, premiumUntil: null };

/** Reports the entitlement that the server holds. It is connected to no store and sells nothing. */
export function createServerBilling({ auth, firestore }: FirebaseConnection): Billing {
  const listeners = new Set<StatusListener>();

  async function getStatus() {
    await runRequest(() => auth.authStateReady());
    const accountId = auth.currentUser?.uid;
    if (!accountId) throw new BackendError("unauthenticated");
    const user = await runRequest(() => getDoc(doc(firestore, "users", accountId)));
    const status = entitlementSchema.safeParse(user.data()).data ?? FREE_STATUS;
    listeners.forEach((listener) => listener(status, accountId));
    return status;
  }

  return {
    getStatus,
    getPlans: async () => [],
    purchase: async () => "unavailable",
    restore: async () =>
      hasPremium(await getStatus(), Date.now()) ? "restored" : "nothing_to_restore",
    subscribeToStatus(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
