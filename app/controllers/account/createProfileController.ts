import { doc, updateDoc } from "firebase/firestore/lite";
import { createStore } from "zustand/vanilla";
import {
  profileSchema,
  recordActiveDayContract,
  type Profile,
} from "../../../domain/schemas/profile";
import type { Backend } from "../../services/Backend";
import type { FirebaseConnection } from "../../services/FirebaseConnection";
import { assertSignedIn } from "../../services/RemoteCollection";
import { runRequest } from "../../services/runRequest";
import type { Storage } from "../../stores/recordStorage";
import { createMutex } from "../common/createMutex";
import { createNetworkTask, type NetworkTaskDependencies } from "../common/createNetworkTask";
import type { SyncQueue } from "../sync/createSyncQueue";

const PROFILE_ID = "current";
const NAME_OPERATION = "displayName";

interface ProfileDependencies extends NetworkTaskDependencies {
  accountId: string | null;
  firebase: FirebaseConnection;
  backend: Backend;
  storage: Storage;
  syncQueue: SyncQueue;
}

interface ProfileState {
  /** Null until the server has answered once on this phone. */
  profile: Profile | null;
  hasFetchFailed: boolean;
}

/** Records the active day at start, on reconnection and on `refreshProfile`; caches the reply. */
export function createProfileController(dependencies: ProfileDependencies) {
  const { accountId, firebase, backend, storage, syncQueue } = dependencies;
  const records = storage.openRecords("profile", profileSchema);
  const store = createStore<ProfileState>(() => ({ profile: null, hasFetchFailed: false }));
  // A fetch that overlapped the name's upload could bring the previous name back.
  const runRequestExclusively = createMutex();
  const runWriteExclusively = createMutex();
  const task = createNetworkTask(dependencies, () => runRequestExclusively(fetchProfile));

  async function saveProfile(profile: Profile) {
    await records.save(PROFILE_ID, profile);
    store.setState({ profile });
  }

  async function fetchProfile() {
    try {
      await assertSignedIn(firebase, accountId);
      const fetched = await backend.call(recordActiveDayContract, null);
      if (!task.isStarted()) return;
      await runWriteExclusively(() => {
        const hasUnsentName = syncQueue.hasOperation(NAME_OPERATION, PROFILE_ID);
        const { displayName } = (hasUnsentName && store.getState().profile) || fetched;
        return saveProfile({ ...fetched, displayName });
      });
      store.setState({ hasFetchFailed: false });
    } catch (error) {
      store.setState({ hasFetchFailed: true });
      throw error;
    }
  }

  async function uploadName() {
    const user = doc(firebase.firestore, "users", await assertSignedIn(firebase, accountId));
    const { profile } = store.getState();
    if (profile) await runRequest(() => updateDoc(user, { displayName: profile.displayName }));
  }

  syncQueue.registerHandler(NAME_OPERATION, () => runRequestExclusively(uploadName));

  return {
    store,
    refreshProfile: task.runNow,
    setDisplayName: (displayName: string) =>
      runWriteExclusively(async () => {
        await saveProfile(profileSchema.parse({ ...store.getState().profile, displayName }));
        await syncQueue.enqueueOperation(NAME_OPERATION, PROFILE_ID);
      }),
    async load() {
      store.setState({ profile: await records.load(PROFILE_ID) });
    },
    start: task.start,
  };
}
