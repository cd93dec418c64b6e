import { doc, getDoc, updateDoc } from "firebase/firestore/lite";
import { createJournalEntry } from "../../dev/fakes/createJournalEntry";
import { TOWNS } from "../../dev/fakes/towns";
import { createAccount } from "../../dev/stack/accounts";
import { getEmulatorAdmin } from "../../dev/stack/admin";
import { listStoredEntries } from "../../dev/stack/journal";
import { listStoredTrips } from "../../dev/stack/trips";
import {
  FOUNDING_REFERRER_BADGE,
  QUALIFYING_ACTIVE_DAY_COUNT,
} from "../../domain/account/activeDays";
import { createItinerary, createStop } from "../../domain/itinerary/createItinerary";
import { insertStop } from "../../domain/itinerary/editItinerary";
import { FREE_ITINERARY_LIMIT } from "../../domain/limits";
import { ITINERARY_LIMIT_REASON } from "../../domain/schemas/itinerary";
import { recordActiveDayContract } from "../../domain/schemas/profile";
import { createUserDocument } from "../../functions/src/accounts/createUserDocument";
import { createMember, readDocument } from "../support/signIn";
import { createEdit, Traveller, updateRecord } from "../support/simulation/Traveller";
import { retryRequest } from "../support/retryRequest";

const TRAVELLER_COUNT = Number(process.env.CONCURRENCY_TRAVELLER_COUNT ?? 10);
const REFERRER_COUNT = Math.ceil(TRAVELLER_COUNT / 5);
const PHONE_NAMES = ["first", "second"];
/** Each traveller finishes one round, and starts another until this time has passed. */
const DURATION_MS = Number(process.env.CONCURRENCY_SECONDS ?? 0) * 1_000;
const MAX_ROUND_COUNT = 50;

const createTrip = () => createItinerary({ title: "Gibb", vehicleClass: "4wd" }, 0);

/** Joins with a referral that qualifies on the next active day. */
async function createReferredTraveller({ referralCode }) {
  const { firestore } = getEmulatorAdmin();
  const account = await createAccount();
  const user = { ...account, displayName: "", referralCode };
  await createUserDocument(user, { firestore, now: Date.now() });
  const activeDays = QUALIFYING_ACTIVE_DAY_COUNT - 1;
  await firestore.doc(`referrals/${account.userId}`).update({ activeDays });
  return Traveller.signIn(account);
}

async function createExtraTrip(traveller) {
  const [trip, edit] = [createTrip(), createEdit()];
  await retryRequest(() => traveller.itineraries.write(trip.id, trip, edit)).catch((error) => {
    if (error.reason !== ITINERARY_LIMIT_REASON) throw error;
  });
}

/** Resolves to the error code of each request that the rules must deny. */
function sendForbiddenRequests({ firebase: { firestore }, userId }, otherUserId, tripId) {
  const requests = [
    () => updateDoc(doc(firestore, "users", userId), { premium: true }),
    () => updateDoc(doc(firestore, "users", userId), { badges: [FOUNDING_REFERRER_BADGE] }),
    () => updateDoc(doc(firestore, "itineraries", tripId), { revision: 0 }),
    () => updateDoc(doc(firestore, "users", otherUserId), { displayName: "Changed" }),
    () => getDoc(doc(firestore, "users", otherUserId, "journalEntries", "entry")),
  ];
  return Promise.all(
    requests.map((sendRequest) =>
      retryRequest(sendRequest).then(
        () => "allowed",
        (error) => error.code,
      ),
    ),
  );
}

/** In each round, both phones write the same documents at once. Returns what was acknowledged. */
async function runRounds(traveller, otherUserId, deadline) {
  const { itineraries, journalEntries, backend, userId } = traveller;
  const entry = createJournalEntry({ id: "entry", note: "start" });
  const trip = await updateRecord(
    itineraries,
    { record: createTrip(), revision: 0 },
    (same) => same,
  );
  const phones = PHONE_NAMES.map((name) => ({ name, trip, entry: { record: entry, revision: 0 } }));
  const outcome = { userId, tripId: trip.record.id, labels: [], ruleCodes: [] };

  async function runPhoneRound(phone, roundIndex) {
    const label = `${phone.name}-${roundIndex}`;
    const stop = createStop({ ...TOWNS.derby, label });
    phone.trip = await updateRecord(itineraries, phone.trip, (record) => insertStop(record, stop));
    phone.entry = await updateRecord(journalEntries, phone.entry, (record) => ({
      ...record,
      note: `${record.note} ${label}`,
    }));
    outcome.labels.push(label);
    await createExtraTrip(traveller);
    await retryRequest(() => backend.call(recordActiveDayContract, null));
  }

  for (let roundIndex = 0; roundIndex < MAX_ROUND_COUNT; roundIndex++) {
    const [ruleCodes] = await Promise.all([
      sendForbiddenRequests(traveller, otherUserId, outcome.tripId),
      ...phones.map((phone) => runPhoneRound(phone, roundIndex)),
    ]);
    outcome.ruleCodes.push(...ruleCodes);
    if (performance.now() >= deadline) break;
  }
  outcome.labels.sort();
  return outcome;
}

let referrers, outcomes;
let travellers = [];

beforeAll(async () => {
  referrers = await Promise.all(Array.from({ length: REFERRER_COUNT }, createMember));
  travellers = await Promise.all(
    Array.from({ length: TRAVELLER_COUNT }, (_, index) =>
      createReferredTraveller(referrers[index % REFERRER_COUNT]),
    ),
  );
  const deadline = performance.now() + DURATION_MS;
  outcomes = await Promise.all(
    travellers.map((traveller, index) =>
      runRounds(traveller, travellers.at(index - 1).userId, deadline),
    ),
  );
}, DURATION_MS + 240_000);

afterAll(() => Promise.all(travellers.map((traveller) => traveller.disconnect())));

test("each acknowledged stop is stored once", async () => {
  for (const { tripId, labels } of outcomes) {
    const { record } = await readDocument(`itineraries/${tripId}`);
    expect(record.stops.map((stop) => stop.label).sort()).toEqual(labels);
  }
});

test("each acknowledged journal edit is stored once", async () => {
  for (const { userId, labels } of outcomes) {
    const [{ note }] = await listStoredEntries(userId);
    expect(note.split(" ").slice(1).sort()).toEqual(labels);
  }
});

test("no account exceeds the free limit", async () => {
  for (const { userId } of outcomes) {
    expect(await listStoredTrips(userId)).toHaveLength(FREE_ITINERARY_LIMIT);
  }
});

test("each referral counts the day once", async () => {
  for (const { userId } of outcomes) {
    expect(await readDocument(`referrals/${userId}`)).toMatchObject({
      activeDays: QUALIFYING_ACTIVE_DAY_COUNT,
      qualified: true,
    });
  }
});

test("each referrer has one badge", async () => {
  for (const { userId } of referrers) {
    expect((await readDocument(`users/${userId}`)).badges).toEqual([FOUNDING_REFERRER_BADGE]);
  }
});

test("the rules deny every request for a server field or another owner's document", () => {
  const codes = new Set(outcomes.flatMap(({ ruleCodes }) => ruleCodes));
  expect([...codes]).toEqual(["permission-denied"]);
});
