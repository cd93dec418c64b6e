import type { DocumentReference, Firestore } from "firebase-admin/firestore";
import { normalizePlan } from "../../../domain/itinerary/normalizePlan";
import { itinerarySchema, type Itinerary } from "../../../domain/schemas/itinerary";

interface SharedItineraryHeader {
  reference: DocumentReference;
  ownerId: string;
  revision: number;
}

/** Resolves `token` without transferring the plan. Null when it is revoked or never existed. */
export async function findSharedItinerary(
  firestore: Firestore,
  token: string,
): Promise<SharedItineraryHeader | null> {
  const matches = await firestore.collection("shareTokens").where("token", "==", token).get();
  if (matches.empty) return null;
  const reference = firestore.doc(`itineraries/${matches.docs[0].id}`);
  const [document] = await firestore.getAll(reference, {
    fieldMask: ["ownerId", "revision", "isDeleted"],
  });
  if (!document.exists || document.get("isDeleted")) return null;
  return { reference, ownerId: document.get("ownerId"), revision: document.get("revision") };
}

/** The plan alone, with `updatedAt` by the server's clock. Null when it has just been deleted. */
export async function readSharedItinerary({
  reference,
}: SharedItineraryHeader): Promise<{ itinerary: Itinerary; revision: number } | null> {
  const document = await reference.get();
  if (!document.get("record")) return null;
  const updatedAt = Math.floor(document.get("syncedAt").toMillis());
  return {
    itinerary: { ...normalizePlan(itinerarySchema.parse(document.get("record"))), updatedAt },
    revision: document.get("revision"),
  };
}
