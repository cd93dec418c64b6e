import { deleteApp, initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";
import { parseArgs } from "node:util";
import type { Dataset } from "../../domain/catalog/packedDataset";
import { calendarDateSchema } from "../../domain/schemas/common";
import { CatalogError } from "../dataset/CatalogError";
import { partitionOverrides } from "../dataset/partitionOverrides";
import { readCuratedContent } from "../dataset/readCuratedContent";
import { readDataset, SEED_DIRECTORY } from "../dataset/readDataset";
import { publishCatalog } from "../publish/publishCatalog";
import { DATASET_OPTION, resolveDataset } from "./arguments";

/** Compares content, so that a copy of the seed directory is refused too. */
function assertIsNotSeed(dataset: Dataset, projectId: string): void {
  if (JSON.stringify(dataset.roads) !== JSON.stringify(readDataset(SEED_DIRECTORY).roads)) return;
  throw new CatalogError([
    `The seed is too sparse for travellers, so it is not published to the real project ${projectId}. Pass --dataset DIR with a national dataset.`,
  ]);
}

export async function runPublish(args: string[]): Promise<void> {
  const { values } = parseArgs({
    args,
    options: { ...DATASET_OPTION, project: { type: "string" }, "data-date": { type: "string" } },
  });
  const projectId = values.project ?? process.env.GCLOUD_PROJECT;
  if (!projectId) throw new CatalogError(["Pass --project ID, or set GCLOUD_PROJECT."]);
  const dataDate = values["data-date"];
  if (dataDate !== undefined && !calendarDateSchema.safeParse(dataDate).success) {
    throw new CatalogError([`--data-date must be YYYY-MM-DD (found "${dataDate}")`]);
  }
  const emulatorHost = process.env.FIRESTORE_EMULATOR_HOST;
  const directory = resolveDataset(values.dataset);
  console.log(`Reading ${directory}`);
  const dataset = readDataset(directory);
  const { routeSources, roadOverrides } = readCuratedContent();
  const content = {
    routeSources,
    roadOverrides: partitionOverrides(roadOverrides, dataset.roads).matched,
  };
  if (!emulatorHost) assertIsNotSeed(dataset, projectId);

  console.log(
    `Publishing to ${projectId}${emulatorHost ? ` on the emulator ${emulatorHost}` : ""}`,
  );
  const app = initializeApp({ projectId });
  try {
    const datedDataset = { ...dataset, dataDate: dataDate ?? dataset.dataDate };
    await publishCatalog(getFirestore(app), datedDataset, content, console.log);
  } finally {
    await deleteApp(app);
  }
}
