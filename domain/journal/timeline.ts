import { formatCount, formatInteger } from "../format/quantities";
import { sumBy } from "../numbers";
import type { JournalEntry } from "../schemas/journal";

interface JournalTotals {
  km: number;
  /** Distinct dates that have an entry. */
  dayCount: number;
  photoCount: number;
}

/** Newest first. */
export function sortEntries(entries: readonly JournalEntry[]): JournalEntry[] {
  return [...entries].sort((first, second) => {
    if (first.date === second.date) return second.createdAt - first.createdAt;
    return first.date < second.date ? 1 : -1;
  });
}

export function computeTotals(entries: readonly JournalEntry[]): JournalTotals {
  return {
    km: sumBy(entries, (entry) => entry.km ?? 0),
    dayCount: new Set(entries.map((entry) => entry.date)).size,
    photoCount: new Set(entries.flatMap((entry) => entry.photoKeys)).size,
  };
}

/** "312.5", "1,250": unlike a route's distance, a logged one keeps its tenths. */
export function formatLoggedKm(km: number): string {
  const tenths = Math.round(km * 10);
  const fraction = tenths % 10;
  return formatInteger(Math.floor(tenths / 10)) + (fraction > 0 ? `.${fraction}` : "");
}

/** "3 entries and 12 photos", "1 entry". An entry and its draft count once. */
export function describeJournalSize(entries: readonly Pick<JournalEntry, "id" | "photoKeys">[]) {
  const entryText = formatCount(new Set(entries.map(({ id }) => id)).size, "entry", "entries");
  const photoCount = new Set(entries.flatMap(({ photoKeys }) => photoKeys)).size;
  return photoCount > 0 ? `${entryText} and ${formatCount(photoCount, "photo")}` : entryText;
}
