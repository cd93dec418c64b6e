import { OAuthProvider, signInWithCredential, signInWithCustomToken } from "firebase/auth";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { SIGN_IN_CODE_LIFETIME_MINUTES } from "../../../domain/limits";
import { MS_PER_MINUTE } from "../../../domain/schedule/calendar";
import {
  finishProviderSignInContract,
  requestSignInCodeContract,
  signInRefusalSchema,
  startProviderSignInContract,
  verifySignInCodeContract,
  type IdentityProvider,
  type SignInRefusal,
} from "../../../domain/schemas/signIn";
import type { AppServices } from "../../services/AppServices";
import type { Backend } from "../../services/Backend";
import { BackendError, runRequest } from "../../services/runRequest";
import type { Storage } from "../../stores/recordStorage";

const DRAFT_ID = "current";

/** Stored, because the system may end the app while the traveller reads the mail. */
const draftSchema = z.object({
  /** The address that the latest code was sent to. */
  email: z.string().nullable(),
  sentAt: z.number(),
  referralCode: z.string().nullable(),
});
type Draft = z.infer<typeof draftSchema>;

export type SignInFailure = SignInRefusal | "unreachable";
type SignInActivity = "sending" | "verifying" | IdentityProvider;

interface SignInState extends Draft {
  /** The code of a sign-in link that this phone did not request. It still needs its address. */
  linkCode: string | null;
  activity: SignInActivity | null;
  failure: SignInFailure | null;
  /** An outcome to announce. It is held here because a change of account remounts every screen. */
  announcement: "referral_ignored" | "account_deleted" | null;
}

const EMPTY_DRAFT: Draft = { email: null, sentAt: 0, referralCode: null };

export function createSignInController(services: AppServices, backend: Backend, storage: Storage) {
  const { auth } = services.firebase;
  const records = storage.openRecords("signInDraft", draftSchema);
  const store = createStore<SignInState>(() => ({
    ...EMPTY_DRAFT,
    linkCode: null,
    activity: null,
    failure: null,
    announcement: null,
  }));

  async function updateDraft(changes: Partial<SignInState>) {
    store.setState(changes);
    await records.save(DRAFT_ID, draftSchema.parse(store.getState())).catch(services.reportError);
  }

  function toFailure(error: unknown): SignInFailure {
    if (error instanceof BackendError) {
      return signInRefusalSchema.safeParse(error.reason).data ?? "unreachable";
    }
    services.reportError(error);
    return "provider_failed";
  }

  /** Runs one step at a time. Resolves to whether it succeeded; `store` holds the failure. */
  async function runStep(
    activity: SignInActivity,
    step: (referralCode: string | null) => Promise<void>,
  ) {
    if (store.getState().activity) return false;
    store.setState({ activity, failure: null });
    const failure = await step(store.getState().referralCode).then(() => null, toFailure);
    store.setState({ activity: null, failure });
    return failure === null;
  }

  function finishSignIn(isNewAccount: boolean) {
    const isReferralIgnored = !isNewAccount && store.getState().referralCode !== null;
    const announcement = isReferralIgnored ? "referral_ignored" : null;
    return updateDraft({ ...EMPTY_DRAFT, linkCode: null, announcement });
  }

  function verifyCode(email: string, code: string) {
    return runStep("verifying", async (referralCode) => {
      const reply = await backend.call(verifySignInCodeContract, { email, code, referralCode });
      await runRequest(() => signInWithCustomToken(auth, reply.customToken));
      await finishSignIn(reply.isNewAccount);
    });
  }

  return {
    store,
    verifyCode,
    requestCode: (email: string) =>
      runStep("sending", async (referralCode) => {
        await backend.call(requestSignInCodeContract, { email, referralCode });
        await updateDraft({ email, sentAt: Date.now(), linkCode: null });
      }),
    /** A link holds no address, so a stranger's link cannot sign this phone in to their account. */
    async openSignInLink(code: string) {
      const { email } = store.getState();
      if (email) await verifyCode(email, code);
      else store.setState({ linkCode: code, failure: null });
    },
    signInWithProvider: (provider: IdentityProvider) =>
      runStep(provider, async (referralCode) => {
        const result = await services.authorizeWithProvider(async (challenge) => {
          const request = { ...challenge, provider, referralCode };
          return (await backend.call(startProviderSignInContract, request)).authorizationUrl;
        });
        if (result.type === "cancel") return;
        if (result.type !== "success") throw new BackendError("aborted", "provider_failed");
        const { code, codeVerifier } = result;
        const reply = await backend.call(finishProviderSignInContract, { code, codeVerifier });
        const credential = new OAuthProvider(`${provider}.com`).credential(reply);
        await runRequest(() => signInWithCredential(auth, credential));
        await finishSignIn(reply.isNewAccount);
      }),
    setReferralCode: (referralCode: string | null) => updateDraft({ referralCode, failure: null }),
    returnToEmailStep: () => updateDraft({ email: null, linkCode: null, failure: null }),
    clearFailure: () => store.setState({ failure: null }),
    setAnnouncement: (announcement: SignInState["announcement"]) =>
      store.setState({ announcement }),
    async load() {
      const draft = (await records.load(DRAFT_ID)) ?? EMPTY_DRAFT;
      const isCodeExpired =
        Date.now() - draft.sentAt > SIGN_IN_CODE_LIFETIME_MINUTES * MS_PER_MINUTE;
      store.setState({ ...draft, email: isCodeExpired ? null : draft.email });
    },
  };
}
