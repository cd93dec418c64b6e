import { useMemo } from "react";
import type { ItineraryStop } from "../../../domain/schemas/itinerary";
import type { SearchQuery } from "../../../domain/schemas/search";
import { requiresPlace } from "../../../domain/search/placeFilter";
import type { ButtonAction } from "../../components/Common/Button";
import { createResultItem, type ResultSection } from "../../components/Search/resultSections";
import { useSearchOrigin } from "./useSearchOrigin";
import { useSearchResponse } from "./useSearchResponse";

const RESULT_COUNT = 40;

/**
 * The matches anywhere in the country, as one section. `sections` is null while there is no answer.
 *
 * @param lastStop Nearness is measured from here until the traveller selects "Near me".
 */
export function useNearbySections(
  formQuery: SearchQuery,
  lastStop: ItineraryStop | undefined,
  isEnabled: boolean,
) {
  const { origin, isAtPosition, isAwaitingPosition, requestPosition } = useSearchOrigin(lastStop);
  const near = origin?.point ?? null;
  const query = useMemo(() => ({ ...formQuery, near, limit: RESULT_COUNT }), [formQuery, near]);
  const isIdle = query.text === "" && !near && !requiresPlace(query);
  const { response, isWaiting, retry } = useSearchResponse(query, isEnabled && !isIdle);

  function createOriginAction(): ButtonAction | undefined {
    if (!isAtPosition) return { label: "Near me", onPress: () => requestPosition(true) };
    return lastStop && { label: "Near last stop", onPress: () => requestPosition(false) };
  }

  function createHeading(): Pick<ResultSection, "title" | "detail" | "action"> {
    if (response?.origin) return { title: `Near ${response.origin.name}`, detail: "Nearest first" };
    if (query.text !== "") {
      return { title: "Best matches", detail: origin ? `From ${origin.name}` : undefined };
    }
    const title = origin ? `Near ${origin.name}` : "Across Australia";
    return { title, action: createOriginAction() };
  }

  const data = useMemo(
    () => response?.results.map((result) => createResultItem(result, response.origin ?? near)),
    [response, near],
  );
  const section = data && { key: "results", ...createHeading(), data };
  const sections = section ? [section].filter(() => section.data.length > 0) : null;
  return { sections, isIdle, isWaiting, retry, isAwaitingPosition };
}
