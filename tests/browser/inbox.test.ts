import { createTransport } from "nodemailer";
import { LOOPBACK_HOST } from "../../dev/ports";
import { createUniqueEmail } from "../../dev/stack/accounts";
import { INBOX_URL, PORTS } from "../../dev/stack/settings";
import { setUpBrowser } from "../support/setUpBrowser";

const browser = setUpBrowser();

test("the inbox page shows a mail's subject as text and its body as HTML", async () => {
  const email = createUniqueEmail();
  await createTransport({ host: LOOPBACK_HOST, port: PORTS.smtp }).sendMail({
    from: "hello@saltbush.example",
    to: email,
    subject: "<b>Subject</b>",
    html: "<h1>Body</h1>",
  });
  const page = await browser.openPage();
  await page.goto(`${INBOX_URL}/?to=${email}`);
  await page.getByRole("button", { name: email }).click();

  expect(await page.getByRole("heading", { level: 2 }).textContent()).toBe("<b>Subject</b>");
  expect(await page.frameLocator("iframe").getByRole("heading").textContent()).toBe("Body");
});
