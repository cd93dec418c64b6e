import { FREE_ITINERARY_LIMIT, FREE_OFFLINE_REGION_LIMIT } from "../limits";
import type { Entitlement } from "../schemas/entitlement";

export type PaywallReason = "itinerary_limit" | "offline_region_limit" | "premium_pack";

/** An unknown (null) entitlement has the free limits. */
export function hasPremium(entitlement: Entitlement | null, now: number): boolean {
  if (!entitlement?.premium) return false;
  return entitlement.premiumUntil === null || entitlement.premiumUntil > now;
}

export function canCreateItinerary(isPremium: boolean, itineraryCount: number): boolean {
  return isPremium || itineraryCount < FREE_ITINERARY_LIMIT;
}

export function canCreateOfflineRegion(isPremium: boolean, regionCount: number): boolean {
  return isPremium || regionCount < FREE_OFFLINE_REGION_LIMIT;
}

export function canOpenRoute(isPremium: boolean, premiumPack: string | null): boolean {
  return isPremium || premiumPack === null;
}
