import type { Query } from "firebase-admin/firestore";
import { getAdminAuth } from "../common/firebase";
import { getSignInCodeReference } from "../signIn/signInCodes";
import type { AccountContext } from "./countActiveDay";
import { writeTombstone } from "./deletedAccounts";
import { findAuthUser } from "./findAuthUser";

const OWNED_COLLECTIONS = ["shareTokens", "itineraries", "referralCodes"];
const USER_KEYED_COLLECTIONS = ["referrals", "itineraryLocks", "appleTokens"];

async function listReferences(query: Query) {
  return (await query.select().get()).docs.map((document) => document.ref);
}

/** Deletes everything that is stored for `userId`, the Auth user last. Safe to repeat. */
export async function eraseAccount({ firestore, userId, now }: AccountContext): Promise<void> {
  await writeTombstone(firestore, userId, now);
  const authUser = await findAuthUser({ uid: userId });
  const queryByField = (collection: string, field: string) =>
    listReferences(firestore.collection(collection).where(field, "==", userId));

  const references = await Promise.all([
    ...OWNED_COLLECTIONS.map((collection) => queryByField(collection, "ownerId")),
    queryByField("referrals", "referrerId"),
    USER_KEYED_COLLECTIONS.map((collection) => firestore.doc(`${collection}/${userId}`)),
    authUser?.email ? [getSignInCodeReference(firestore, authUser.email)] : [],
  ]);
  const referees = await queryByField("users", "referredBy");
  await Promise.all([
    ...references.flat().map((reference) => reference.delete()),
    ...referees.map((referee) => referee.update({ referredBy: null })),
  ]);
  await firestore.recursiveDelete(firestore.doc(`users/${userId}`));
  if (authUser) await getAdminAuth().deleteUser(userId);
}
