import { runImportOsm } from "./commands/importOsm";
import { runPublish } from "./commands/publish";
import { runRoute } from "./commands/route";
import { runSearch } from "./commands/search";
import { runValidate } from "./commands/validate";

interface Command {
  usage: string;
  run(args: string[]): void | Promise<void>;
}

const COMMANDS = new Map<string, Command>([
  ["validate", { usage: "[--dataset DIR]", run: runValidate }],
  [
    "publish",
    { usage: "[--dataset DIR] [--project ID] [--data-date YYYY-MM-DD]", run: runPublish },
  ],
  ["route", { usage: "[--dataset DIR] --vehicle 2wd|4wd|caravan --pairs FILE", run: runRoute }],
  ["search", { usage: "[--dataset DIR] QUERY...", run: runSearch }],
  ["import-osm", { usage: "FILE --out DIR", run: runImportOsm }],
]);

async function runCommand([name, ...args]: string[]): Promise<void> {
  const command = COMMANDS.get(name);
  if (command) return command.run(args);
  const usageLines = [...COMMANDS].map(
    ([key, { usage }]) => `  npm run catalog -- ${key} ${usage}`,
  );
  throw new Error(["Usage:", ...usageLines].join("\n"));
}

runCommand(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
