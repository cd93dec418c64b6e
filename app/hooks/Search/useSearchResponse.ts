import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { formatCoordinates } from "../../../domain/format/coordinates";
import {
  searchPlacesContract,
  type SearchQuery,
  type SearchResponse,
} from "../../../domain/schemas/search";
import { parseCoordinates } from "../../../domain/search/parseCoordinates";
import { searchIndex } from "../../../domain/search/searchIndex";
import { useRuntime } from "../../contexts/RuntimeContext";
import { useCatalogManifest } from "../Catalog/useCatalogManifest";
import { usePlaceIndex } from "../Catalog/usePlaceIndex";
import { useDebouncedValue } from "../Common/useDebouncedValue";
import { useCanSearchOnline } from "./useCanSearchOnline";

const DEBOUNCE_MS = 200;
/** A later answer would replace rows that the traveller is already reading. */
const TIMEOUT_WITH_SNAPSHOT_MS = 2_000;
const TIMEOUT_WITHOUT_SNAPSHOT_MS = 15_000;

/** Coordinates need no catalog. */
function createCoordinatesResponse(text: string): SearchResponse | null {
  const point = parseCoordinates(text);
  if (!point) return null;
  const name = formatCoordinates(point);
  return { results: [{ type: "coordinates", name, ...point }], origin: null };
}

/**
 * Answers each keystroke from the phone's snapshot, and asks `searchPlaces` when typing pauses.
 * Both run `searchIndex`, so the rows change only when the server has newer places.
 *
 * @param query Memoised. It is not searched while `isEnabled` is false.
 */
export function useSearchResponse(query: SearchQuery, isEnabled: boolean) {
  const { backend } = useRuntime();
  const index = usePlaceIndex();
  const version = useCatalogManifest()?.version;
  const usesServer = useCanSearchOnline() && isEnabled;
  const localResponse = useMemo(() => {
    if (!isEnabled) return null;
    return index ? searchIndex(index, query) : createCoordinatesResponse(query.text);
  }, [index, query, isEnabled]);

  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_MS);
  const isSettled = debouncedQuery === query;
  const timeoutMs = index ? TIMEOUT_WITH_SNAPSHOT_MS : TIMEOUT_WITHOUT_SNAPSHOT_MS;
  const server = useQuery({
    queryKey: [searchPlacesContract.name, version, debouncedQuery],
    queryFn: () => backend.call(searchPlacesContract, debouncedQuery, { timeoutMs }),
    enabled: usesServer && isSettled,
    placeholderData: keepPreviousData,
    // Each pause in typing is a new key, and few are repeated.
    gcTime: 0,
    retry: false,
  });

  const serverResponse = (usesServer && server.data) || null;
  const isServerCurrent = isSettled && server.isSuccess && !server.isPlaceholderData;
  return {
    response: isServerCurrent
      ? (serverResponse ?? localResponse)
      : (localResponse ?? serverResponse),
    isWaiting: usesServer && (!isSettled || server.isFetching),
    retry: () => void (usesServer && server.refetch()),
  };
}
