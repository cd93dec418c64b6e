import {
  profileSchema,
  userSchema,
  type Profile,
  type ReferralSummary,
  type User,
} from "../../../domain/schemas/profile";
import { countActiveDay, isActiveDayCounted, type AccountContext } from "./countActiveDay";
import { createUserDocument } from "./createUserDocument";
import { createAccountDeletedError } from "./deletedAccounts";
import { findAuthUser } from "./findAuthUser";

async function readOrCreateUser(context: AccountContext): Promise<User> {
  const { firestore, userId } = context;
  const reference = firestore.doc(`users/${userId}`);
  const stored = await reference.get();
  if (stored.get("referralCode")) return userSchema.parse(stored.data());

  const authUser = await findAuthUser({ uid: userId });
  if (!authUser) throw createAccountDeletedError(userId);
  const { email = null, displayName = "" } = authUser;
  await createUserDocument({ userId, email, displayName, referralCode: null }, context);
  return userSchema.parse((await reference.get()).data());
}

async function summarizeReferrals({ firestore, userId }: AccountContext): Promise<ReferralSummary> {
  const referrals = firestore.collection("referrals").where("referrerId", "==", userId);
  const [referred, qualified, leading] = await Promise.all([
    referrals.count().get(),
    referrals.where("qualified", "==", true).count().get(),
    referrals.where("qualified", "==", false).orderBy("activeDays", "desc").limit(1).get(),
  ]);
  return {
    referredCount: referred.data().count,
    qualifiedCount: qualified.data().count,
    leadingActiveDays: leading.docs[0]?.get("activeDays") ?? null,
  };
}

/** The body of `recordActiveDay`: creates a missing user, counts the day, returns the profile. */
export async function handleActiveDay(context: AccountContext): Promise<Profile> {
  const user = await readOrCreateUser(context);
  if (!isActiveDayCounted(user, context.now)) await countActiveDay(context);
  return profileSchema.parse({ ...user, referrals: await summarizeReferrals(context) });
}
