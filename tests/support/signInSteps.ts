import { act, fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { readInbox } from "../../dev/inbox/readInbox";
import { readSignInMail } from "../../dev/inbox/readSignInMail";
import { createUniqueEmail } from "../../dev/stack/accounts";
import { pressButton } from "./trips";

export async function submitEmail(email: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText("Your e-mail"), email);
  await pressButton("E-mail me a sign-in link");
}

/** Asks for a sign-in mail on the Sign in screen, and returns its link and code. */
export async function requestMail(email: string) {
  const messageCount = (await readInbox(email)).length + 1;
  await submitEmail(email);
  await screen.findByText("Check your e-mail");
  return readSignInMail(email, messageCount);
}

export async function submitCode(code: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText("Sign-in code"), code);
  await pressButton("Sign in");
}

export function findHome() {
  return screen.findByRole("tab", { name: "Trips" });
}

/** Goes from the Sign in screen to Home with the mailed code. Returns the address. */
export async function signInWithCode(email = createUniqueEmail()): Promise<string> {
  await submitCode((await requestMail(email)).code);
  await findHome();
  return email;
}

export async function openProfile(): Promise<void> {
  fireEvent.press(await screen.findByRole("tab", { name: "Profile" }));
}

/** Signs out from the open Profile screen. */
export async function confirmSignOut(): Promise<void> {
  await pressButton("Sign out");
  fireEvent.press(screen.getAllByRole("button", { name: /^Sign out/ }).at(-1));
  await screen.findByTestId("sign-in");
}

/** Delivers `url` to every running app, as a tapped link does. */
export async function openLink(url: string): Promise<void> {
  const { calls, results } = jest.mocked(Linking.addEventListener).mock;
  const activeCalls = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => activeCalls.forEach(([, listener]) => listener({ url })));
}

/** Starts from Profile. */
export async function confirmAccountDeletion() {
  await pressButton("Delete account");
  fireEvent.press(screen.getByRole("checkbox"));
  await pressButton("Delete for good");
}
