import type { Firestore, Transaction } from "firebase-admin/firestore";
import type { User } from "../../../domain/schemas/profile";
import { generateCode } from "../common/tokens";
import { assertAccountNotDeleted } from "./deletedAccounts";

interface NewUser {
  userId: string;
  email: string | null;
  displayName: string;
  /** The code of the member who referred this user. */
  referralCode: string | null;
}

async function findUnusedReferralCode(transaction: Transaction, firestore: Firestore) {
  for (;;) {
    const code = generateCode();
    if (!(await transaction.get(firestore.doc(`referralCodes/${code}`))).exists) return code;
  }
}

/**
 * Creates `users/{userId}`, its referral code and its referral. This is the only place that
 * accepts a referral code. Returns false, and writes nothing, when the user already exists.
 */
export function createUserDocument(
  { userId, email, displayName, referralCode }: NewUser,
  { firestore, now }: { firestore: Firestore; now: number },
): Promise<boolean> {
  const userReference = firestore.doc(`users/${userId}`);
  return firestore.runTransaction(async (transaction) => {
    await assertAccountNotDeleted(transaction, { firestore, userId });
    const stored = await transaction.get(userReference);
    if (stored.get("referralCode")) return false;

    const referrer = referralCode
      ? await transaction.get(firestore.doc(`referralCodes/${referralCode}`))
      : null;
    const user: User = {
      email,
      displayName,
      referralCode: await findUnusedReferralCode(transaction, firestore),
      referredBy: referrer?.get("ownerId") ?? null,
      premium: false,
      premiumUntil: null,
      badges: [],
      createdAt: now,
      lastActiveAt: null,
    };
    // An operator may have granted an entitlement before the first sign-in.
    transaction.set(userReference, { ...user, ...stored.data() });
    transaction.create(firestore.doc(`referralCodes/${user.referralCode}`), { ownerId: userId });
    if (user.referredBy) {
      transaction.create(firestore.doc(`referrals/${userId}`), {
        referrerId: user.referredBy,
        refereeId: userId,
        createdAt: now,
        activeDays: 0,
        qualified: false,
      });
    }
    return true;
  });
}
