import { parseArgs } from "node:util";
import { z } from "zod";
import { launchBrowser } from "../browser/launchBrowser";
import { loadScenarios } from "../screenshots/loadScenarios";
import { runScenario, type Variant } from "../screenshots/runScenario";
import { buildPreviewBundle } from "../stack/metro";
import { runWithStack } from "../stack/runWithStack";
import { INBOX_URL } from "../stack/settings";

const USAGE =
  "Usage: npm run screenshots -- [NAME...] [--size small|medium|large] [--theme light|dark] [--scale 1|2|3] [--font-scale 1..2]";

const flagsSchema = z.object({
  size: z.array(z.enum(["small", "medium", "large"])).default(["small", "medium"]),
  theme: z.array(z.enum(["light", "dark"])).default(["light", "dark"]),
  scale: z.coerce.number().min(1).max(3).default(1),
  "font-scale": z.coerce.number().min(1).max(2).default(1),
});

function parseCommandLine(): { nameFilters: string[]; variants: Variant[] } {
  const { values, positionals } = parseArgs({
    options: {
      size: { type: "string", multiple: true },
      theme: { type: "string", multiple: true },
      scale: { type: "string" },
      "font-scale": { type: "string" },
    },
    allowPositionals: true,
  });
  const flags = flagsSchema.safeParse(values).data;
  if (!flags) throw new Error(USAGE);
  const variants = flags.size.flatMap((size) =>
    flags.theme.map((theme) => ({
      size,
      theme,
      pixelRatio: flags.scale,
      fontScale: flags["font-scale"],
    })),
  );
  return { nameFilters: positionals, variants };
}

function isStackRunning(): Promise<boolean> {
  return fetch(`${INBOX_URL}/api/messages`).then(
    (response) => response.ok,
    () => false,
  );
}

void runWithStack(async (stack) => {
  const { nameFilters, variants } = parseCommandLine();
  const scenarios = loadScenarios(nameFilters);
  if (scenarios.length === 0) throw new Error(`No scenario matches ${nameFilters.join(", ")}.`);

  const browser = await launchBrowser();
  if (!(await isStackRunning())) {
    await stack.start({ hasPreview: true, hasPhone: false, watchesFunctions: false });
    await Promise.all([stack.publishCatalog(), buildPreviewBundle()]);
  }

  let failureCount = 0;
  for (const scenario of scenarios) {
    const results = await Promise.all(
      variants.map((variant) => runScenario(browser, scenario, variant)),
    );
    failureCount += results.filter((hasPassed) => !hasPassed).length;
  }
  await browser.close();
  return failureCount === 0 ? 0 : 1;
});
