import type { DocumentData } from "firebase-admin/firestore";
import { hashText } from "../common/tokens";

/**
 * The collections that an editor changes in the console. `datasetPlaces` has no trigger on
 * creation, so publishing a national dataset starts no function; new places go in `places`.
 */
export const COLLECTIONS = {
  places: "places",
  datasetPlaces: "datasetPlaces",
  routeSources: "routeSources",
  roadOverrides: "roadOverrides",
  /** Server-written: one empty document for each deleted document of `datasetPlaces`. */
  deletedPlaces: "deletedPlaces",
} as const;

/** A document id cannot contain a slash. */
export function toDocumentId(id: string): string {
  return id.replaceAll("%", "%25").replaceAll("/", "%2F");
}

function sortKeys(_key: string, value: unknown): unknown {
  if (typeof value !== "object" || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** Independent of key order, which Firestore does not keep. */
export function hashValue(value: unknown): string {
  return hashText(JSON.stringify(value, sortKeys));
}

/** Hashes the editor's fields, without those that the server maintains. */
export function hashContent(data: DocumentData): string {
  const { publishedHash, isEdited, validationError, ...content } = data;
  return hashValue(content);
}

/** True when the content is what `catalog publish` last wrote to the document. */
export function isAsPublished(data: DocumentData): boolean {
  return hashContent(data) === data.publishedHash;
}

/** False for a write by `catalog publish` or by a rebuild. An absent document is undefined. */
export function isConsoleEdit(before: DocumentData | undefined, after: DocumentData | undefined) {
  if (!after) return true;
  if (before && hashContent(before) === hashContent(after)) return false;
  return !isAsPublished(after) || (before !== undefined && !isAsPublished(before));
}
