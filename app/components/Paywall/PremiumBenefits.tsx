import { View } from "react-native";
import { FREE_ITINERARY_LIMIT, FREE_OFFLINE_REGION_LIMIT } from "../../../domain/limits";
import { ListRow } from "../Common/ListRow";

const BENEFITS = [
  {
    icon: "map",
    title: "Unlimited trips",
    subtitle: `The free plan holds ${FREE_ITINERARY_LIMIT}`,
  },
  {
    icon: "cloud-download",
    title: "Download every trip",
    subtitle: `The free plan downloads ${FREE_OFFLINE_REGION_LIMIT}`,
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
