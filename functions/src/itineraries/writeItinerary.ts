import { FieldValue, type Transaction } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import { canCreateItinerary } from "../../../domain/entitlements/entitlements";
import { FREE_ITINERARY_LIMIT } from "../../../domain/limits";
import { ITINERARY_LIMIT_REASON, type Itinerary } from "../../../domain/schemas/itinerary";
import { syncMetadataSchema, type Edit, type WriteResult } from "../../../domain/schemas/sync";
import { decideWrite } from "../../../domain/sync/decideWrite";
import { assertAccountNotDeleted } from "../accounts/deletedAccounts";
import type { CallContext } from "../common/defineCallable";
import { readIsPremium } from "../common/readIsPremium";
import { getShareTokenReference } from "../sharing/shareTokens";

interface ItineraryWrite {
  /** The account that queued the write. A queue must not drain into the next account. */
  ownerId: string;
  itineraryId: string;
  edit: Edit;
  /** Null deletes the itinerary and leaves a tombstone for the owner's other phones. */
  itinerary: Itinerary | null;
}

async function assertBelowItineraryLimit(transaction: Transaction, context: CallContext) {
  const { firestore, userId, now } = context;
  const user = await transaction.get(firestore.doc(`users/${userId}`));
  if (readIsPremium(user, now)) return;

  // Every creation writes this document, so concurrent creations by one owner are serialised.
  const lockReference = firestore.doc(`itineraryLocks/${userId}`);
  await transaction.get(lockReference);
  // The lock keeps this count valid, so the query stays outside the transaction and locks no range.
  const itineraries = await firestore
    .collection("itineraries")
    .where("ownerId", "==", userId)
    .where("isDeleted", "==", false)
    .select()
    .limit(FREE_ITINERARY_LIMIT)
    .get();
  if (!canCreateItinerary(false, itineraries.size)) {
    const message = `A free account stores at most ${FREE_ITINERARY_LIMIT} itineraries.`;
    throw new HttpsError("failed-precondition", message, { reason: ITINERARY_LIMIT_REASON });
  }
  transaction.set(lockReference, { lastCreatedAt: now });
}

/** Checks owner, revision and free limit, and writes, in one transaction. */
export async function writeItinerary(
  { ownerId, itineraryId, edit, itinerary }: ItineraryWrite,
  context: CallContext,
): Promise<WriteResult<Itinerary>> {
  const { firestore, userId } = context;
  if (ownerId !== userId) {
    throw new HttpsError("unauthenticated", "ownerId does not match the ID token.");
  }
  const reference = firestore.doc(`itineraries/${itineraryId}`);
  return firestore.runTransaction(async (transaction) => {
    const document = await transaction.get(reference);
    if (!document.exists) await assertAccountNotDeleted(transaction, context);
    const stored = document.exists ? syncMetadataSchema.parse(document.data()) : null;
    if (stored && stored.ownerId !== userId) {
      throw new HttpsError("permission-denied", `Itinerary ${itineraryId} has another owner.`);
    }

    const decision = decideWrite(stored, { ownerId, edit, isDeletion: itinerary === null });
    if (decision.action === "acknowledge") return { status: "saved", revision: decision.revision };
    if (decision.action === "conflict") {
      return { status: "conflict", revision: decision.revision, record: document.get("record") };
    }

    const isCreation = itinerary !== null && (!stored || stored.isDeleted);
    if (isCreation) await assertBelowItineraryLimit(transaction, context);
    if (itinerary === null) transaction.delete(getShareTokenReference(firestore, itineraryId));
    transaction.set(reference, {
      ...decision.metadata,
      record: itinerary,
      syncedAt: FieldValue.serverTimestamp(),
    });
    return { status: "saved", revision: decision.metadata.revision };
  });
}
