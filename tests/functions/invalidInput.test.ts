import { TOWNS } from "../../dev/fakes/towns";
import { createAccount } from "../../dev/stack/accounts";
import { createItinerary } from "../../domain/itinerary/createItinerary";
import { MAX_FUNCTION_INSTANCE_COUNT, MAX_REQUEST_BYTES } from "../../domain/limits";
import * as deployedFunctions from "../../functions/src/index";
import { OAUTH_RETURN_PATH } from "../../functions/src/signIn/openIdClient";
import { fetchIdToken, getFunctionUrl } from "../support/callFunction";

const OVERSIZED_LENGTH = 1_001;
/** JSON has no Infinity, but a parser reads this literal as one. */
const INFINITY_LITERAL = "1e999";

const point = { lat: -29.648, lng: 138.064 };
const edit = { branchId: "branch", sequence: 1, baseRevision: 0 };
const oauthValue = "a".repeat(43);
const stops = [TOWNS.hawker, TOWNS.marree];
const itinerary = createItinerary({ title: "North", vehicleClass: "4wd", stops }, 0);

/** One well-formed request of each callable. The tests corrupt one field of it at a time. */
const VALID_REQUESTS = {
  computeLegs: { vehicleClass: "4wd", legs: [{ from: point, to: point, via: [point] }] },
  copyCuratedRoute: { routeId: "oodnadatta-track" },
  createShareToken: { itineraryId: "trip" },
  deleteAccount: { userId: "other-user" },
  deleteItinerary: { ownerId: "other-user", edit, itineraryId: "trip" },
  finishProviderSignIn: { code: oauthValue, codeVerifier: oauthValue },
  getForecast: { points: [point] },
  getSharedTrip: { token: oauthValue, knownRevision: 1 },
  recordActiveDay: null,
  requestSignInCode: { email: "kim@example.com" },
  revokeShareToken: { itineraryId: "trip" },
  saveItinerary: { ownerId: "other-user", edit, itinerary: { ...itinerary, geometry: null } },
  searchPlaces: { text: "Marree", near: point, limit: 5, categories: ["fuel"] },
  startProviderSignIn: { provider: "google", state: oauthValue, codeChallenge: oauthValue },
  verifySignInCode: { email: "kim@example.com", code: "23456789" },
};

const endpoints = Object.entries(deployedFunctions).map(([name, { __endpoint }]) => ({
  name,
  ...__endpoint,
}));
const callableNames = endpoints
  .filter((endpoint) => endpoint.callableTrigger)
  .map(({ name }) => name);

function listInvalidValues(value) {
  if (Array.isArray(value))
    return { mistyped: 7, oversized: Array(OVERSIZED_LENGTH).fill(value[0]) };
  if (typeof value === "number") return { mistyped: "7", infinite: INFINITY_LITERAL };
  if (typeof value === "string") return { mistyped: 7, oversized: "a".repeat(OVERSIZED_LENGTH) };
  return { mistyped: [7] };
}

/** Returns `[description, copy of value]` for each invalid replacement of one field. */
function listMutations(value, path) {
  const mutations = Object.entries(listInvalidValues(value)).map(([kind, invalidValue]) => [
    `${path} is ${kind}`,
    invalidValue,
  ]);
  if (value === null || typeof value !== "object") return mutations;
  for (const key of Object.keys(value)) {
    for (const [description, child] of listMutations(value[key], `${path}.${key}`)) {
      const copy = Array.isArray(value) ? [...value] : { ...value };
      mutations.push([description, Object.assign(copy, { [key]: child })]);
    }
  }
  return mutations;
}

let idToken;

beforeAll(async () => {
  idToken = await fetchIdToken((await createAccount()).customToken);
});

async function postRequest(name, data) {
  const response = await fetch(getFunctionUrl(name), {
    method: "POST",
    headers: { "content-type": "application/json", authorization: `Bearer ${idToken}` },
    body: JSON.stringify({ data }).replace(`"${INFINITY_LITERAL}"`, INFINITY_LITERAL),
  });
  return { status: response.status, error: (await response.json()).error };
}

test.each(endpoints)("$name has a cap on instances", ({ maxInstances }) => {
  expect(maxInstances).toBeLessThanOrEqual(MAX_FUNCTION_INSTANCE_COUNT);
});

test("every function that a client can reach is covered below", () => {
  const names = endpoints.filter((endpoint) => !endpoint.eventTrigger).map(({ name }) => name);
  expect(names.sort()).toEqual([...Object.keys(VALID_REQUESTS), "links"].sort());
});

describe.each(callableNames)("%s", (name) => {
  test.each([
    ["no data", undefined],
    ["no fields", {}],
  ])("answers 400 to a request with %s", async (_description, data) => {
    expect(await postRequest(name, data)).toMatchObject({ status: 400 });
  });

  test("answers 400 and names each mistyped, non-finite or oversized field", async () => {
    for (const [description, data] of listMutations(VALID_REQUESTS[name], "data")) {
      const [path] = description.split(" ");
      expect({ description, ...(await postRequest(name, data)) }).toMatchObject({
        description,
        status: 400,
        error: { message: expect.stringContaining(path) },
      });
    }
  });

  test("answers 400 to an oversized request", async () => {
    const data = { ...VALID_REQUESTS[name], padding: "a".repeat(MAX_REQUEST_BYTES) };
    expect(await postRequest(name, data)).toMatchObject({
      status: 400,
      error: { details: { reason: "too_large" } },
    });
  });
});

describe("links", () => {
  const oversizedText = "a".repeat(4_000);

  test.each([
    ["a missing token", "/t/"],
    ["an oversized token", `/t/${oversizedText}`],
    ["an oversized referral code", `/r/${oversizedText}`],
    ["a non-finite sign-in code", `/sign-in/${INFINITY_LITERAL}`],
    ["a missing state", OAUTH_RETURN_PATH],
    ["a repeated state", `${OAUTH_RETURN_PATH}?state=${oauthValue}&state=${oauthValue}`],
    ["an oversized code", `${OAUTH_RETURN_PATH}?state=${oauthValue}&code=${oversizedText}`],
  ])("answers a 4xx to %s", async (_description, path) => {
    const { status } = await fetch(getFunctionUrl("links") + path, { redirect: "manual" });
    expect(String(status)).toMatch(/^4/);
  });
});
