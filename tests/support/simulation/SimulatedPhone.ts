import { createConnectivity } from "../../../app/controllers/common/createConnectivity";
import { createItineraryController } from "../../../app/controllers/itinerary/createItineraryController";
import { createSyncQueue } from "../../../app/controllers/sync/createSyncQueue";
import { combineLifecycles } from "../../../app/runtime/lifecycle";
import { BackendError } from "../../../app/services/runRequest";
import { createStorage } from "../../../app/stores/recordStorage";
import { createMemoryFileStore } from "../../../dev/fakes/createMemoryFileStore";
import { createMemoryKeyValueStore } from "../../../dev/fakes/createMemoryKeyValueStore";
import type { SimulatedServer } from "./SimulatedServer";

const WRITE_METHODS = ["setItem", "removeItem", "write", "remove"];
const LATENCY_MS = 300;

const waitForLatency = () => new Promise((resolve) => setTimeout(resolve, LATENCY_MS));

/** The real storage, queue and itinerary controllers on a faulty device. Needs fake timers. */
export class SimulatedPhone {
  readonly keyValueStore = createMemoryKeyValueStore();
  readonly fileStore = createMemoryFileStore();
  itineraries: ReturnType<typeof createItineraryController>;
  syncQueue: ReturnType<typeof createSyncQueue>;
  /** The process is killed in place of this many storage writes from now. */
  writesUntilKill = Infinity;
  isDiskFull = false;
  lostReplyCount = 0;

  private isOnline = true;
  private notifyNetwork: (isOnline: boolean) => void;
  private process = { isAlive: false, stop: () => {} };

  constructor(private readonly server: SimulatedServer) {}

  get isAlive() {
    return this.process.isAlive;
  }

  listTrips() {
    return Object.values(this.itineraries.store.getState().records);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.notifyNetwork(isOnline);
  }

  kill() {
    this.process.isAlive = false;
    this.process.stop();
  }

  async relaunch() {
    this.kill();
    this.writesUntilKill = Infinity;
    const process = (this.process = { isAlive: true, stop: () => {} });
    const connectivity = createConnectivity({
      subscribeToNetwork: (listener) => {
        this.notifyNetwork = listener;
        listener(this.isOnline);
        return () => {};
      },
    });
    const storage = createStorage(this.injectFaults(this.keyValueStore, process), "account");
    const dependencies = { connectivity, storage, reportError: () => {} };
    this.syncQueue = createSyncQueue(dependencies);
    this.itineraries = createItineraryController({
      ...dependencies,
      syncQueue: this.syncQueue,
      fileStore: this.injectFaults(this.fileStore, process),
      remote: {
        write: (...request) => this.sendRequest(() => this.server.write(...request)),
        listChanges: (cursor) => this.sendRequest(() => this.server.listChanges(cursor)),
      },
    });
    const lifecycle = combineLifecycles([connectivity, this.syncQueue, this.itineraries]);
    await lifecycle.load();
    process.stop = lifecycle.start();
  }

  private async sendRequest(handleRequest) {
    await waitForLatency();
    if (!this.isOnline) throw new BackendError("internal");
    const reply = handleRequest();
    await waitForLatency();
    if (this.lostReplyCount === 0) return reply;
    this.lostReplyCount--;
    throw new BackendError("deadline-exceeded");
  }

  private injectFaults(store, process) {
    return new Proxy(store, {
      get:
        (target, name: string) =>
        async (...parameters) => {
          const isWrite = WRITE_METHODS.includes(name);
          if (process.isAlive && isWrite && this.writesUntilKill-- === 0) this.kill();
          if (!process.isAlive) return new Promise(() => {});
          if (isWrite && this.isDiskFull) throw new Error("ENOSPC: no space left on device");
          return target[name](...parameters);
        },
    });
  }
}
