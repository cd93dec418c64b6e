import type { ReactNode } from "react";
import { formatAge } from "../../../domain/format/dates";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { useNow } from "../../hooks/Common/useNow";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { Header } from "../Common/Header";

interface SharedTripHeaderProps {
  trip: Itinerary;
  right?: ReactNode;
}

export function SharedTripHeader({ trip, right }: SharedTripHeaderProps) {
  const navigation = useAppNavigation();
  const age = formatAge(useNow() - trip.updatedAt);
  return (
    <Header
      title={trip.title}
      subtitle={`Updated ${age}`}
      onBack={navigation.goBack}
      right={right}
    />
  );
}
