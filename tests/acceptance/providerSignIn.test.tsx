import { screen, waitFor } from "@testing-library/react-native";
import { openAuthSessionAsync } from "expo-web-browser";
import {
  completeAuthorization,
  type ConsentAnswer,
} from "../../dev/identity/completeAuthorization";
import { createAccount, createUniqueEmail } from "../../dev/stack/accounts";
import { renderApp } from "../support/renderApp";
import { findHome } from "../support/signInSteps";
import { pressButton } from "../support/trips";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-crypto", () => {
  const crypto = require("node:crypto");
  return {
    ...jest.requireActual("expo-crypto"),
    getRandomValues: (bytes) => crypto.randomFillSync(bytes),
    digestStringAsync: async (_algorithm, text, { encoding }) =>
      crypto.createHash("sha256").update(text).digest(encoding),
  };
});

function answerProviderPage(answer: ConsentAnswer, editReturnUrl = (url: string) => url) {
  jest.mocked(openAuthSessionAsync).mockImplementationOnce(async (url) => ({
    type: "success",
    url: editReturnUrl(await completeAuthorization(url, answer)),
  }));
}

test.each(["Apple", "Google"])("%s opens the account with the same address", async (provider) => {
  const { email, userId } = await createAccount();
  const device = await renderApp({ account: null });
  answerProviderPage({ email });
  await pressButton(`Sign in with ${provider}`);
  await findHome();
  expect(device.services.firebase.auth.currentUser.uid).toBe(userId);
});

test("a cancelled sign-in shows no error, and the next one works", async () => {
  await renderApp({ account: null });
  answerProviderPage("cancel");
  await pressButton("Sign in with Apple");
  await waitFor(() => expect(screen.getByLabelText("Sign in with Apple")).not.toBeBusy());
  expect(screen.queryByText(/didn't finish/)).toBeNull();
  answerProviderPage({ email: createUniqueEmail() });
  await pressButton("Sign in with Apple");
  expect(await findHome()).toBeOnTheScreen();
});

test("a return with another state is refused", async () => {
  const device = await renderApp({ account: null });
  answerProviderPage({ email: createUniqueEmail() }, (url) => url.replace("state=", "state=x"));
  await pressButton("Sign in with Google");
  expect(await screen.findByText(/That sign-in didn't finish/)).toBeOnTheScreen();
  expect(device.services.firebase.auth.currentUser).toBeNull();
});
