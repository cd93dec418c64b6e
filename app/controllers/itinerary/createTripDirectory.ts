import { createStore, type StoreApi } from "zustand/vanilla";
import type { Itinerary } from "../../../domain/schemas/itinerary";

type TripSource = Pick<StoreApi<{ records: Record<string, Itinerary> }>, "getState" | "subscribe">;

/** Every trip that can be downloaded and followed, whichever of the `sources` holds it. */
export function createTripDirectory(sources: readonly TripSource[]) {
  const store = createStore(() => ({ records: {} as Record<string, Itinerary> }));

  function mergeSources() {
    const entries = sources.flatMap((source) => Object.entries(source.getState().records));
    store.setState({ records: Object.fromEntries(entries) });
  }

  for (const source of sources) source.subscribe(mergeSources);

  return {
    store,
    getTrip: (tripId: string): Itinerary | undefined => store.getState().records[tripId],
  };
}

export type TripDirectory = ReturnType<typeof createTripDirectory>;
