import { logger } from "firebase-functions";
import { createTransport } from "nodemailer";
import { formatCode } from "../../../domain/account/codes";
import { buildWebLink } from "../../../domain/account/links";
import { SIGN_IN_CODE_LIFETIME_MINUTES } from "../../../domain/limits";
import { readSetting } from "../common/readSetting";
import { html } from "../links/html";
import { createRefusal } from "./signInGuards";

const SMTP_TIMEOUT_MS = 15_000;
const FOOTNOTE =
  `The link and the code work once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. ` +
  "If you didn't ask to sign in, you can ignore this e-mail. Don't give the code to anyone.";

function renderText(link: string, code: string): string {
  return [
    "Open this link on your phone to sign in to Saltbush:",
    link,
    `Or type this code in the app: ${code}`,
    FOOTNOTE,
  ].join("\n\n");
}

/** Uses a table and inline styles, which every mail client supports. */
function renderHtml(link: string, code: string): string {
  return html`<!doctype html>
    <html lang="en-AU">
      <body style="margin:0;padding:24px 12px;background:#F8F5F1">
        <table
          role="presentation"
          align="center"
          cellspacing="0"
          style="width:100%;max-width:440px;background:#FFFFFF;border-radius:24px;overflow:hidden;color:#1C1714;font:16px/1.5 -apple-system,'Segoe UI',Roboto,Arial,sans-serif;text-align:center"
        >
          <tr>
            <td
              style="padding:32px 24px;background:#1A1426;background-image:linear-gradient(#1A1426,#6E3440);color:#FFFFFF"
            >
              <div style="font-size:28px;font-weight:700">Saltbush</div>
              <div style="font-size:14px">Plan it at home. Trust it out of range.</div>
            </td>
          </tr>
          <tr>
            <td style="padding:28px 24px">
              <a
                href="${link}"
                style="display:block;padding:14px;border-radius:12px;background:#B5451B;color:#FFFFFF;font-weight:600;text-decoration:none"
                >Sign in to Saltbush</a
              >
              <p style="margin:24px 0 8px;color:#6B625B">Or type this code in the app</p>
              <div
                style="padding:14px;border-radius:12px;background:#FBEDE6;color:#8F3412;font:700 28px/1.2 Menlo,Consolas,monospace;letter-spacing:3px"
              >
                ${code}
              </div>
              <p style="margin:24px 0 0;color:#6B625B;font-size:14px">${FOOTNOTE}</p>
            </td>
          </tr>
        </table>
      </body>
    </html>`.markup;
}

export async function sendSignInMail(email: string, code: string): Promise<void> {
  const link = buildWebLink(readSetting("LINK_ORIGIN"), { kind: "signIn", value: code });
  const mail = {
    from: readSetting("MAIL_FROM"),
    to: email,
    subject: "Sign in to Saltbush",
    text: renderText(link, formatCode(code)),
    html: renderHtml(link, formatCode(code)),
  };
  const transport = createTransport({
    url: readSetting("SMTP_URL"),
    connectionTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  try {
    await transport.sendMail(mail);
  } catch (error) {
    logger.error("The SMTP server did not accept a sign-in mail.", error);
    throw createRefusal("mail_not_sent", "The SMTP server did not accept the mail.");
  }
}
