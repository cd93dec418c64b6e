import { ALONG_TRIP_RADIUS_KM } from "../../../domain/search/alongTrip";
import type { SearchForm } from "../../hooks/Search/useSearchForm";
import { EmptyState } from "../Common/EmptyState";

interface NoMatchesProps {
  form: SearchForm;
  /** Set while the search is limited to a trip. */
  onSearchEverywhere?: () => void;
}

export function NoMatches({ form, onSearchEverywhere }: NoMatchesProps) {
  const isFiltered = form.chips.length > 0 || form.filterCount > 0;
  const actions = [
    onSearchEverywhere && { label: "Search all of Australia", onPress: onSearchEverywhere },
    isFiltered ? { label: "Clear filters", onPress: form.clearFilters } : undefined,
  ].filter(Boolean);

  function getMessage() {
    if (onSearchEverywhere) {
      return `Nothing listed within ${ALONG_TRIP_RADIUS_KM} km of your trip matches.`;
    }
    return isFiltered
      ? "Nothing listed matches these filters."
      : "Check the spelling, try the nearest town, or paste coordinates.";
  }

  return (
    <EmptyState
      compact
      landscape="plain"
      title="No stops found"
      message={getMessage()}
      action={actions[0]}
      secondaryAction={actions[1]}
    />
  );
}
