import { createAccount, setEntitlement } from "../../dev/stack/accounts";
import { copyCuratedRouteContract, PREMIUM_PACK_REASON } from "../../domain/schemas/routeCopy";
import oodnadattaTrack from "../../catalog/routes/oodnadatta-track.json";
import { callFunction } from "../support/callFunction";

const PREMIUM_ROUTE_ID = "tanami-track";
const PACK_REFUSAL = { code: "permission-denied", details: { reason: PREMIUM_PACK_REASON } };

const copyRoute = (routeId, account) =>
  callFunction(copyCuratedRouteContract, { routeId }, account);

test("a free route is returned with its stops and a routed leg between each pair", async () => {
  const { stops, routedLegs } = await copyRoute(oodnadattaTrack.id, await createAccount());
  expect(stops.map((stop) => stop.label)).toEqual(oodnadattaTrack.stops.map((stop) => stop.label));
  expect(routedLegs.map(({ leg }) => leg.isEstimate)).toEqual(stops.slice(1).map(() => false));
});

test("each stop carries the notes of the segment that arrives at it", async () => {
  const { stops } = await copyRoute(oodnadattaTrack.id, await createAccount());
  const expectedNotes = oodnadattaTrack.segments.map((segment) => segment.conditionNote);
  expect(stops.map((stop) => stop.guide?.conditionNote)).toEqual([undefined, ...expectedNotes]);
});

test("a premium route is refused to a free account", async () => {
  await expect(copyRoute(PREMIUM_ROUTE_ID, await createAccount())).rejects.toMatchObject(
    PACK_REFUSAL,
  );
});

test("a premium route is refused once the subscription has expired", async () => {
  const account = await createAccount();
  await setEntitlement(account.userId, { premium: true, premiumUntil: Date.now() - 1000 });
  await expect(copyRoute(PREMIUM_ROUTE_ID, account)).rejects.toMatchObject(PACK_REFUSAL);
});

test("a premium route is returned to a premium account", async () => {
  const { title } = await copyRoute(PREMIUM_ROUTE_ID, await createAccount({ isPremium: true }));
  expect(title).toMatch(/Tanami/);
});

test("a signed-out caller is refused", async () => {
  await expect(copyRoute(oodnadattaTrack.id, null)).rejects.toMatchObject({
    code: "unauthenticated",
  });
});

test("an unknown routeId is not found", async () => {
  await expect(copyRoute("no-such-route", await createAccount())).rejects.toMatchObject({
    code: "not-found",
  });
});

test("a routeId that is a document path is rejected", async () => {
  await expect(copyRoute("a/b/c", await createAccount())).rejects.toMatchObject({
    code: "invalid-argument",
  });
});
