import { waitForMail } from "./readInbox";

/** Returns the link and the code, as displayed, of the `messageCount`th mail to `email`. */
export async function readSignInMail(email: string, messageCount = 1) {
  const { text } = await waitForMail(email, messageCount);
  const [, link, code] = /(http\S+)[^]*in the app: (\w{4} \w{4})/.exec(text) ?? [];
  if (!code) throw new Error(`The newest mail to ${email} has no sign-in link and code.`);
  return { link, code };
}
