import { z } from "zod";
import { createStore } from "zustand/vanilla";

import { MS_PER_MINUTE } from "../../../domain/schedule/calendar";
import { curatedRouteDetailSchema, curatedRouteSchema } from "../../../domain/schemas/curatedRoute";
import type { AppServices } from "../../services/AppServices";
import { fetchPublicRoutes } from "../../services/fetchCuratedRoutes";
import type { Connectivity } from "../common/createConnectivity";
import { createNetworkTask } from "../common/createNetworkTask";

const CACHE_FILE_KEY = "curatedRoutes/public.json";
const REFRESH_INTERVAL_MS = 15 * MS_PER_MINUTE;

const publicRoutesSchema = z.object({
  routes: z.array(curatedRouteSchema),
  freeDetails: z.array(curatedRouteDetailSchema),
});

export interface CuratedRouteState {
  /** Null until the cache or the server provides it. */
  content: z.infer<typeof publicRoutesSchema> | null;
  isCacheRead: boolean;
  hasFetchFailed: boolean;
}

/**
 * The public part of the curated routes, cached in one file. At start-up it only fills a missing
 * cache; `open` reads the cache and refreshes it.
 */
export function createCuratedRouteController(services: AppServices, connectivity: Connectivity) {
  const { firebase, fileStore, reportError } = services;
  const store = createStore<CuratedRouteState>(() => ({
    content: null,
    isCacheRead: false,
    hasFetchFailed: false,
  }));
  let cachedText: string | null = null;
  let cacheRead: Promise<void> | null = null;
  let fetchedAt = 0;

  async function fetchAndCache() {
    // The age is negative after the clock is set back.
    if (Math.abs(Date.now() - fetchedAt) < REFRESH_INTERVAL_MS) return;
    if (!cacheRead && (await fileStore.getUri(CACHE_FILE_KEY))) return;
    const content = await fetchPublicRoutes(firebase).catch((error: unknown) => {
      store.setState({ hasFetchFailed: true });
      throw error;
    });
    store.setState({ hasFetchFailed: false });
    fetchedAt = Date.now();
    const text = JSON.stringify(content);
    // Unchanged routes keep their identity, so their lines are not decoded again.
    if (text === cachedText) return;
    store.setState({ content });
    await fileStore.write(CACHE_FILE_KEY, text);
    cachedText = text;
  }

  const refreshTask = createNetworkTask({ connectivity, reportError }, fetchAndCache);

  async function readCache() {
    try {
      const text = await fileStore.readText(CACHE_FILE_KEY);
      if (text === null || store.getState().content) return;
      store.setState({ content: publicRoutesSchema.parse(JSON.parse(text)) });
      cachedText = text;
    } catch (error) {
      // The next refresh replaces an unreadable cache.
      reportError(error);
    } finally {
      store.setState({ isCacheRead: true });
    }
  }

  return {
    store,
    start: refreshTask.start,
    /** Fetches the routes now, whatever their age. Never rejects. */
    refresh() {
      fetchedAt = 0;
      store.setState({ hasFetchFailed: false });
      return refreshTask.runNow();
    },
    /** Reads the cache once, then fetches the routes if REFRESH_INTERVAL_MS has passed. */
    async open() {
      cacheRead ??= readCache();
      await cacheRead;
      refreshTask.scheduleRun();
    },
  };
}
