import { useIsFocused } from "@react-navigation/native";
import { useMemo } from "react";
import { listNearestServices } from "../../domain/safety/nearestServices";
import { Header } from "../components/Common/Header";
import { Screen } from "../components/Common/Screen";
import { ServiceList } from "../components/Safety/ServiceList";
import { DataCredit } from "../components/Search/DataCredit";
import { SERVICE_LIST_TITLES } from "../constants/safety";
import { usePosition } from "../hooks/Location/usePosition";
import { useServiceQuery } from "../hooks/Safety/useServiceQuery";
import type { RootScreenProps } from "../navigation/routes";

const LISTED_SERVICE_COUNT = 10;

export function NearestServicesScreen({ navigation, route }: RootScreenProps<"NearestServices">) {
  const { category } = route.params;
  const fix = usePosition(useIsFocused());
  const query = useServiceQuery(fix);
  const services = useMemo(
    () => query && listNearestServices(query, category, LISTED_SERVICE_COUNT),
    [query, category],
  );

  return (
    <Screen
      scroll
      testID="nearest-services-screen"
      header={
        <Header
          title={SERVICE_LIST_TITLES[category]}
          subtitle="In a straight line. Roads can be far longer"
          onBack={navigation.goBack}
        />
      }
    >
      <ServiceList
        fix={fix}
        services={services}
        accessibilityHint="Shows it on the map"
        onPress={({ place }) =>
          navigation.navigate("PlaceDetail", { result: { type: "place", ...place } })
        }
      />
      <DataCredit />
    </Screen>
  );
}
