import { Timestamp, type Firestore, type Transaction } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import { MS_PER_DAY } from "../../../domain/schedule/calendar";

/** Longer than the hour for which a deleted account's ID token stays valid. */
const TOMBSTONE_LIFETIME_MS = MS_PER_DAY;

export function getTombstoneReference(firestore: Firestore, userId: string) {
  return firestore.doc(`deletedAccounts/${userId}`);
}

export async function writeTombstone(firestore: Firestore, userId: string, now: number) {
  const expiresAt = Timestamp.fromMillis(now + TOMBSTONE_LIFETIME_MS);
  await getTombstoneReference(firestore, userId).set({ expiresAt });
}

export function createAccountDeletedError(userId: string): HttpsError {
  return new HttpsError("unauthenticated", `Account ${userId} is deleted.`);
}

/** Call before creating a document for `userId`, so that a valid ID token cannot undo a deletion. */
export async function assertAccountNotDeleted(
  transaction: Transaction,
  { firestore, userId }: { firestore: Firestore; userId: string },
): Promise<void> {
  const tombstone = await transaction.get(getTombstoneReference(firestore, userId));
  if (tombstone.exists) throw createAccountDeletedError(userId);
}
