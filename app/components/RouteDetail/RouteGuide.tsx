import { formatCount } from "../../../domain/format/quantities";
import type { CuratedRoute } from "../../../domain/schemas/curatedRoute";
import type { RouteDetailState } from "../../hooks/Explore/useRouteDetail";
import { usePaywall } from "../../hooks/Paywall/usePaywall";
import { Button } from "../Common/Button";
import { GradientCard } from "../Common/GradientCard";
import { Notice } from "../Common/Notice";
import { Skeleton } from "../Common/Skeleton";
import { RouteSection } from "./RouteSection";
import { RouteStops } from "./RouteStops";
import { RouteTips } from "./RouteTips";

interface RouteGuideProps {
  route: CuratedRoute;
  state: RouteDetailState;
}

/** The stops and tips, or the reason why they are not shown. */
export function RouteGuide({ route, state }: RouteGuideProps) {
  const openPaywall = usePaywall();
  switch (state.status) {
    case "ready":
      return (
        <>
          <RouteStops stops={state.detail.stops} />
          <RouteTips tips={state.detail.tips} />
        </>
      );
    case "locked":
      return (
        <GradientCard
          icon="lock-closed"
          title={`${formatCount(route.segments.length + 1, "stop")} and local tips`}
          message="These come with Premium. Road warnings are free for everyone."
        >
          <Button label="See Premium" variant="light" onPress={() => openPaywall("premium_pack")} />
        </GradientCard>
      );
    case "loading":
      return (
        <RouteSection title="Stops">
          <Skeleton height={44} />
          <Skeleton height={44} />
          <Skeleton height={44} />
        </RouteSection>
      );
    case "offline":
      return (
        <Notice
          icon="cloud-offline"
          title="Stops and tips need signal"
          message="Open this route once in range and they stay on this phone."
        />
      );
    case "failed":
      return (
        <Notice
          tone="warning"
          title="Stops and tips didn't load"
          action={{ label: "Try again", icon: "refresh", onPress: state.retry }}
        />
      );
  }
}
