import { createUniqueEmail } from "../../dev/stack/accounts";
import { getFunctionUrl } from "../support/callFunction";
import { requestCode, verifyCode } from "../support/signIn";

const LINK_ORIGIN = getFunctionUrl("links");

test("opening the mailed link shows the code and does not consume it", async () => {
  const email = createUniqueEmail();
  const { link, code } = await requestCode(email);
  expect(await (await fetch(link)).text()).toContain(code);
  await expect(verifyCode(email, code)).resolves.toMatchObject({ isNewAccount: true });
});

test("a referral page links to the app with the code", async () => {
  const page = await (await fetch(`${LINK_ORIGIN}/r/acdefghj`)).text();
  expect(page).toContain('href="saltbush://r/ACDEFGHJ"');
});

test.each(["/privacy", "/terms", "/delete-account", "/r/ACDEFGHJ", "/sign-in/ACDEFGHJ"])(
  "%s is served with indexing and scripts disabled",
  async (path) => {
    const { status, headers } = await fetch(LINK_ORIGIN + path);
    expect(status).toBe(200);
    expect(headers.get("x-robots-tag")).toContain("noindex");
    expect(headers.get("content-security-policy")).toContain("default-src 'none'");
  },
);

test.each(["/", "/unknown", "/r/%3Cscript%3E", "/sign-in/short"])(
  "%s gets the not-found page",
  async (path) => {
    const response = await fetch(LINK_ORIGIN + path);
    expect(response.status).toBe(404);
    expect(await response.text()).toContain("That link goes nowhere");
  },
);

test("an OAuth return with an unknown state does not redirect", async () => {
  const url = `${LINK_ORIGIN}/oauth/return?state=unknown-state&code=abc`;
  expect((await fetch(url, { redirect: "manual" })).status).toBe(400);
});

test("the Apple association file claims only the paths that open the app", async () => {
  const response = await fetch(`${LINK_ORIGIN}/.well-known/apple-app-site-association`);
  expect((await response.json()).applinks.details).toEqual([
    {
      appIDs: ["DEVTEAM.au.saltbush.app"],
      components: [{ "/": "/sign-in/*" }, { "/": "/r/*" }, { "/": "/t/*" }],
    },
  ]);
});

test("the Android association file names the package and its certificate", async () => {
  const [{ target }] = await (await fetch(`${LINK_ORIGIN}/.well-known/assetlinks.json`)).json();
  expect(target).toMatchObject({
    package_name: "au.saltbush.app",
    sha256_cert_fingerprints: ["00:11:22:33"],
  });
});
