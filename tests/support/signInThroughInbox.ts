import type { Page } from "playwright-core";
import { pressButton } from "../../dev/browser/pressButton";
import { readInbox } from "../../dev/inbox/readInbox";
import { readSignInMail } from "../../dev/inbox/readSignInMail";
import { createUniqueEmail } from "../../dev/stack/accounts";

/** Asks for a sign-in mail on the Sign in screen, and returns its link and code. */
export async function requestSignInMail(page: Page, email: string) {
  const messageCount = (await readInbox(email)).length + 1;
  await page.getByLabel("Your e-mail").fill(email);
  await page.getByRole("button", { name: "E-mail me a sign-in link" }).click();
  await page.getByText("Check your e-mail").waitFor();
  return readSignInMail(email, messageCount);
}

/** Goes from the Sign in screen to Home with the mailed code. Returns the address. */
export async function signInThroughInbox(page: Page, email = createUniqueEmail()): Promise<string> {
  const { code } = await requestSignInMail(page, email);
  await page.getByLabel("Sign-in code").fill(code);
  await pressButton(page, "Sign in");
  await page.getByRole("tab", { name: "Trips" }).waitFor();
  return email;
}
