import { buildPreviewBundle } from "../stack/metro";
import { findChromium } from "../stack/prerequisites";
import { runJest } from "../stack/runJest";
import { runWithStack } from "../stack/runWithStack";

const ALL_PROJECTS = "unit,rules,functions,ios,android,browser";

// Usage: npm test -- [--projects NAME,NAME] [Jest arguments]
void runWithStack(async (stack) => {
  const args = process.argv.slice(2);
  const projectList = args[0] === "--projects" ? args.splice(0, 2)[1] : ALL_PROJECTS;
  const projects = projectList.split(",");
  const hasPreview = projects.includes("browser");
  if (hasPreview) findChromium();

  console.log("Starting the emulators.");
  await stack.start({ hasPreview, hasPhone: false, watchesFunctions: false });
  await Promise.all([stack.publishCatalog(), hasPreview && buildPreviewBundle()]);
  return Promise.race([runJest(projects, args), stack.waitForServerExit()]);
});
