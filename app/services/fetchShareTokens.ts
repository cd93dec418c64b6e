import { collection, getDocs, query, where } from "firebase/firestore/lite";
import { shareTokenDocumentSchema } from "../../domain/schemas/sharing";
import type { FirebaseConnection } from "./FirebaseConnection";
import { assertSignedIn } from "./RemoteCollection";
import { runRequest } from "./runRequest";

/** The account's share tokens by itinerary id. Rejects with a `BackendError`. */
export async function fetchShareTokens(
  firebase: FirebaseConnection,
  accountId: string | null,
): Promise<Record<string, string>> {
  const ownerId = await assertSignedIn(firebase, accountId);
  const owned = query(
    collection(firebase.firestore, "shareTokens"),
    where("ownerId", "==", ownerId),
  );
  const { docs } = await runRequest(() => getDocs(owned));
  return Object.fromEntries(
    docs.map((document) => [document.id, shareTokenDocumentSchema.parse(document.data()).token]),
  );
}
