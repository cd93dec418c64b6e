import { offsetPoint } from "../../tests/support/followDrive";
import { createLegPath } from "../../tests/support/placeFixtures";
import { createFakeLocation } from "../fakes/createFakeLocation";
import { TOWNS } from "../fakes/towns";
import { createSimulatedDrive } from "./createSimulatedDrive";

async function startTrackedDrive() {
  const deviceLocation = createFakeLocation();
  const drive = createSimulatedDrive(deviceLocation);
  const fixes = [];
  await drive.location.startTracking((fix) => fixes.push(fix));
  drive.offerPaths([createLegPath([TOWNS.marree, offsetPoint(TOWNS.marree, 100)])]);
  drive.startDrive();
  return { deviceLocation, drive, fixes };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("advances along the offered line once a second", async () => {
  const { fixes } = await startTrackedDrive();
  jest.advanceTimersByTime(3_000);
  expect(fixes).toHaveLength(4);
  expect(fixes[3].lat).toBeCloseTo(offsetPoint(TOWNS.marree, 3).lat, 4);
});

test("suppresses the fixes of the device until it stops", async () => {
  const { deviceLocation, drive, fixes } = await startTrackedDrive();
  deviceLocation.emitFix(TOWNS.yulara);
  drive.stopDrive();
  deviceLocation.emitFix(TOWNS.marla);
  expect(fixes.slice(1)).toMatchObject([{ lat: TOWNS.marla.lat }]);
});
