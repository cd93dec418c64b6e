import { createStore } from "zustand/vanilla";
import { createConnectivity } from "../../../app/controllers/common/createConnectivity";
import { createJournalController } from "../../../app/controllers/journal/createJournalController";
import { createSyncedCollection } from "../../../app/controllers/sync/createSyncedCollection";
import { createSyncQueue } from "../../../app/controllers/sync/createSyncQueue";
import { combineLifecycles } from "../../../app/runtime/lifecycle";
import { createLocalMediaStore } from "../../../app/services/MediaStore";
import { createLocalRecordSchema } from "../../../app/stores/localRecord";
import { createStorage } from "../../../app/stores/recordStorage";
import { createFakeMediaStore } from "../../../dev/fakes/createFakeMediaStore";
import { createFakePhotoPicker, readFakePhoto } from "../../../dev/fakes/createFakePhotoPicker";
import { createMemoryFileStore } from "../../../dev/fakes/createMemoryFileStore";
import { createMemoryKeyValueStore } from "../../../dev/fakes/createMemoryKeyValueStore";
import { SimulatedServer } from "./SimulatedServer";

/** The real journal controller, storage and queue on in-memory devices. Needs fake timers. */
export class JournalPhone {
  readonly keyValueStore = createMemoryKeyValueStore();
  readonly fileStore = createMemoryFileStore(async (uri) => readFakePhoto(uri));
  readonly photoPicker = createFakePhotoPicker();
  readonly network = createStore(() => true);
  readonly subscribeToNetwork = (listener) => {
    listener(this.network.getState());
    return this.network.subscribe(listener);
  };
  readonly remoteMediaStore = createFakeMediaStore(this);
  mediaStore = createLocalMediaStore(this.fileStore);
  journal: ReturnType<typeof createJournalController>;
  private stop = () => {};

  constructor(private readonly server = new SimulatedServer()) {}

  async listFileKeys() {
    return (await this.fileStore.list("")).map(({ key }) => key);
  }

  async relaunch() {
    this.stop();
    const connectivity = createConnectivity(this);
    const storage = createStorage(this.keyValueStore, "account");
    const queueDependencies = { connectivity, storage, reportError: () => {} };
    const dependencies = { ...queueDependencies, syncQueue: createSyncQueue(queueDependencies) };
    const openOwnerCollection = ({ name, schema, resolveConflict }) =>
      createSyncedCollection(dependencies, {
        name,
        resolveConflict,
        replicaStorage: storage.openRecords(name, createLocalRecordSchema(schema)),
        remote: {
          write: async (...request) => this.server.write(...request),
          listChanges: async (cursor) => this.server.listChanges(cursor),
        },
      });
    this.journal = createJournalController({ dependencies, openOwnerCollection }, this);
    const lifecycle = combineLifecycles([connectivity, dependencies.syncQueue, this.journal]);
    await lifecycle.load();
    this.stop = lifecycle.start();
    await jest.advanceTimersByTimeAsync(0);
    return this;
  }
}
