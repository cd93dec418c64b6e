import { EmptyState } from "../components/Common/EmptyState";
import { Header } from "../components/Common/Header";
import { Screen } from "../components/Common/Screen";
import { RoutePlaceholder } from "../components/Explore/RoutePlaceholder";
import { RouteDetailContent } from "../components/RouteDetail/RouteDetailContent";
import { useCuratedRoutes } from "../hooks/Explore/useCuratedRoutes";
import type { RootScreenProps } from "../navigation/routes";

export function RouteDetailScreen({
  navigation,
  route: { params },
}: RootScreenProps<"RouteDetail">) {
  const { routes, status, refresh } = useCuratedRoutes();
  const curatedRoute = routes.find(({ id }) => id === params.routeId);
  if (curatedRoute) return <RouteDetailContent route={curatedRoute} onBack={navigation.goBack} />;

  return (
    <Screen scroll header={<Header title="Route" onBack={navigation.goBack} />}>
      {status === "ready" ? (
        <EmptyState
          title="This route is no longer listed"
          message="Any copy you made is still in Trips."
          action={{ label: "Go back", onPress: navigation.goBack }}
        />
      ) : (
        <RoutePlaceholder status={status} onRetry={refresh} />
      )}
    </Screen>
  );
}
