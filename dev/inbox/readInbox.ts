import { INBOX_URL } from "../stack/settings";
import { waitUntil } from "../stack/waitUntil";
import type { InboxMessage } from "./InboxMessage";

/** Returns the mail sent to `email`, newest first. */
export async function readInbox(email: string): Promise<InboxMessage[]> {
  return (await fetch(`${INBOX_URL}/api/messages?to=${encodeURIComponent(email)}`)).json();
}

/** Returns the newest mail to `email` once there are at least `messageCount`. */
export function waitForMail(email: string, messageCount = 1): Promise<InboxMessage> {
  return waitUntil(`${email} has ${messageCount} mail(s)`, async () => {
    const messages = await readInbox(email);
    return messages.length >= messageCount ? messages[0] : null;
  });
}
