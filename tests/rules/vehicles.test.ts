import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { deleteDoc, doc, getDoc, serverTimestamp, setDoc } from "firebase/firestore";
import * as limits from "../../domain/limits";
import { vehicleSchema } from "../../domain/schemas/vehicle";
import { OTHER_USER_ID, OWNER_ID, setUpRules } from "../support/setUpRules";
import { createVehicle } from "../support/tripCheck";

const rules = setUpRules();

const getReference = (userId, id = "current") =>
  doc(rules.getFirestore(userId), `users/${OWNER_ID}/vehicles/${id}`);

function writeVehicle(record, { userId = OWNER_ID, id = "current", revision = 1 } = {}) {
  return setDoc(getReference(userId, id), {
    schemaVersion: 1,
    ownerId: OWNER_ID,
    revision,
    recentEdits: [],
    isDeleted: false,
    record,
    syncedAt: serverTimestamp(),
  });
}

describe("the owner", () => {
  test("creates, updates and reads the vehicle", async () => {
    await assertSucceeds(writeVehicle(createVehicle()));
    await assertSucceeds(writeVehicle(createVehicle({ litresPer100Km: 12.5 }), { revision: 2 }));
    await assertSucceeds(getDoc(getReference(OWNER_ID)));
  });

  test("cannot write once the account is deleted", async () => {
    await rules.seedDocument(`deletedAccounts/${OWNER_ID}`, {});
    await assertFails(writeVehicle(createVehicle()));
  });

  test("writes the largest values that the schema accepts", async () => {
    const vehicle = createVehicle({
      name: "a".repeat(limits.MAX_VEHICLE_NAME_LENGTH),
      registration: "a".repeat(limits.MAX_REGISTRATION_LENGTH),
      tankLitres: limits.MAX_FUEL_LITRES,
      extraLitres: limits.MAX_FUEL_LITRES,
      litresPer100Km: limits.MAX_LITRES_PER_100_KM,
      peopleCount: limits.MAX_PEOPLE_COUNT,
    });
    await assertSucceeds(writeVehicle(vehicleSchema.parse(vehicle)));
  });

  test.each([
    { id: "other" },
    { name: "a".repeat(limits.MAX_VEHICLE_NAME_LENGTH + 1) },
    { registration: 123 },
    { vehicleClass: "truck" },
    { fuelType: "lpg" },
    { tankLitres: "80" },
    { tankLitres: NaN },
    { extraLitres: -1 },
    { litresPer100Km: limits.MAX_LITRES_PER_100_KM + 1 },
    { isTowing: "yes" },
    { peopleCount: 1.5 },
    { premium: true },
  ])("cannot write %j", async (fields) => {
    await assertFails(writeVehicle(createVehicle(fields)));
  });

  test.each(Object.keys(vehicleSchema.shape))("cannot omit %s", async (field) => {
    const vehicle = createVehicle();
    delete vehicle[field];
    await assertFails(writeVehicle(vehicle));
  });

  test("cannot add a second vehicle", async () => {
    await assertFails(writeVehicle(createVehicle(), { id: "second" }));
  });
});

describe.each([
  ["another user", OTHER_USER_ID],
  ["a signed-out client", null],
])("%s", (_description, userId) => {
  test("cannot write the vehicle", async () => {
    await assertFails(writeVehicle(createVehicle(), { userId }));
  });

  test.each([
    ["read", getDoc],
    ["delete", deleteDoc],
  ])("cannot %s the vehicle", async (_verb, sendRequest) => {
    await writeVehicle(createVehicle());
    await assertFails(sendRequest(getReference(userId)));
  });
});
