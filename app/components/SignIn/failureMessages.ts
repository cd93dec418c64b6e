import { SIGN_IN_RATE_WINDOW_MINUTES } from "../../../domain/limits";
import type { SignInFailure } from "../../controllers/session/createSignInController";

export const FAILURE_MESSAGES: Record<SignInFailure, string> = {
  unreachable:
    "Couldn't reach Saltbush. Check your signal and try again. You can still plan trips.",
  code_invalid: "That code isn't right. Use the newest one.",
  code_expired: "That code has expired or been used up. Ask for a new one.",
  referral_code_unknown:
    "We don't know that referral code. Correct it or remove it, then try again.",
  rate_limited: `That's a lot of tries. Wait ${SIGN_IN_RATE_WINDOW_MINUTES} minutes, then try again.`,
  mail_not_sent: "We couldn't send the e-mail. Check the address and try again.",
  provider_not_configured: "That way of signing in isn't available. Use your e-mail instead.",
  provider_failed: "That sign-in didn't finish. Try again, or use your e-mail.",
  email_not_verified: "That account's e-mail address isn't verified. Use your e-mail instead.",
};
