// Regenerates catalog/seed/roads.geojson. Usage: npx tsx catalog/seed/source/writeSeedRoads.ts
import { writeFileSync } from "node:fs";
import path from "node:path";
import { buildSeedRoads } from "./buildSeedRoads";

const seedDirectory = path.join(__dirname, "..");
writeFileSync(path.join(seedDirectory, "roads.geojson"), buildSeedRoads(seedDirectory));
