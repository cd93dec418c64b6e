import { createStore } from "zustand/vanilla";
import {
  createServerBilling,
  type Billing,
  type BillingPlan,
  type PurchaseOutcome,
} from "../../app/services/Billing";
import { MS_PER_DAY } from "../../domain/schedule/calendar";
import type { EmulatorConnection } from "../connectEmulators";
import { PROJECT_ID } from "../ports";

const PERIOD_DAYS = { month: 30, year: 365 };
const SAMPLE_PLANS: BillingPlan[] = [
  { id: "yearly", period: "year", priceLabel: "$49.99" },
  { id: "monthly", period: "month", priceLabel: "$7.99" },
];

export interface FakeBillingSettings {
  /** How the next purchases end. "failed" also fails a restore; "unavailable" hides the plans. */
  outcome: PurchaseOutcome | "failed";
  delayMs: number;
}

/** A store that charges nothing. It grants premium by writing to the Firestore emulator. */
export function createFakeBilling(firebase: EmulatorConnection) {
  const serverBilling = createServerBilling(firebase);
  const settings = createStore<FakeBillingSettings>(() => ({ outcome: "purchased", delayMs: 0 }));

  /** Sets the signed-in account's status. The emulator's "owner" token bypasses the rules. */
  async function setPremium(premium: boolean, premiumUntil: number | null = null) {
    const userId = firebase.auth.currentUser?.uid;
    if (!userId) throw new Error("setPremium requires a signed-in account.");
    const url =
      `http://${firebase.host}:${firebase.ports.firestore}/v1/projects/${PROJECT_ID}` +
      `/databases/(default)/documents/users/${userId}` +
      "?updateMask.fieldPaths=premium&updateMask.fieldPaths=premiumUntil";
    const fields = {
      premium: { booleanValue: premium },
      premiumUntil: premiumUntil === null ? { nullValue: null } : { integerValue: premiumUntil },
    };
    const response = await fetch(url, {
      method: "PATCH",
      headers: { authorization: "Bearer owner", "content-type": "application/json" },
      body: JSON.stringify({ fields }),
    });
    if (!response.ok) throw new Error(`The Firestore emulator returned HTTP ${response.status}.`);
    await serverBilling.getStatus();
  }

  async function simulateStoreRequest(): Promise<PurchaseOutcome> {
    const { outcome, delayMs } = settings.getState();
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (outcome === "failed") throw new Error("Simulated store failure.");
    return outcome;
  }

  const billing: Billing = {
    ...serverBilling,
    getPlans: async () => (settings.getState().outcome === "unavailable" ? [] : SAMPLE_PLANS),
    async purchase({ period }) {
      const outcome = await simulateStoreRequest();
      if (outcome === "purchased")
        await setPremium(true, Date.now() + PERIOD_DAYS[period] * MS_PER_DAY);
      return outcome;
    },
    async restore() {
      await simulateStoreRequest();
      return serverBilling.restore();
    },
  };
  return { ...billing, settings, setPremium };
}

export type FakeBilling = ReturnType<typeof createFakeBilling>;
