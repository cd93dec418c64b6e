import { useMemo, useState } from "react";
import type { VehicleClass } from "../../../domain/schemas/common";
import type { Facility } from "../../../domain/schemas/place";
import type { SearchQuery } from "../../../domain/schemas/search";
import type { SearchChip } from "../../constants/searchChips";

export interface TravelFilter {
  vehicleClass: VehicleClass | null;
  freeOnly: boolean;
  facilities: Facility[];
}

export const EMPTY_TRAVEL_FILTER: TravelFilter = {
  vehicleClass: null,
  freeOnly: false,
  facilities: [],
};

export function toggleMember<Member>(members: readonly Member[], member: Member): Member[] {
  return members.includes(member)
    ? members.filter((other) => other !== member)
    : [...members, member];
}

/** What the traveller has typed and selected on Stop Search. */
export function useSearchForm() {
  const [text, setText] = useState("");
  const [chips, setChips] = useState<SearchChip[]>([]);
  const [filter, setFilter] = useState(EMPTY_TRAVEL_FILTER);
  const trimmedText = text.trim();
  const query = useMemo<SearchQuery>(() => {
    const categories = Array.from(new Set(chips.flatMap((chip) => chip.categories)));
    return { text: trimmedText, categories, ...filter };
  }, [trimmedText, chips, filter]);

  return {
    text,
    setText,
    chips,
    toggleChip: (chip: SearchChip) => setChips((current) => toggleMember(current, chip)),
    filter,
    setFilter,
    filterCount:
      filter.facilities.length + (filter.freeOnly ? 1 : 0) + (filter.vehicleClass ? 1 : 0),
    clearFilters() {
      setChips([]);
      setFilter(EMPTY_TRAVEL_FILTER);
    },
    query,
  };
}

export type SearchForm = ReturnType<typeof useSearchForm>;
