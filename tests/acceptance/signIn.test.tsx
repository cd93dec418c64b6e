import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { signOut } from "firebase/auth";
import { createUniqueEmail } from "../../dev/stack/accounts";
import { getEmulatorAdmin } from "../../dev/stack/admin";
import { formatCode } from "../../domain/account/codes";
import { renderApp } from "../support/renderApp";
import { createMember, readDocument, requestCode } from "../support/signIn";
import {
  confirmSignOut,
  findHome,
  openLink,
  openProfile,
  requestMail,
  signInWithCode,
  submitCode,
  submitEmail,
} from "../support/signInSteps";
import { pressButton } from "../support/trips";

async function enterReferralCode(code: string) {
  await pressButton(/referral code/i);
  fireEvent.changeText(screen.getByLabelText("Referral code"), code);
  await pressButton("Use this code");
}

async function readReferrerId(email: string) {
  const { uid } = await getEmulatorAdmin().auth.getUserByEmail(email);
  return (await readDocument(`users/${uid}`)).referredBy;
}

describe("by e-mail", () => {
  test("a code typed in lower case signs in", async () => {
    await renderApp({ account: null });
    const { code } = await requestMail(createUniqueEmail());
    await submitCode(code.toLowerCase());
    expect(await findHome()).toBeOnTheScreen();
  });

  test("a malformed address is explained", async () => {
    await renderApp({ account: null });
    await submitEmail("kim@example");
    expect(await screen.findByText(/Enter an e-mail address like/)).toBeOnTheScreen();
  });

  test("a wrong code is explained and the screen stays put", async () => {
    await renderApp({ account: null });
    await requestMail(createUniqueEmail());
    await submitCode("0000 0000");
    expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Sign-in code")).toHaveDisplayValue("0000 0000");
  });

  test("an unreachable server gets a retry message, and the retry works", async () => {
    const device = await renderApp({ account: null, isOnline: false });
    await submitEmail(createUniqueEmail());
    await screen.findByText(/Check your signal and try again/);
    await device.setOnline(true);
    await pressButton("E-mail me a sign-in link");
    expect(await screen.findByText("Check your e-mail")).toBeOnTheScreen();
  });

  test("the link signs in to the running app", async () => {
    await renderApp({ account: null });
    await openLink((await requestMail(createUniqueEmail())).link);
    expect(await findHome()).toBeOnTheScreen();
  });

  test("the link signs in after the app was closed", async () => {
    const device = await renderApp({ account: null });
    const { link } = await requestMail(createUniqueEmail());
    await device.relaunch({ initialUrl: link });
    expect(await findHome()).toBeOnTheScreen();
  });

  test("a link that this phone did not request needs its address", async () => {
    const email = createUniqueEmail();
    await renderApp({ account: null, initialUrl: (await requestCode(email)).link });
    await screen.findByText("Confirm the address that this link was sent to.");
    fireEvent.changeText(screen.getByLabelText("Your e-mail"), email);
    await pressButton("Sign in");
    expect(await findHome()).toBeOnTheScreen();
  });
});

describe("with a referral code", () => {
  test("a referral link fills in the code", async () => {
    const { referralCode, userId } = await createMember();
    await renderApp({ account: null, initialUrl: `saltbush://r/${referralCode}` });
    await screen.findByText(`Referral code ${formatCode(referralCode)}`);
    expect(await readReferrerId(await signInWithCode())).toBe(userId);
  });

  test("a mistyped code can be corrected", async () => {
    const { referralCode, userId } = await createMember();
    await renderApp({ account: null });
    await enterReferralCode("00000000");
    await submitEmail(createUniqueEmail());
    await screen.findByText(/We don't know that referral code/);
    await enterReferralCode(referralCode.toLowerCase());
    expect(await readReferrerId(await signInWithCode())).toBe(userId);
  });

  test("an existing member is told that the code did not count", async () => {
    const { referralCode, email } = await createMember();
    await renderApp({ account: null });
    await enterReferralCode(referralCode);
    await signInWithCode(email);
    expect(await screen.findByText(/Referral codes are for new ones/)).toBeOnTheScreen();
  });
});

test("Safety opens from Sign in", async () => {
  await renderApp({ account: null, isOnline: false });
  await pressButton("Safety");
  expect(await screen.findByTestId("safety-screen")).toBeOnTheScreen();
});

test("a shared trip's link survives a restart and a sign-in", async () => {
  const device = await renderApp({ account: null, initialUrl: `saltbush://t/${"a".repeat(43)}` });
  await screen.findByText("Sign in to open the trip shared with you.");
  const { link } = await requestMail(createUniqueEmail());
  await device.relaunch({ initialUrl: link });
  expect(await screen.findByText("Shared trip")).toBeOnTheScreen();
});

describe("the session", () => {
  async function renderSignedInApp() {
    const device = await renderApp();
    await findHome();
    return device;
  }

  test("a guest goes straight to Home on the next launch", async () => {
    const device = await renderApp({ account: null, isOnline: false });
    await pressButton("Not now");
    await findHome();
    await device.relaunch();
    expect(await findHome()).toBeOnTheScreen();
  });

  test("starts with no signal", async () => {
    const device = await renderSignedInApp();
    await device.relaunch({ isOnline: false });
    await openProfile();
    expect(await screen.findByText(device.account.email)).toBeOnTheScreen();
  });

  test("starts on a connection that never answers", async () => {
    const device = await renderSignedInApp();
    await device.relaunch({ isStalled: true });
    await openProfile();
    expect(await screen.findByText(device.account.email)).toBeOnTheScreen();
  });

  test("a sign-out on a connection that never answers holds after a relaunch", async () => {
    const device = await renderSignedInApp();
    await device.relaunch({ isStalled: true });
    await openProfile();
    await confirmSignOut();
    await device.relaunch();
    await waitFor(() => expect(device.services.firebase.auth.currentUser).toBeNull());
    expect(screen.getByTestId("sign-in")).toBeOnTheScreen();
  });

  test("lost credentials keep the account open, and signing in again renews them", async () => {
    const device = await renderSignedInApp();
    await act(() => signOut(device.services.firebase.auth));
    await openProfile();
    await pressButton(/Sign in again/);
    await signInWithCode(device.account.email);
    expect(screen.queryByText("Sign in again")).toBeNull();
  });
});
