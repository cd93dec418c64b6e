import { FieldValue, type Firestore } from "firebase-admin/firestore";
import {
  FOUNDING_REFERRER_BADGE,
  getActiveDayIndex,
  QUALIFYING_ACTIVE_DAY_COUNT,
} from "../../../domain/account/activeDays";
import { userSchema, type User } from "../../../domain/schemas/profile";
import { assertAccountNotDeleted } from "./deletedAccounts";

export interface AccountContext {
  firestore: Firestore;
  userId: string;
  now: number;
}

export function isActiveDayCounted({ lastActiveAt }: User, now: number): boolean {
  return lastActiveAt !== null && getActiveDayIndex(lastActiveAt) >= getActiveDayIndex(now);
}

/** Counts the day of `now` once, and grants the referrer's badge when the referral qualifies. */
export function countActiveDay(context: AccountContext): Promise<void> {
  const { firestore, userId, now } = context;
  const userReference = firestore.doc(`users/${userId}`);
  const referralReference = firestore.doc(`referrals/${userId}`);
  return firestore.runTransaction(async (transaction) => {
    await assertAccountNotDeleted(transaction, context);
    const [user, referral] = await transaction.getAll(userReference, referralReference);
    if (isActiveDayCounted(userSchema.parse(user.data()), now)) return;

    transaction.update(userReference, { lastActiveAt: now });
    if (!referral.exists || referral.get("qualified")) return;
    const activeDays: number = referral.get("activeDays") + 1;
    const qualified = activeDays >= QUALIFYING_ACTIVE_DAY_COUNT;
    transaction.update(referralReference, { activeDays, qualified });
    if (qualified) {
      transaction.update(firestore.doc(`users/${referral.get("referrerId")}`), {
        badges: FieldValue.arrayUnion(FOUNDING_REFERRER_BADGE),
      });
    }
  });
}
