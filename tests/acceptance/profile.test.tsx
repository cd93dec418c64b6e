import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getEmulatorAdmin } from "../../dev/stack/admin";
import { renderApp } from "../support/renderApp";
import { createMember, readDocument } from "../support/signIn";
import {
  confirmAccountDeletion,
  confirmSignOut,
  openProfile,
  signInWithCode,
} from "../support/signInSteps";
import { pressButton } from "../support/trips";

async function renderProfile() {
  const member = await createMember();
  const shareText = jest.fn(async (_message: string) => {});
  const device = await renderApp({ account: member, services: { shareText } });
  await openProfile();
  await screen.findByTestId("referral-code");
  return { member, device, shareText };
}

async function saveName(name: string) {
  await pressButton("Edit name");
  fireEvent.changeText(screen.getByLabelText("Your name"), name);
  await pressButton("Save");
  await screen.findByText(name.trim());
}

function waitForStoredName(userId: string, name: string) {
  return waitFor(async () =>
    expect((await readDocument(`users/${userId}`)).displayName).toBe(name),
  );
}

test("a name saved with no signal survives a relaunch and reaches the server", async () => {
  const { member, device } = await renderProfile();
  await device.setOnline(false);
  await saveName("  Kim O'Neil ");
  await device.relaunch({ isOnline: true });
  await openProfile();
  await waitForStoredName(member.userId, "Kim O'Neil");
  expect(screen.getByText("Kim O'Neil")).toBeOnTheScreen();
});

test("closing the name sheet asks before discarding the name", async () => {
  await renderProfile();
  await pressButton("Edit name");
  fireEvent.changeText(screen.getByLabelText("Your name"), "Kim");
  await screen.findByDisplayValue("Kim");
  await pressButton("Close");
  expect(await screen.findByText("Discard what you typed?")).toBeOnTheScreen();
});

test("Share sends the referral code and a link that holds it", async () => {
  const { member, device, shareText } = await renderProfile();
  await pressButton("Share referral code");
  const [message] = shareText.mock.lastCall;
  expect(message).toContain(`code ${member.referralCode}`);
  expect(message).toContain(`${device.services.linkOrigin}/r/${member.referralCode}`);
});

test("the appearance is kept after a relaunch", async () => {
  const { device } = await renderProfile();
  fireEvent.press(screen.getByRole("radio", { name: "Dark" }));
  await screen.findByRole("radio", { name: "Dark", checked: true });
  await device.relaunch();
  await openProfile();
  expect(screen.getByRole("radio", { name: "Dark" })).toBeChecked();
});

test("a guest signs in from Profile", async () => {
  await renderApp({ account: null });
  await pressButton("Not now");
  await openProfile();
  await pressButton("Sign in");
  const email = await signInWithCode();
  await openProfile();
  expect(await screen.findByText(email)).toBeOnTheScreen();
});

describe("signing out with unsynced work", () => {
  async function renderProfileWithUnsyncedName() {
    const profile = await renderProfile();
    await profile.device.setOnline(false);
    await saveName("Kim");
    return profile;
  }

  test("warns about it", async () => {
    await renderProfileWithUnsyncedName();
    await pressButton("Sign out");
    expect(screen.getByText("1 change not backed up")).toBeOnTheScreen();
  });

  test("hides it from the next account", async () => {
    const { device } = await renderProfileWithUnsyncedName();
    await confirmSignOut();
    await device.setOnline(true);
    await signInWithCode();
    await openProfile();
    await screen.findByTestId("referral-code");
    expect(screen.queryByText("Kim")).toBeNull();
  });

  test("sends it at the account's next sign-in", async () => {
    const { member, device } = await renderProfileWithUnsyncedName();
    await confirmSignOut();
    await device.setOnline(true);
    await signInWithCode(member.email);
    await waitForStoredName(member.userId, "Kim");
  });
});

describe("Delete account", () => {
  test("removes the account from the server and the phone", async () => {
    const { member, device } = await renderProfile();
    await confirmAccountDeletion();
    await screen.findByText("Your account has been deleted.");
    await expect(getEmulatorAdmin().auth.getUser(member.userId)).rejects.toThrow();
    const keys = await device.keyValueStore.getAllKeys();
    expect(keys.filter((key) => key.includes(member.userId))).toEqual([]);
    expect(screen.getByTestId("sign-in")).toBeOnTheScreen();
  });

  test("with no signal says so and keeps the account", async () => {
    const { member, device } = await renderProfile();
    await device.setOnline(false);
    await confirmAccountDeletion();
    await screen.findByText(/Couldn't finish deleting your account/);
    expect(screen.getByText(member.email, { includeHiddenElements: true })).toBeOnTheScreen();
  });
});
