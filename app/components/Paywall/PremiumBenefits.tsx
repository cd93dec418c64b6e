import { View } from "react-native";
import {
  FREE_ITINERARY_LIMIT,
  FREE_OFFLINE_REGION_LIMIT,
} from "../../../domain/entitlements/entitlements";
import { ListRow } from "../Common/ListRow";

const BENEFITS = [
  { icon: "map", title: "Unlimited trips", subtitle: `Free keeps ${FREE_ITINERARY_LIMIT}` },
  {
    icon: "cloud-download",
    title: "Download every trip",
    subtitle: `Free keeps ${FREE_OFFLINE_REGION_LIMIT} for when there's no signal`,
  },
  { icon: "trail-sign", title: "Premium route packs", subtitle: "Every track in Explore" },
] as const;

export function PremiumBenefits() {
  return (
    <View>
      {BENEFITS.map((benefit) => (
        <ListRow key={benefit.title} {...benefit} divider={false} />
      ))}
    </View>
  );
}
