import { readFile } from "node:fs/promises";
import { pressButton } from "../../dev/browser/pressButton";
import { TOWNS } from "../../dev/fakes/towns";
import { createAccount } from "../../dev/stack/accounts";
import { storeTrip } from "../../dev/stack/trips";
import { setUpBrowser } from "../support/setUpBrowser";

const browser = setUpBrowser();
const STOPS = [TOWNS.cooberPedy, { ...TOWNS.marla, nights: 1 }, TOWNS.aliceSprings];

const listScheduleTexts = (page) =>
  page.getByText(/^(Day \d|Leave \d|Arrive \d)/).allTextContents();

// The two zones are 25 hours apart, so the devices never show the same date.
test.each(["2027-10-02", null])(
  "two phones in different time zones show the same times (startDate %s)",
  async (startDate) => {
    const account = await createAccount();
    const trip = await storeTrip(account.userId, { stops: STOPS, startDate });
    const owner = await browser.openPreview({ account, timeZone: "Pacific/Kiritimati" });
    await owner.page.getByText(trip.title).click();
    const [download] = await Promise.all([
      owner.page.waitForEvent("download"),
      pressButton(owner.page, "Share"),
    ]);
    const [path] = /\/t\/[\w-]+$/.exec(await readFile(await download.path(), "utf8"));
    const expected = await listScheduleTexts(owner.page);

    const member = await browser.openPreview({ path, timeZone: "Pacific/Pago_Pago" });
    await member.page.getByTestId("shared-trip").waitFor();
    expect(expected).toHaveLength(5);
    expect(await listScheduleTexts(member.page)).toEqual(expected);
  },
);
