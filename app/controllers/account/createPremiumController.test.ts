import { createMemoryKeyValueStore } from "../../../dev/fakes/createMemoryKeyValueStore";
import { createStorage } from "../../stores/recordStorage";
import { createConnectivity } from "../common/createConnectivity";
import { createPremiumController } from "./createPremiumController";

const ACCOUNT_ID = "account";
const DAY_MS = 24 * 3_600_000;

function startOfflineController() {
  const subscribeToStatus = jest.fn((_listener) => () => {});
  const retryRejected = jest.fn(async () => {});
  const controller = createPremiumController({
    accountId: ACCOUNT_ID,
    billing: { subscribeToStatus, getStatus: jest.fn() },
    storage: createStorage(createMemoryKeyValueStore(), "account"),
    syncQueue: { retryRejected },
    connectivity: {
      ...createConnectivity({ subscribeToNetwork: jest.fn() }),
      isOnline: () => false,
    },
    reportError: jest.fn(),
  });
  controller.start();
  return { store: controller.store, retryRejected, emitStatus: subscribeToStatus.mock.calls[0][0] };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("premium lasts offline until premiumUntil", async () => {
  const { store, emitStatus } = startOfflineController();
  emitStatus({ premium: true, premiumUntil: Date.now() + 40 * DAY_MS }, ACCOUNT_ID);
  await jest.advanceTimersByTimeAsync(40 * DAY_MS - 1);
  expect(store.getState().isPremium).toBe(true);
  await jest.advanceTimersByTimeAsync(1);
  expect(store.getState().isPremium).toBe(false);
});

test("rejected writes are retried once, when premium starts", () => {
  const { retryRejected, emitStatus } = startOfflineController();
  for (const premium of [false, true, true])
    emitStatus({ premium, premiumUntil: null }, ACCOUNT_ID);
  expect(retryRejected).toHaveBeenCalledTimes(1);
});

test("another account's status is ignored", () => {
  const { store, emitStatus } = startOfflineController();
  emitStatus({ premium: true, premiumUntil: null }, "previous-account");
  expect(store.getState().isPremium).toBe(false);
});
