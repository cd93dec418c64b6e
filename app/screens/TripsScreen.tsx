import { EmptyState } from "../components/Common/EmptyState";
import { Header } from "../components/Common/Header";
import { Screen } from "../components/Common/Screen";

export function TripsScreen() {
  return (
    <Screen edges={["top"]} header={<Header title="Trips" subtitle="Your plans, on this phone" />}>
      <EmptyState
        title="No trips yet – start one"
        message="Drop a few pins on the map, or copy a track from Explore."
      />
    </Screen>
  );
}
