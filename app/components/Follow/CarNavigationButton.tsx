import { useState } from "react";
import { Platform } from "react-native";
import {
  buildAppleMapsUrl,
  buildGoogleMapsUrl,
  MAX_WAYPOINT_COUNT,
  mayIncludeUnsealedRoad,
  splitIntoSections,
} from "../../../domain/carNavigation/handoff";
import type { Itinerary, ItineraryStop } from "../../../domain/schemas/itinerary";
import { useExternalLink } from "../../hooks/Common/useExternalLink";
import { ActionSheet } from "../Common/ActionSheet";
import { Button } from "../Common/Button";

function describeSection(section: ItineraryStop[]) {
  const first = section[0];
  const last = section[section.length - 1];
  return first === last
    ? { label: `Stop ${last.order + 1}`, subtitle: last.label }
    : {
        label: `Stops ${first.order + 1} to ${last.order + 1}`,
        subtitle: `${first.label} to ${last.label}`,
      };
}

interface CarNavigationButtonProps {
  trip: Itinerary;
  /** Omits the stops before this index, which the traveller has passed. */
  firstStopIndex?: number;
  size?: "small" | "medium" | "large";
}

export function CarNavigationButton({
  trip,
  firstStopIndex = 0,
  size = "small",
}: CarNavigationButtonProps) {
  const { openApp } = useExternalLink();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const stops = trip.stops.slice(firstStopIndex);
  if (stops.length === 0) return null;

  const isIos = Platform.OS === "ios";
  const appName = isIos ? "Apple Maps" : "Google Maps";
  const destination = stops[stops.length - 1];
  const sections = splitIntoSections(stops);
  const notes = [
    isIos && stops.length > 1 && `Apple Maps gets only the last stop, ${destination.label}.`,
    mayIncludeUnsealedRoad(stops) && `${appName} picks its own roads.`,
  ].filter(Boolean);

  function sendTrip() {
    if (isIos) openApp(buildAppleMapsUrl(destination), appName);
    else if (sections.length === 1) openApp(buildGoogleMapsUrl(stops), appName);
    else setIsSheetVisible(true);
  }

  return (
    <>
      <Button
        label="Send to car navigation"
        caption={notes.join(" ")}
        icon="car-outline"
        variant="tinted"
        size={size}
        onPress={sendTrip}
      />
      <ActionSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Send a section"
        subtitle={`Google Maps takes ${MAX_WAYPOINT_COUNT + 1} stops at a time. Send the next section when you reach the end of one.`}
        actions={sections.map((section) => ({
          ...describeSection(section),
          icon: "navigate",
          onPress: () => openApp(buildGoogleMapsUrl(section), appName),
        }))}
      />
    </>
  );
}
