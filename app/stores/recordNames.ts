/**
 * Every type of record in AsyncStorage. Each needs an example in tests/fixtures/schemaV1 and a row
 * in docs/data-formats.md.
 */
export const RECORD_NAMES = [
  "catalogManifest",
  "catalogParts",
  "checklists",
  "downloads",
  "entitlement",
  "followSessions",
  "forecasts",
  "itineraries",
  "journalDrafts",
  "journalEntries",
  "journalPhotos",
  "journalPicks",
  "pendingLinks",
  "profile",
  "routeDetails",
  "session",
  "settings",
  "sharedTrips",
  "shareTokens",
  "signInDraft",
  "syncCursors",
  "syncQueue",
  "tripSubscriptions",
  "vehicles",
] as const;

export type RecordName = (typeof RECORD_NAMES)[number];
