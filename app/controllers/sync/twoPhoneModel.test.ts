import fc from "fast-check";
import { createStop } from "../../../domain/itinerary/createItinerary";
import { insertStop, moveStop } from "../../../domain/itinerary/editItinerary";
import { SimulatedPhone } from "../../../tests/support/simulation/SimulatedPhone";
import { SimulatedServer } from "../../../tests/support/simulation/SimulatedServer";

const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 1_000);
const SEED = Number(process.env.MODEL_SEED ?? 20270110);

beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "performance"] }));
afterEach(() => jest.useRealTimers());

const listLabels = (trip) => trip.stops.map((stop) => stop.label);
const selectTrip = (phone, value) => phone.listTrips()[value % phone.listTrips().length];

/** Runs `onAcknowledged` if the write resolves. A full disk rejects it; a kill leaves it pending. */
function trackWrite(write, onAcknowledged = () => {}) {
  write.then(onAcknowledged, (error) => expect(error.message).toMatch("ENOSPC"));
}

/** Each stop has a unique label. `model.expectedLabels` are those that must survive. */
const ACTIONS = {
  createTrip({ phone, model, label }) {
    const draft = { title: label, vehicleClass: "4wd", stops: [{ label, lat: -25, lng: 133 }] };
    trackWrite(phone.itineraries.createTrip(draft), () => model.expectedLabels.add(label));
  },
  addStop({ phone, model, label, value }) {
    const trip = selectTrip(phone, value);
    if (!trip) return;
    const stop = createStop({ label, lat: -25, lng: 130 + (value % 7) });
    const write = phone.itineraries.editTrip(trip.id, (current) => insertStop(current, stop));
    trackWrite(write, () => model.expectedLabels.add(label));
  },
  moveStop({ phone, value }) {
    const trip = selectTrip(phone, value);
    if (!trip) return;
    const stopId = trip.stops.at(-1).id;
    trackWrite(phone.itineraries.editTrip(trip.id, (current) => moveStop(current, stopId, 0)));
  },
  deleteTrip({ phone, model, value }) {
    const trip = selectTrip(phone, value);
    if (!trip) return;
    for (const label of listLabels(trip)) model.deletedLabels.add(label);
    trackWrite(phone.itineraries.deleteTrip(trip.id));
  },
  toggleNetwork: ({ phone, value }) => phone.setOnline(value % 2 === 0),
  toggleFullDisk: ({ phone, value }) => void (phone.isDiskFull = value % 3 === 0),
  loseReply: ({ phone }) => void phone.lostReplyCount++,
  repeatCall: ({ server, value }) => server.repeatWrite(value),
  killAtWrite: ({ phone, value }) => void (phone.writesUntilKill = value % 6),
  pull: ({ phone }) => void phone.itineraries.pull(),
};

const stepArbitrary = fc.record({
  action: fc.oneof(
    { weight: 1, arbitrary: fc.constant("addStop") },
    { weight: 2, arbitrary: fc.constantFrom(...Object.keys(ACTIONS)) },
  ),
  phoneIndex: fc.nat(1),
  value: fc.nat(100),
  // Shorter than, within and longer than a request, so that edits overlap requests in flight.
  elapsedMs: fc.constantFrom(0, 400, 900, 1_200, 5_000),
});

async function syncPhones(phones) {
  for (const phone of phones) {
    Object.assign(phone, { isDiskFull: false, lostReplyCount: 0 });
    await phone.relaunch();
    phone.setOnline(true);
  }
  await jest.runAllTimersAsync();
  for (const phone of phones) void phone.itineraries.pull();
  await jest.runAllTimersAsync();
}

async function runSequence(steps) {
  const server = new SimulatedServer();
  const phones = [new SimulatedPhone(server), new SimulatedPhone(server)];
  const model = { expectedLabels: new Set(), deletedLabels: new Set() };
  await phones[0].relaunch();
  ACTIONS.createTrip({ phone: phones[0], model, label: "first" });
  await jest.runAllTimersAsync();
  await syncPhones(phones);

  for (const [index, { action, phoneIndex, value, elapsedMs }] of steps.entries()) {
    const phone = phones[phoneIndex];
    if (!phone.isAlive) await phone.relaunch();
    ACTIONS[action]({ phone, server, model, value, label: `stop ${index}` });
    await jest.advanceTimersByTimeAsync(elapsedMs);
  }
  await syncPhones(phones);
  return { phones, model };
}

test(
  "two phones on one account agree and lose no acknowledged edit",
  () =>
    fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 30, size: "max" }), async (steps) => {
        const { phones, model } = await runSequence(steps);
        const [first, second] = phones.map((phone) => phone.itineraries.store.getState().records);
        const survivingLabels = new Set(Object.values(first).flatMap(listLabels));
        const lostLabels = [...model.expectedLabels].filter(
          (label) => !survivingLabels.has(label) && !model.deletedLabels.has(label),
        );
        expect(lostLabels).toEqual([]);
        expect(second).toEqual(first);
      }),
      { seed: SEED, numRuns: SEQUENCE_COUNT },
    ),
  SEQUENCE_COUNT * 500,
);
