import { completeAuthorization } from "../../dev/identity/completeAuthorization";
import { createUniqueEmail } from "../../dev/stack/accounts";
import { getEmulatorAdmin } from "../../dev/stack/admin";
import { finishProviderSignInContract, identityProviderSchema } from "../../domain/schemas/signIn";
import { callFunction } from "../support/callFunction";
import {
  authorizeProvider,
  createMember,
  readDocument,
  signInByEmail,
  startAuthorization,
} from "../support/signIn";

const { auth } = getEmulatorAdmin();
const PROVIDER_FAILED = { httpStatus: 403, details: { reason: "provider_failed" } };

function finishSignIn({ code, codeVerifier }) {
  return callFunction(finishProviderSignInContract, { code, codeVerifier }, null);
}

describe.each(identityProviderSchema.options)("%s", (provider) => {
  test("returns to the app's scheme with the app's state and no ID token", async () => {
    const { returnUrl, state, code } = await authorizeProvider(provider, {
      email: createUniqueEmail(),
    });
    expect(returnUrl).toBe(`saltbush://oauth?state=${state}&code=${code}`);
  });

  test("links to the account that has the same verified address", async () => {
    const { email, userId } = await signInByEmail();
    const reply = await finishSignIn(
      await authorizeProvider(provider, { email: email.toUpperCase() }),
    );
    expect(reply.isNewAccount).toBe(false);
    const { providerData } = await auth.getUser(userId);
    expect(providerData.map(({ providerId }) => providerId)).toContain(`${provider}.com`);
  });

  test("accepts a referral code at sign-up", async () => {
    const referrer = await createMember();
    const email = createUniqueEmail();
    await finishSignIn(
      await authorizeProvider(provider, { email }, referrer.referralCode.toLowerCase()),
    );
    const { uid } = await auth.getUserByEmail(email);
    expect(await readDocument(`users/${uid}`)).toMatchObject({ referredBy: referrer.userId });
  });

  test("reports a cancellation to the app", async () => {
    const { returnUrl, state } = await authorizeProvider(provider, "cancel");
    expect(returnUrl).toBe(`saltbush://oauth?state=${state}&error=access_denied`);
  });
});

test("an unknown referral code is refused before the provider's page opens", async () => {
  await expect(startAuthorization("google", "00000000")).rejects.toMatchObject({
    details: { reason: "referral_code_unknown" },
  });
});

test("a wrong PKCE verifier is refused", async () => {
  const { code } = await authorizeProvider("google", { email: createUniqueEmail() });
  await expect(finishSignIn({ code, codeVerifier: "x".repeat(64) })).rejects.toMatchObject(
    PROVIDER_FAILED,
  );
});

test("the app's code works once", async () => {
  const grant = await authorizeProvider("google", { email: createUniqueEmail() });
  await finishSignIn(grant);
  await expect(finishSignIn(grant)).rejects.toMatchObject(PROVIDER_FAILED);
});

test("a state that was already used does not return to the app", async () => {
  const email = createUniqueEmail();
  const { authorizationUrl } = await authorizeProvider("google", { email });
  expect(await completeAuthorization(authorizationUrl, { email })).toBe("");
});

test.each([{ nonce: "another" }, { aud: "another" }, { iss: "https://another.example" }])(
  "an ID token with %j is refused",
  async (claims) => {
    const grant = await authorizeProvider("google", { email: createUniqueEmail(), claims });
    await expect(finishSignIn(grant)).rejects.toMatchObject(PROVIDER_FAILED);
  },
);

test("an address that the provider has not verified is refused", async () => {
  const answer = { email: createUniqueEmail(), claims: { email_verified: "false" } };
  await expect(finishSignIn(await authorizeProvider("apple", answer))).rejects.toMatchObject({
    details: { reason: "email_not_verified" },
  });
});
