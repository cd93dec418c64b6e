import { createAccount, setEntitlement } from "../../dev/stack/accounts";
import { saveItineraryContract } from "../../domain/schemas/itinerary";
import { callFunction } from "../support/callFunction";
import { createEdit, createEmptyTrip, deleteTrip, saveTrip } from "../support/itineraryCalls";
import { retryRequest } from "../support/retryRequest";

async function createAccountWithTrips(tripCount, options = {}) {
  const account = await createAccount(options);
  const trips = Array.from({ length: tripCount }, createEmptyTrip);
  for (const trip of trips) await saveTrip(account, trip);
  return { account, trips };
}

test("a free account's third trip is refused", async () => {
  const { account } = await createAccountWithTrips(2);
  await expect(saveTrip(account)).rejects.toMatchObject({
    httpStatus: 400,
    details: { reason: "itinerary_limit" },
  });
});

test("concurrent creations store two trips on a free account", async () => {
  const account = await createAccount();
  const writes = Array.from({ length: 5 }, () => ({ trip: createEmptyTrip(), edit: createEdit() }));
  const results = await Promise.allSettled(
    writes.map(({ trip, edit }) => retryRequest(() => saveTrip(account, trip, edit))),
  );
  expect(results.filter(({ status }) => status === "fulfilled")).toHaveLength(2);
});

test("deleting a trip frees its quota", async () => {
  const { account, trips } = await createAccountWithTrips(2);
  await deleteTrip(account, trips[0].id);
  expect(await saveTrip(account)).toEqual({ status: "saved", revision: 1 });
});

test("restoring a deleted trip counts as a creation", async () => {
  const { account, trips } = await createAccountWithTrips(2);
  await deleteTrip(account, trips[0].id);
  await saveTrip(account);
  await expect(saveTrip(account, trips[0], createEdit(2))).rejects.toMatchObject({
    httpStatus: 400,
  });
});

test("a third trip stays editable after premium lapses", async () => {
  const { account, trips } = await createAccountWithTrips(3, { isPremium: true });
  await setEntitlement(account.userId, { premium: true, premiumUntil: 1 });
  expect(await saveTrip(account, trips[2], createEdit(1))).toEqual({
    status: "saved",
    revision: 2,
  });
});

test("a repeated call writes once", async () => {
  const account = await createAccount();
  const [trip, edit] = [createEmptyTrip(), createEdit()];
  await saveTrip(account, trip, edit);
  expect(await saveTrip(account, trip, edit)).toEqual({ status: "saved", revision: 1 });
});

test("an edit of an older revision returns the stored trip", async () => {
  const { account, trips } = await createAccountWithTrips(1);
  const result = await saveTrip(account, { ...trips[0], title: "Other" }, createEdit(0));
  expect(result).toEqual({ status: "conflict", revision: 1, record: trips[0] });
});

test.each([
  ["save", (account, trip) => saveTrip(account, trip, createEdit(1))],
  ["delete", (account, trip) => deleteTrip(account, trip.id)],
])("another account cannot %s the owner's trip", async (_action, writeTrip) => {
  const { trips } = await createAccountWithTrips(1);
  await expect(writeTrip(await createAccount(), trips[0])).rejects.toMatchObject({
    httpStatus: 403,
  });
});

test("a write queued by another account is refused", async () => {
  const request = { ownerId: "previous-account", edit: createEdit(), itinerary: createEmptyTrip() };
  const call = callFunction(saveItineraryContract, request, await createAccount());
  await expect(call).rejects.toMatchObject({ httpStatus: 401 });
});
