import { createAccount, createUniqueEmail } from "../../dev/stack/accounts";
import { getEmulatorAdmin } from "../../dev/stack/admin";
import { recordActiveDayContract } from "../../domain/schemas/profile";
import { callFunction } from "../support/callFunction";
import {
  createMember,
  readDocument,
  recordActiveDayAt,
  recordActiveDays,
  requestCode,
  signInByEmail,
  verifyCode,
} from "../support/signIn";
import { retryRequest } from "../support/retryRequest";

async function createReferral() {
  const referrer = await createMember();
  return { referrer, referee: await signInByEmail({ referralCode: referrer.referralCode }) };
}

async function readActiveDays(refereeId: string) {
  return (await readDocument(`referrals/${refereeId}`)).activeDays;
}

test("recordActiveDay creates the user of an account that has none, keeping its premium", async () => {
  const account = await createAccount({ isPremium: true });
  const { referralCode } = await callFunction(recordActiveDayContract, null, account);
  expect(await readDocument(`users/${account.userId}`)).toMatchObject({
    referralCode,
    premium: true,
  });
});

test("a mistyped referral code can be corrected with the same sign-in code", async () => {
  const referrer = await createMember();
  const email = createUniqueEmail();
  const { code } = await requestCode(email);
  await expect(verifyCode(email, code, "00000000")).rejects.toMatchObject({ httpStatus: 404 });
  await verifyCode(email, code, referrer.referralCode.toLowerCase());
  const { referrals } = await callFunction(recordActiveDayContract, null, referrer);
  expect(referrals).toEqual({ referredCount: 1, qualifiedCount: 0, leadingActiveDays: 0 });
});

test("an existing member cannot add a referral code", async () => {
  const [referrer, member] = [await createMember(), await createMember()];
  await signInByEmail({ email: member.email, referralCode: referrer.referralCode });
  expect(await readDocument(`referrals/${member.userId}`)).toBeUndefined();
});

test("a member cannot use their own code", async () => {
  const member = await createMember();
  await signInByEmail({ email: member.email, referralCode: member.referralCode });
  expect(await readDocument(`users/${member.userId}`)).toMatchObject({ referredBy: null });
});

test("a new day starts at midnight in Brisbane", async () => {
  const { referee } = await createReferral();
  await recordActiveDayAt(referee.userId, Date.parse("2030-01-05T00:00+10:00"));
  await recordActiveDayAt(referee.userId, Date.parse("2030-01-05T23:59+10:00"));
  expect(await readActiveDays(referee.userId)).toBe(1);
  await recordActiveDayAt(referee.userId, Date.parse("2030-01-06T00:00+10:00"));
  expect(await readActiveDays(referee.userId)).toBe(2);
});

test("concurrent calls count one day", async () => {
  const { referee } = await createReferral();
  await Promise.all(
    [1, 2, 3].map(() => retryRequest(() => recordActiveDays(referee.userId, 1, 1))),
  );
  expect(await readActiveDays(referee.userId)).toBe(1);
});

test("a second qualified referral adds no second badge", async () => {
  const referrer = await createMember();
  for (let index = 0; index < 2; index++) {
    const { userId } = await signInByEmail({ referralCode: referrer.referralCode });
    await getEmulatorAdmin().firestore.doc(`referrals/${userId}`).update({ activeDays: 29 });
    await recordActiveDays(userId, 30, 30);
  }
  expect(await callFunction(recordActiveDayContract, null, referrer)).toMatchObject({
    badges: ["founding_referrer"],
    referrals: { referredCount: 2, qualifiedCount: 2, leadingActiveDays: null },
  });
});
