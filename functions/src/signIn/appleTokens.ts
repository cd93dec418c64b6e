import { logger } from "firebase-functions";
import type { AccountContext } from "../accounts/countActiveDay";
import { createOpenIdClient } from "./openIdClient";

/** Keeps Apple's refresh token for one purpose: Apple requires its revocation at deletion. */
export async function storeAppleToken(refreshToken: string, { firestore, userId }: AccountContext) {
  await firestore.doc(`appleTokens/${userId}`).set({ refreshToken });
}

/** A failure at Apple is logged and does not stop the account's deletion. */
export async function revokeAppleToken({ firestore, userId }: AccountContext): Promise<void> {
  const stored = await firestore.doc(`appleTokens/${userId}`).get();
  if (!stored.exists) return;
  try {
    await (await createOpenIdClient("apple")).revokeRefreshToken(stored.get("refreshToken"));
  } catch (error) {
    logger.error("Apple did not revoke the refresh token of a deleted account.", error);
  }
}
