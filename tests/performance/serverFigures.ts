import { performance } from "node:perf_hooks";
import { createBackend } from "../../app/services/Backend";
import { TOWNS } from "../../dev/fakes/towns";
import { PORTS } from "../../dev/stack/settings";
import { setItemDone } from "../../domain/checklist/editChecklist";
import { createStop } from "../../domain/itinerary/createItinerary";
import { insertStop } from "../../domain/itinerary/editItinerary";
import { createDraft } from "../../domain/journal/journalDraft";
import { computeLegsContract } from "../../domain/schemas/leg";
import { searchPlacesContract } from "../../domain/schemas/search";
import { createDevice } from "../support/renderApp";
import { printFigures, printMedians } from "./measureWork";
import { prepareDevice, runControllers, type Controllers } from "./prepareDevice";

const WARM_CALL_COUNT = 11;
const FOREGROUND_COUNT = 10;
const CHECKLIST_ITEM_COUNT = 10;
const ADDED_TOWNS = Object.values(TOWNS).slice(0, 5);

async function timeCall(call: () => Promise<unknown>) {
  const startedAt = performance.now();
  await call();
  return { elapsedMs: performance.now() - startedAt };
}

async function measureCallable(name: string, call: () => Promise<unknown>) {
  printFigures(`${name}, cold`, await timeCall(call));
  const samples = [];
  while (samples.length < WARM_CALL_COUNT) samples.push(await timeCall(call));
  printMedians(`${name}, warm`, samples);
}

/** Must be the first use of both functions since the emulators started. */
export async function measureCallables() {
  const device = await createDevice();
  device.startProcess();
  await device.services.firebase.auth.authStateReady();
  const backend = createBackend(device.services.firebase);
  const legs = [{ from: TOWNS.adelaide, to: TOWNS.kununurra }];
  await measureCallable("computeLegs", () =>
    backend.call(computeLegsContract, { vehicleClass: "4wd", legs }),
  );
  await measureCallable("searchPlaces", () =>
    backend.call(searchPlacesContract, { text: "coober" }),
  );
}

/** Every change is sent by itself, as it is when a traveller pauses between changes. */
async function simulateDay({ runtime, account }: Controllers, trip: { id: string; title: string }) {
  const { itineraries, legs, checklists, journal, syncQueue } = account;
  for (let count = 0; count < FOREGROUND_COUNT; count++) await account.refresh();
  for (const town of ADDED_TOWNS) {
    await runtime.backend.call(searchPlacesContract, { text: town.label });
    await itineraries.editTrip(trip.id, (current) => insertStop(current, createStop(town)));
    await legs.retry();
    await syncQueue.flush();
  }
  const { id, items } = await checklists.addChecklist({
    itineraryId: trip.id,
    category: "other",
    title: "Pack up",
    itemTexts: Array.from({ length: CHECKLIST_ITEM_COUNT }, (_, index) => `Item ${index}`),
  });
  for (const item of items) {
    await checklists.editChecklist(id, (list) => setItemDone(list, item.id, true, Date.now()));
    await syncQueue.flush();
  }
  await journal.saveEntry({ ...createDraft(trip, Date.now()), note: "Emus at the creek." });
  await account.refresh();
}

/** Counts as Firestore bills: a read for each document, and one for a query that finds none. */
export async function countTypicalDay() {
  const { device, trip } = await prepareDevice({ tripCount: 5, entryCount: 50 });
  const counts = { phoneReads: 0, phoneWrites: 0 };
  const callCounts: Record<string, number> = {};
  device.startProcess();
  device.interceptRequests(async (url, sendRequest) => {
    const response = await sendRequest();
    const { pathname, port } = new URL(url);
    if (Number(port) === PORTS.functions) {
      const name = pathname.split("/").pop();
      callCounts[name] = (callCounts[name] ?? 0) + 1;
    } else if (Number(port) === PORTS.firestore) {
      const body = await response.clone().json();
      if (pathname.endsWith(":commit")) counts.phoneWrites += body.writeResults?.length ?? 0;
      else counts.phoneReads += Math.max(1, body.filter((row) => row.document ?? row.found).length);
    }
    return response;
  });
  await runControllers(device, (controllers) => simulateDay(controllers, trip));
  printFigures("typical day, Firestore", counts);
  printFigures("typical day, function calls", callCounts);
}
