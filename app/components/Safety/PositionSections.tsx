import { useIsFocused } from "@react-navigation/native";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { summarizeNearestServices } from "../../../domain/safety/nearestServices";
import { SPACING } from "../../constants/layout";
import { usePosition } from "../../hooks/Location/usePosition";
import { useServiceQuery } from "../../hooks/Safety/useServiceQuery";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { SectionHeader } from "../Common/SectionHeader";
import { EmergencyCard } from "./EmergencyCard";
import { ServiceList } from "./ServiceList";

/** The parts of Safety that a position fix re-renders. */
export function PositionSections() {
  const navigation = useAppNavigation();
  const fix = usePosition(useIsFocused());
  const query = useServiceQuery(fix);
  const services = useMemo(() => query && summarizeNearestServices(query), [query]);

  return (
    <>
      <EmergencyCard fix={fix} />
      <View testID="nearest-services" style={styles.section}>
        <SectionHeader title="Nearest, in a straight line" />
        <ServiceList
          fix={fix}
          services={services}
          accessibilityHint="Lists the next nearest"
          onPress={({ category }) => navigation.navigate("NearestServices", { category })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
