import { createUniqueEmail } from "../../dev/stack/accounts";
import { setUpBrowser } from "../support/setUpBrowser";
import { startAuthorization } from "../support/signIn";
import { signInThroughInbox } from "../support/signInThroughInbox";

const browser = setUpBrowser();

test("a traveller signs in through the inbox and stays signed in after a reload", async () => {
  const { page, pageErrors } = await browser.openPreview({ account: null });
  const email = await signInThroughInbox(page);
  await page.reload();
  await page.getByRole("tab", { name: "Profile" }).click();
  await page.getByText(email).waitFor();
  expect(pageErrors).toEqual([]);
});

test("the preview signs in with the stand-in for Google", async () => {
  const { page, pageErrors } = await browser.openPreview({ account: null });
  const email = createUniqueEmail();
  page.on("dialog", (dialog) => dialog.accept(email));
  await page.getByRole("button", { name: "Sign in with Google" }).click();
  await page.getByRole("tab", { name: "Profile" }).click();
  await page.getByText(email).waitFor();
  expect(pageErrors).toEqual([]);
});

test("the provider's form post is redirected to the app", async () => {
  const { authorizationUrl, state } = await startAuthorization("apple");
  const page = await browser.openPage();
  await page.goto(authorizationUrl);
  await page.getByLabel("E-mail").fill(createUniqueEmail());
  const appRequest = page.waitForRequest(/^saltbush:/);
  await page.getByRole("button", { name: "Sign in" }).click({ noWaitAfter: true });
  expect((await appRequest).url()).toContain(`saltbush://oauth?state=${state}&code=`);
});
