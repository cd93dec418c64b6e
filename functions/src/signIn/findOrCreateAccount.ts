import { FirebaseAuthError, type UserRecord } from "firebase-admin/auth";
import { MAX_DISPLAY_NAME_LENGTH } from "../../../domain/limits";
import { createUserDocument } from "../accounts/createUserDocument";
import { getTombstoneReference } from "../accounts/deletedAccounts";
import { eraseAccount } from "../accounts/eraseAccount";
import { findAuthUser } from "../accounts/findAuthUser";
import { getAdminAuth } from "../common/firebase";
import type { SignInContext } from "./signInGuards";

interface VerifiedIdentity {
  /** An address that the caller has proved to control. */
  email: string;
  displayName?: string;
  providerLink?: { providerId: string; providerUid: string };
}

async function createAuthUser(email: string): Promise<UserRecord> {
  try {
    return await getAdminAuth().createUser({ email, emailVerified: true });
  } catch (error) {
    const isConcurrentSignUp =
      error instanceof FirebaseAuthError && error.code === "auth/email-already-exists";
    const winner = isConcurrentSignUp ? await findAuthUser({ email }) : null;
    if (!winner?.emailVerified) throw error;
    return winner;
  }
}

/**
 * Anyone can create an unverified Auth user for any address and keep its credentials, so such a
 * user is erased, never inherited. So is one whose deletion was interrupted.
 */
async function findOrCreateAuthUser(
  { email, providerLink }: VerifiedIdentity,
  context: SignInContext,
): Promise<UserRecord> {
  const linked = providerLink && (await findAuthUser(providerLink));
  const user = linked ?? (await findAuthUser({ email }));
  if (!user) return createAuthUser(email);
  const tombstone = await getTombstoneReference(context.firestore, user.uid).get();
  if (user.emailVerified && !tombstone.exists) return user;
  await eraseAccount({ ...context, userId: user.uid });
  return createAuthUser(email);
}

/** Returns the one account of a verified identity, whichever method proved it. */
export async function findOrCreateAccount(
  identity: VerifiedIdentity,
  referralCode: string | null,
  context: SignInContext,
) {
  const { email, providerLink } = identity;
  const { uid: userId, providerData } = await findOrCreateAuthUser(identity, context);
  // Firebase links by e-mail address only for the domains that it trusts the provider with.
  if (providerLink && !providerData.some(({ uid }) => uid === providerLink.providerUid)) {
    const { providerId, providerUid } = providerLink;
    await getAdminAuth().updateUser(userId, {
      providerToLink: { providerId, uid: providerUid, email },
    });
  }
  const displayName = (identity.displayName ?? "").slice(0, MAX_DISPLAY_NAME_LENGTH);
  const user = { userId, email, displayName, referralCode };
  return { userId, isNewAccount: await createUserDocument(user, context) };
}
