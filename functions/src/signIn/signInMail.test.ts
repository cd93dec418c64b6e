import { logger } from "firebase-functions";
import { once } from "node:events";
import { SMTPServer } from "smtp-server";
import { sendSignInMail } from "./signInMail";

const SETTINGS = { LINK_ORIGIN: "https://links.example", MAIL_FROM: "hello@saltbush.example" };

afterEach(() => jest.restoreAllMocks());

test("a recipient that the SMTP server rejects is reported as mail_not_sent", async () => {
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, callback) => callback(new Error("No such mailbox")),
  });
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");
  const SMTP_URL = `smtp://127.0.0.1:${listener.address().port}`;
  jest.replaceProperty(process, "env", { ...SETTINGS, SMTP_URL });
  jest.spyOn(logger, "error").mockImplementation(() => {});

  const error = await sendSignInMail("kim@example.com", "ACDEFGHJ").catch((reason) => reason);
  await new Promise((resolve) => smtpServer.close(resolve));
  expect(error).toMatchObject({ details: { reason: "mail_not_sent" } });
});

test("a missing setting is named", async () => {
  jest.replaceProperty(process, "env", SETTINGS);
  await expect(sendSignInMail("kim@example.com", "ACDEFGHJ")).rejects.toThrow("SMTP_URL");
});
