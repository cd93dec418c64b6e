import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { formatAge } from "../../../domain/format/dates";
import { isFixStale } from "../../../domain/safety/describeFix";
import type { NearbyService } from "../../../domain/safety/nearestServices";
import type { PositionFix } from "../../../domain/schemas/position";
import { SPACING } from "../../constants/layout";
import { useRuntime } from "../../contexts/RuntimeContext";
import { useIsOnline } from "../../hooks/Common/useIsOnline";
import { useNow } from "../../hooks/Common/useNow";
import { useLocationAccess } from "../../hooks/Location/useLocationAccess";
import { canReceiveFixes } from "../../services/LocationService";
import { Notice } from "../Common/Notice";
import { Skeleton } from "../Common/Skeleton";
import { LocationPrompt } from "../Location/LocationPrompt";
import { ServiceRow } from "./ServiceRow";

interface ServiceListProps {
  fix: PositionFix | null;
  /** Null without a position or places. */
  services: NearbyService[] | null;
  accessibilityHint: string;
  onPress(service: NearbyService): void;
}

/** The rows of `services`, or the reason why there are none. */
export function ServiceList({ fix, services, accessibilityHint, onPress }: ServiceListProps) {
  const { catalog } = useRuntime();
  const status = useStore(catalog.store, (state) => state.placesStatus);
  const hasAccess = canReceiveFixes(useLocationAccess());
  const isOnline = useIsOnline();
  const now = useNow();
  const lacksPlaces = status === "failed" || (status !== "ready" && !isOnline);

  return (
    <View style={styles.list}>
      <LocationPrompt purpose="to find the nearest hospital, mechanic and roadhouse" />
      {!services && lacksPlaces && (
        <Notice
          tone="warning"
          icon="cloud-offline"
          title="Places aren't on this phone yet"
          message="They download by themselves once you have good signal and free space. After that, this works anywhere."
          action={
            isOnline ? { label: "Try again", icon: "refresh", onPress: catalog.refresh } : undefined
          }
        />
      )}
      {!services && !lacksPlaces && hasAccess && (
        <View accessible accessibilityLabel="Finding the nearest help" style={styles.list}>
          {[0, 1, 2].map((index) => (
            <Skeleton key={index} height={56} />
          ))}
        </View>
      )}
      {services && fix && isFixStale(fix, now) && (
        <Notice
          tone="warning"
          icon="time"
          message={`Measured from where you were ${formatAge(now - fix.timestamp)}.`}
        />
      )}
      {services?.length === 0 && <Notice message="None are listed in the places on this phone." />}
      {services && (
        <View>
          {services.map((service) => (
            <ServiceRow
              key={service.place.id}
              service={service}
              accessibilityHint={accessibilityHint}
              onPress={() => onPress(service)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});
