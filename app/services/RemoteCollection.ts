import {
  collection,
  doc,
  getDocs,
  query,
  runTransaction,
  serverTimestamp,
  Timestamp,
  where,
  type Firestore,
  type Query,
} from "firebase/firestore/lite";
import type { z } from "zod";
import { syncMetadataSchema, type Edit, type WriteResult } from "../../domain/schemas/sync";
import { decideWrite } from "../../domain/sync/decideWrite";
import type { FirebaseConnection } from "./FirebaseConnection";
import { BackendError, runRequest } from "./runRequest";

const PULL_TIMEOUT_MS = 120_000;

export interface RemoteRecord<Value> {
  id: string;
  /** Null after deletion. */
  record: Value | null;
  revision: number;
  /** The server's clock, in epoch milliseconds. */
  syncedAt: number;
  /** The document fails this version's schema. `record` and `revision` then mean nothing. */
  isUnreadable?: boolean;
}

/** The server's side of a synced collection. Both methods reject with a `BackendError`. */
export interface RemoteCollection<Value> {
  /** A null `record` deletes. */
  write(id: string, record: Value | null, edit: Edit): Promise<WriteResult<Value>>;
  /** The records whose `syncedAt` is at least `cursor`. */
  listChanges(cursor: number): Promise<RemoteRecord<Value>[]>;
}

/** Flags a document that fails `recordSchema`, so that it cannot block the others. */
export async function listRemoteChanges<Value>(
  source: Query,
  recordSchema: z.ZodType<Value>,
  cursor: number,
): Promise<RemoteRecord<Value>[]> {
  const documentSchema = syncMetadataSchema.extend({ record: recordSchema.nullable() });
  const changed = query(source, where("syncedAt", ">=", Timestamp.fromMillis(cursor)));
  const { docs } = await runRequest(() => getDocs(changed), PULL_TIMEOUT_MS);
  return docs.map((document) => {
    const { id } = document;
    // The range filter matches only a Timestamp.
    const timestamp: Timestamp = document.get("syncedAt");
    const syncedAt = Math.floor(timestamp.toMillis());
    const { data } = documentSchema.safeParse(document.data());
    if (!data) return { id, record: null, revision: 0, syncedAt, isUnreadable: true };
    return { id, record: data.record, revision: data.revision, syncedAt };
  });
}

/** Throws a transient error unless the Auth SDK holds the session of `ownerId`. */
export async function assertSignedIn({ auth }: FirebaseConnection, ownerId: string | null) {
  await runRequest(() => auth.authStateReady());
  if (ownerId === null || auth.currentUser?.uid !== ownerId) {
    throw new BackendError("unauthenticated");
  }
  return ownerId;
}

function getOwnerCollection(firestore: Firestore, ownerId: string, name: string) {
  return collection(firestore, "users", ownerId, name);
}

/** `users/{accountId}/{name}`, which its owner writes directly under firestore.rules. */
export function createOwnerRemoteCollection<Value>(
  firebase: FirebaseConnection,
  accountId: string | null,
  name: string,
  recordSchema: z.ZodType<Value>,
): RemoteCollection<Value> {
  const { firestore } = firebase;
  return {
    async write(id, record, edit) {
      const ownerId = await assertSignedIn(firebase, accountId);
      const reference = doc(getOwnerCollection(firestore, ownerId, name), id);
      const commitWrite = () =>
        runRequest(() =>
          runTransaction<WriteResult<Value>>(firestore, async (transaction) => {
            const document = await transaction.get(reference);
            const stored = document.exists() ? syncMetadataSchema.parse(document.data()) : null;
            const decision = decideWrite(stored, { ownerId, edit, isDeletion: record === null });
            if (decision.action === "acknowledge") {
              return { status: "saved", revision: decision.revision };
            }
            if (decision.action === "conflict") {
              const storedRecord = recordSchema.parse(document.get("record"));
              return { status: "conflict", revision: decision.revision, record: storedRecord };
            }
            transaction.set(reference, {
              ...decision.metadata,
              record,
              syncedAt: serverTimestamp(),
            });
            return { status: "saved", revision: decision.metadata.revision };
          }),
        );
      // When another phone commits first, the rules' revision check denies the write before the
      // transaction can retry. The second attempt reads that revision and reports the conflict.
      return commitWrite().catch((error: unknown) => {
        if (error instanceof BackendError && error.code === "permission-denied")
          return commitWrite();
        throw error;
      });
    },
    async listChanges(cursor) {
      const ownerId = await assertSignedIn(firebase, accountId);
      return listRemoteChanges(getOwnerCollection(firestore, ownerId, name), recordSchema, cursor);
    },
  };
}
