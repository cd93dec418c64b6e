import type { Firestore, Transaction } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import {
  createShareTokenContract,
  revokeShareTokenContract,
  shareTokenDocumentSchema,
} from "../../../domain/schemas/sharing";
import { assertAccountNotDeleted } from "../accounts/deletedAccounts";
import { defineCallable, type CallContext } from "../common/defineCallable";
import { generateToken } from "../common/tokens";

export function getShareTokenReference(firestore: Firestore, itineraryId: string) {
  return firestore.doc(`shareTokens/${itineraryId}`);
}

/** Another owner's itinerary gets the same error as a missing one. */
async function readOwnItinerary(
  transaction: Transaction,
  { firestore, userId }: CallContext,
  itineraryId: string,
): Promise<{ isDeleted: boolean }> {
  const [document] = await transaction.getAll(firestore.doc(`itineraries/${itineraryId}`), {
    fieldMask: ["ownerId", "isDeleted"],
  });
  if (document.get("ownerId") !== userId) {
    throw new HttpsError("not-found", `This account has no itinerary ${itineraryId}.`);
  }
  return { isDeleted: document.get("isDeleted") };
}

/** Returns the itinerary's current token, or creates one. */
export const createShareToken = defineCallable(
  createShareTokenContract,
  ({ itineraryId }, context) =>
    context.firestore.runTransaction(async (transaction) => {
      const { isDeleted } = await readOwnItinerary(transaction, context, itineraryId);
      if (isDeleted) throw new HttpsError("not-found", `Itinerary ${itineraryId} is deleted.`);
      const reference = getShareTokenReference(context.firestore, itineraryId);
      const stored = await transaction.get(reference);
      if (stored.exists) return { token: shareTokenDocumentSchema.parse(stored.data()).token };

      await assertAccountNotDeleted(transaction, context);
      const token = generateToken();
      transaction.create(reference, { ownerId: context.userId, token, createdAt: context.now });
      return { token };
    }),
);

/** Succeeds also when the itinerary has no token. */
export const revokeShareToken = defineCallable(
  revokeShareTokenContract,
  ({ itineraryId }, context) =>
    context.firestore.runTransaction(async (transaction) => {
      await readOwnItinerary(transaction, context, itineraryId);
      transaction.delete(getShareTokenReference(context.firestore, itineraryId));
      return {};
    }),
);
