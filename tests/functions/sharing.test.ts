import { z } from "zod";
import { TOWNS } from "../../dev/fakes/towns";
import { createAccount } from "../../dev/stack/accounts";
import { getEmulatorAdmin } from "../../dev/stack/admin";
import { editStoredTrip } from "../../dev/stack/sharedTrips";
import { storeTrip } from "../../dev/stack/trips";
import {
  createShareTokenContract,
  getSharedTripContract,
  revokeShareTokenContract,
} from "../../domain/schemas/sharing";
import { writeTombstone } from "../../functions/src/accounts/deletedAccounts";
import { callFunction, getFunctionUrl } from "../support/callFunction";
import { createEdit, deleteTrip, saveTrip } from "../support/itineraryCalls";
import { retryRequest } from "../support/retryRequest";

const LINK_ENDED = { httpStatus: 404, details: { reason: "link_ended" } };
const UNKNOWN_TOKEN = "a".repeat(43);

const fetchPage = (token) => fetch(`${getFunctionUrl("links")}/t/${token}`);

async function createToken(account, trip) {
  return (await callFunction(createShareTokenContract, { itineraryId: trip.id }, account)).token;
}

function revokeToken(account, trip) {
  return callFunction(revokeShareTokenContract, { itineraryId: trip.id }, account);
}

function getSharedTrip(account, token, knownRevision = null) {
  return callFunction(getSharedTripContract, { token, knownRevision }, account);
}

async function shareTrip(options = {}) {
  const [owner, member] = await Promise.all([createAccount(), createAccount()]);
  const trip = await storeTrip(owner.userId, options);
  return { owner, member, trip, token: await createToken(owner, trip) };
}

describe("createShareToken", () => {
  test("returns the same token when called again", async () => {
    const { owner, trip, token } = await shareTrip();
    expect(await createToken(owner, trip)).toBe(token);
  });

  test("returns one token to concurrent calls", async () => {
    const owner = await createAccount();
    const trip = await storeTrip(owner.userId);
    const tokens = await Promise.all(
      [1, 2].map(() => retryRequest(() => createToken(owner, trip))),
    );
    expect(tokens[0]).toBe(tokens[1]);
  });

  test("refuses another account's trip", async () => {
    const { member, trip } = await shareTrip();
    await expect(createToken(member, trip)).rejects.toMatchObject({ httpStatus: 404 });
  });

  test("refuses a deleted trip", async () => {
    const { owner, trip } = await shareTrip();
    await deleteTrip(owner, trip.id);
    await expect(createToken(owner, trip)).rejects.toMatchObject({ httpStatus: 404 });
  });

  test("refuses an account that is being deleted", async () => {
    const owner = await createAccount();
    const trip = await storeTrip(owner.userId);
    await writeTombstone(getEmulatorAdmin().firestore, owner.userId, Date.now());
    await expect(createToken(owner, trip)).rejects.toMatchObject({ httpStatus: 401 });
  });
});

describe("revokeShareToken", () => {
  test("ends the link", async () => {
    const { owner, member, trip, token } = await shareTrip();
    await revokeToken(owner, trip);
    await expect(getSharedTrip(member, token)).rejects.toMatchObject(LINK_ENDED);
  });

  test("succeeds when repeated", async () => {
    const { owner, trip } = await shareTrip();
    await revokeToken(owner, trip);
    await expect(revokeToken(owner, trip)).resolves.toEqual({});
  });

  test("is not undone by sharing again", async () => {
    const { owner, member, trip, token } = await shareTrip();
    await revokeToken(owner, trip);
    await createToken(owner, trip);
    await expect(getSharedTrip(member, token)).rejects.toMatchObject(LINK_ENDED);
  });

  test("refuses another account", async () => {
    const { member, trip, token } = await shareTrip();
    await expect(revokeToken(member, trip)).rejects.toMatchObject({ httpStatus: 404 });
    expect(await getSharedTrip(member, token)).toMatchObject({ status: "available" });
  });
});

describe("getSharedTrip", () => {
  test("returns the owner's stops and line", async () => {
    const { member, trip, token } = await shareTrip();
    expect(await getSharedTrip(member, token)).toMatchObject({
      trip: { title: trip.title, stops: trip.stops, geometry: trip.geometry },
    });
  });

  test("sends no identifier of the owner", async () => {
    const { owner, member, trip, token } = await shareTrip();
    const unparsedContract = { ...getSharedTripContract, response: z.unknown() };
    const body = JSON.stringify(await callFunction(unparsedContract, { token }, member));
    expect(body).toContain(trip.title);
    for (const identifier of [owner.userId, owner.email, trip.id]) {
      expect(body).not.toContain(identifier);
    }
  });

  test("sends no plan for a known revision", async () => {
    const { member, token } = await shareTrip();
    expect(await getSharedTrip(member, token, 1)).toEqual({ status: "unchanged" });
  });

  test("returns the latest revision", async () => {
    const { member, trip, token } = await shareTrip();
    await editStoredTrip(trip.id, (current) => ({ ...current, title: "Spring run" }));
    expect(await getSharedTrip(member, token, 1)).toMatchObject({
      revision: 2,
      trip: { title: "Spring run" },
    });
  });

  test("dates the plan by the server's clock", async () => {
    const { member, token } = await shareTrip({ updatedAt: 0 });
    const updatedAt = expect.closeTo(Date.now(), -6);
    expect(await getSharedTrip(member, token)).toMatchObject({ trip: { updatedAt } });
  });

  test("routes a trip that has no geometry", async () => {
    const { member, token } = await shareTrip({ geometry: null });
    const routedStop = { leg: { isEstimate: false } };
    expect(await getSharedTrip(member, token)).toMatchObject({
      trip: { stops: [{ leg: null }, routedStop, routedStop], geometry: [{}, {}] },
    });
  });

  test("replaces a line that cannot be drawn", async () => {
    const emptyPath = { polyline: "", spans: [] };
    const { member, token } = await shareTrip({ geometry: [emptyPath, emptyPath] });
    const path = { polyline: expect.stringMatching(/./) };
    expect(await getSharedTrip(member, token)).toMatchObject({ trip: { geometry: [path, path] } });
  });

  test("renumbers stops whose order is wrong", async () => {
    const { member, trip, token } = await shareTrip();
    const stops = trip.stops.map((stop) => ({ ...stop, order: 9 }));
    await editStoredTrip(trip.id, (current) => ({ ...current, stops }));
    expect(await getSharedTrip(member, token)).toMatchObject({ trip: { stops: trip.stops } });
  });

  test("gives the owner their own trip's id", async () => {
    const { owner, trip, token } = await shareTrip();
    expect(await getSharedTrip(owner, token)).toEqual({ status: "own", itineraryId: trip.id });
  });

  test("refuses an unknown token", async () => {
    await expect(getSharedTrip(await createAccount(), UNKNOWN_TOKEN)).rejects.toMatchObject(
      LINK_ENDED,
    );
  });

  test("refuses the link of a trip that was deleted and then restored", async () => {
    const { owner, member, trip, token } = await shareTrip();
    await deleteTrip(owner, trip.id);
    expect(await saveTrip(owner, trip, createEdit(1))).toMatchObject({
      status: "saved",
    });
    await expect(getSharedTrip(member, token)).rejects.toMatchObject(LINK_ENDED);
  });
});

describe("the web page", () => {
  test("lists the stops and links to the app", async () => {
    const { token } = await shareTrip();
    const page = await (await fetchPage(token)).text();
    expect(page).toContain("William Creek");
    expect(page).toContain(`href="saltbush://t/${token}"`);
  });

  test("escapes the title and the labels", async () => {
    const text = '"><b>Mud & dust</b>';
    const { token } = await shareTrip({ title: text, stops: [{ ...TOWNS.marree, label: text }] });
    const page = await (await fetchPage(token)).text();
    expect(page).toContain("&quot;&gt;&lt;b&gt;Mud &amp; dust");
    expect(page).not.toContain("<b>");
  });

  test("is neither indexed nor cached", async () => {
    const { headers } = await fetchPage((await shareTrip()).token);
    expect(headers.get("x-robots-tag")).toContain("noindex");
    expect(headers.get("cache-control")).toBe("no-store");
  });

  test("shows no plan after revocation", async () => {
    const { owner, trip, token } = await shareTrip();
    await revokeToken(owner, trip);
    const response = await fetchPage(token);
    expect(response.status).toBe(404);
    expect(await response.text()).not.toContain(trip.title);
  });

  test("explains a truncated link", async () => {
    expect(await (await fetchPage("abc")).text()).toContain("part of the link is missing");
  });
});
