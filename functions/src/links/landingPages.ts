import { formatCode } from "../../../domain/account/codes";
import { SIGN_IN_CODE_LIFETIME_MINUTES } from "../../../domain/limits";
import { html } from "./html";
import { renderOpenAppButton, type Page } from "./page";

export function renderSignInPage(code: string): Page {
  return {
    title: "Finish signing in",
    content: html`<p>On your phone, tap the button. Anywhere else, type this code in the app.</p>
      <div class="code">${formatCode(code)}</div>
      ${renderOpenAppButton({ kind: "signIn", value: code })}
      <p class="muted">
        The code works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes after you asked for it.
      </p>`,
  };
}

export function renderReferralPage(code: string): Page {
  return {
    title: "You're invited to Saltbush",
    content: html`<p>
        Plan outback trips on real roads, check your fuel gaps, and keep it all with you when the
        signal runs out.
      </p>
      <div class="code">${formatCode(code)}</div>
      ${renderOpenAppButton({ kind: "referral", value: code })}
      <p class="muted">
        Installing the app first? Tap "Have a referral code?" and enter this code before you sign
        in.
      </p>`,
  };
}

export const EXPIRED_SIGN_IN_PAGE: Page = {
  status: 400,
  title: "That sign-in has expired",
  content: html`<p>Close this page, go back to Saltbush and sign in again.</p>`,
};

export const NOT_FOUND_PAGE: Page = {
  status: 404,
  title: "That link goes nowhere",
  content: html`<p>Check that you have the whole link, or ask for it to be sent again.</p>`,
};

export const SERVER_ERROR_PAGE: Page = {
  status: 500,
  title: "That didn't load",
  content: html`<p>Something went wrong at our end. Try again in a few minutes.</p>`,
};
