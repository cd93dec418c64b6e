import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import { resolveDataset } from "../../catalog/commands/arguments";
import { LOOPBACK_HOST } from "../ports";
import { runWithStack } from "../stack/runWithStack";
import { INBOX_URL, PORTS, PREVIEW_URL, RUN_DIRECTORY } from "../stack/settings";
import { createTestLogins, TEST_LOGINS } from "../stack/testLogins";

function findLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === "IPv4" && !candidate.internal)?.address;
  if (!address) throw new Error("--lan needs a network connection: no IPv4 address was found.");
  return address;
}

function printSummary(lanHost: string | undefined): void {
  const phoneUrl = `http://${lanHost ?? LOOPBACK_HOST}:${PORTS.phone}`;
  const phoneNote = lanHost ? "enter it in the development build" : "add --lan for a real phone";
  console.log(`
Saltbush is running.

  Browser preview  ${PREVIEW_URL} (in a phone frame: ${PREVIEW_URL}/phone.html)
  Mail inbox       ${INBOX_URL}
  Phone (Metro)    ${phoneUrl} (${phoneNote})
  Logs             ${RUN_DIRECTORY}

Sign in with a test login or any other address. The code arrives in the mail inbox.

  Free account     ${TEST_LOGINS.free}
  Premium account  ${TEST_LOGINS.premium}

Press Ctrl-C to stop.`);
}

void runWithStack(async (stack) => {
  const { values } = parseArgs({
    options: { dataset: { type: "string" }, lan: { type: "boolean" } },
  });
  const datasetDirectory = values.dataset && resolveDataset(values.dataset);
  const lanHost = values.lan ? findLanAddress() : undefined;

  console.log("Starting the emulators, the mail inbox and Metro. This takes about a minute.");
  await stack.start({ hasPreview: true, hasPhone: true, watchesFunctions: true, lanHost });
  await stack.publishCatalog(datasetDirectory);
  await createTestLogins();
  printSummary(lanHost);
  return stack.waitForServerExit();
});
