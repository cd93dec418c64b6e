import type {
  CollectionReference,
  DocumentData,
  Firestore,
  QueryDocumentSnapshot,
  WriteBatch,
} from "firebase-admin/firestore";
import { hashContent, isAsPublished } from "../../functions/src/catalog/editorDocuments";

const BATCH_SIZE = 500;

export type Write = (batch: WriteBatch) => void;

export interface SyncPlan {
  /** Creates and updates. */
  writes: Write[];
  /** Deletes the unedited documents that have left the files. */
  removals: Write[];
  /** Documents that were changed or added in the console. */
  editedDocuments: QueryDocumentSnapshot[];
  /** Ids that are in the files but were deleted in the console. */
  deletedIds: string[];
}

/**
 * Plans the writes that make `collection` match `contentById`, except where the console differs.
 * A write fails if its document changes after planning, so no edit is overwritten.
 * @param publishedIds The ids in the files at the last complete publish.
 */
export async function planSync(
  collection: CollectionReference,
  contentById: ReadonlyMap<string, DocumentData>,
  publishedIds: readonly string[],
): Promise<SyncPlan> {
  const plan: SyncPlan = { writes: [], removals: [], editedDocuments: [], deletedIds: [] };
  const { docs } = await collection.get();
  for (const document of docs) {
    const content = contentById.get(document.id);
    const precondition = { lastUpdateTime: document.updateTime };
    if (!isAsPublished(document.data())) plan.editedDocuments.push(document);
    else if (!content) plan.removals.push((batch) => batch.delete(document.ref, precondition));
    else if (hashContent(content) !== document.get("publishedHash")) {
      const data = { ...content, publishedHash: hashContent(content) };
      plan.writes.push((batch) => batch.update(document.ref, data, precondition));
    }
  }

  const existingIds = new Set(docs.map((document) => document.id));
  const wasPublished = new Set(publishedIds);
  for (const [id, content] of contentById) {
    if (existingIds.has(id)) continue;
    const data = { ...content, publishedHash: hashContent(content) };
    if (wasPublished.has(id)) plan.deletedIds.push(id);
    else plan.writes.push((batch) => batch.create(collection.doc(id), data));
  }
  return plan;
}

export async function commitWrites(
  firestore: Firestore,
  writes: readonly Write[],
  onProgress?: (writeCount: number) => void,
): Promise<void> {
  for (let offset = 0; offset < writes.length; offset += BATCH_SIZE) {
    const batch = firestore.batch();
    for (const write of writes.slice(offset, offset + BATCH_SIZE)) write(batch);
    await batch.commit();
    onProgress?.(Math.min(offset + BATCH_SIZE, writes.length));
  }
}
