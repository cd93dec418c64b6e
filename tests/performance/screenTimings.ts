import { createId } from "../../domain/createId";
import { buildTripLine, getPointAtKm } from "../../domain/geo/tripLine";
import { MeasuredApp } from "./MeasuredApp";
import { printFigures, printMedians, type Work } from "./measureWork";
import { prepareDevice } from "./prepareDevice";

const LAUNCH_COUNT = 3;
const ACTION_COUNT = 7;
const BYTES_PER_MB = 1_000_000;
const TRIP_CARD = /^\d+ stops \(copy\), /;

type WorkByName = Record<string, Work>;

/** Relaunches for each sample, so that no cache survives. */
async function repeatLaunch(
  app: MeasuredApp,
  measureScreens: (start: Work) => Promise<WorkByName>,
) {
  const samples: WorkByName[] = [];
  while (samples.length < LAUNCH_COUNT) {
    samples.push(await measureScreens(await app.launch(TRIP_CARD)));
    await app.kill();
  }
  for (const name of Object.keys(samples[0])) {
    printMedians(
      name,
      samples.map((sample) => sample[name]),
    );
  }
}

async function repeatAction(name: string, measureAction: (index: number) => Promise<Work>) {
  const samples: Work[] = [];
  while (samples.length < ACTION_COUNT) samples.push(await measureAction(samples.length));
  printMedians(name, samples);
}

function readMemoryMb(): number {
  jest.clearAllMocks();
  globalThis.gc();
  const { heapUsed, arrayBuffers } = process.memoryUsage();
  return (heapUsed + arrayBuffers) / BYTES_PER_MB;
}

export async function measureStart(tripCount: number) {
  const app = new MeasuredApp((await prepareDevice({ tripCount })).device);
  await repeatLaunch(app, async (start) => ({ [`start, ${tripCount} trips`]: start }));
}

export async function measureEditorOpening(stopCount: number) {
  const { device, trip } = await prepareDevice({ stopCount });
  printFigures(`trip, ${stopCount} stops`, {
    km: trip.totalKm,
    jsonKb: JSON.stringify(trip).length / 1000,
  });
  const app = new MeasuredApp(device);
  await repeatLaunch(app, async () => ({
    [`open the Editor, ${stopCount} stops`]: await app.press(TRIP_CARD, /^itinerary-editor$/),
    [`draw its map, ${stopCount} stops`]: await app.layOutMap(),
    [`open the trip check, ${stopCount} stops`]: await app.press(
      /^trip-check-row$/,
      /^trip-check-headline$/,
    ),
  }));
}

/** With signal, so the total includes the routed legs, a new trip check and the upload. */
export async function measureReorder(stopCount: number) {
  const app = new MeasuredApp((await prepareDevice({ stopCount })).device);
  await app.launch(TRIP_CARD, { isOnline: true });
  await app.press(TRIP_CARD, /^itinerary-editor$/);
  await app.layOutMap();
  await repeatAction(`reorder, ${stopCount} stops`, (index) => {
    const dropStop = app.findHandler(/^stop-list$/, "onReorder");
    const expectedLabel = new RegExp(`^Stop ${index + 3}, Camp 2$`);
    return app.measure(expectedLabel, () => dropStop({ from: index + 1, to: index + 2 }));
  });
  await app.kill();
}

export async function measureFollowFix(stopCount: number) {
  const { device, trip } = await prepareDevice({ stopCount });
  const line = buildTripLine(trip.geometry);
  const app = new MeasuredApp(device);
  await app.launch(TRIP_CARD);
  await app.press(TRIP_CARD, /^itinerary-editor$/);
  printMedians(`open Follow, ${stopCount} stops`, [await app.press(/^Follow$/, /^follow-screen$/)]);
  await app.layOutMap();
  await app.press(/^Start$/, /^Pause$/);
  await repeatAction(`fix in Follow, ${stopCount} stops`, (index) =>
    app.measure(/^Your position$/, () => device.location.emitFix(getPointAtKm(line, index + 1))),
  );
  await app.kill();
}

export async function measureNearestServices() {
  const { device, trip } = await prepareDevice({});
  const app = new MeasuredApp(device);
  device.location.emitFix(trip.stops[0]);
  await repeatLaunch(app, async () => ({
    "open Safety with the nearest services": await app.press(/^Safety$/, /by road/),
    "list the ten nearest hospitals": await app.press(/, Hospital · /, /^nearest-services-screen$/),
  }));
}

export async function measureJournal(entryCount: number) {
  const app = new MeasuredApp((await prepareDevice({ entryCount })).device);
  await repeatLaunch(app, async (start) => {
    await app.press(/^More for /, /^Open journal$/);
    const opening = await app.press(/^Open journal$/, /^timeline-entry$/);
    await app.press(/^New entry$/, /^journal-entry-screen$/);
    const typeNote = app.findHandler(/^Note$/, "onChangeText");
    const note = `Note ${createId()}`;
    await app.measure(/^Save entry$/, () => typeNote(note));
    const saving = await app.press(/^Save entry$/, new RegExp(`^${note}$`));
    return {
      [`start, ${entryCount} entries`]: start,
      [`open the journal, ${entryCount} entries`]: opening,
      [`save an entry, ${entryCount} entries`]: saving,
    };
  });
}

/** What launching adds to the loaded code, with both snapshot parts and one Editor open. */
export async function measureMemory(tripCount: number, stopCount: number, entryCount: number) {
  const app = new MeasuredApp((await prepareDevice({ tripCount, stopCount, entryCount })).device);
  const baselineMb = readMemoryMb();
  await app.launch(TRIP_CARD);
  await app.press(TRIP_CARD, /^itinerary-editor$/);
  await app.layOutMap();
  const name = `heap, ${tripCount} trips of ${stopCount} stops, ${entryCount} entries`;
  printFigures(name, { addedMb: readMemoryMb() - baselineMb });
  await app.kill();
}
