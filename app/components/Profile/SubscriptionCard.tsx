import { useStore } from "zustand";
import { FREE_ITINERARY_LIMIT, FREE_OFFLINE_REGION_LIMIT } from "../../../domain/limits";
import { formatDateWithYear } from "../../../domain/format/dates";
import { getDeviceDate } from "../../../domain/schedule/calendar";
import { useAccount } from "../../contexts/RuntimeContext";
import { usePaywall } from "../../hooks/Paywall/usePaywall";
import { Button } from "../Common/Button";
import { GradientCard } from "../Common/GradientCard";

export function SubscriptionCard() {
  const { isPremium, entitlement } = useStore(useAccount().premium.store);
  const openPaywall = usePaywall();
  const premiumUntil = entitlement?.premiumUntil;
  const endDate = premiumUntil ? formatDateWithYear(getDeviceDate(premiumUntil)) : null;

  if (isPremium) {
    return (
      <GradientCard
        tone="success"
        icon="star"
        overline="Your plan"
        title="Premium"
        message={endDate ? `Active until ${endDate}` : "Every trip, download and route pack"}
      />
    );
  }
  return (
    <GradientCard
      icon="map"
      overline="Your plan"
      title="Free"
      message={
        entitlement?.premium
          ? `Premium ran to ${endDate}. Everything you saved is still here.`
          : `${FREE_ITINERARY_LIMIT} trips and ${FREE_OFFLINE_REGION_LIMIT} offline download`
      }
    >
      <Button label="See Premium" variant="light" size="small" onPress={() => openPaywall(null)} />
    </GradientCard>
  );
}
