import { createStore } from "zustand/vanilla";
import { getNextStopIndex } from "../../../domain/follow/progress";
import { followSessionSchema, type FollowSession } from "../../../domain/schemas/followSession";
import type { Storage } from "../../stores/recordStorage";
import { createMutex } from "../common/createMutex";
import { omitKey } from "../common/omitKey";

/** A fix that only moves the traveller is stored once per this distance. */
const CHECKPOINT_KM = 1;

interface SessionState {
  /** The latest session of each trip, by trip id. At most one is not finished. */
  sessions: Record<string, FollowSession>;
  hasSaveFailed: boolean;
}

export function findActiveSession({ sessions }: SessionState): FollowSession | undefined {
  return Object.values(sessions).find((session) => session.state !== "finished");
}

function getCheckpointKey({ progress, odometer, announcedWarnings, ...session }: FollowSession) {
  return JSON.stringify([
    session.id,
    session.state,
    session.route.geometryVersion,
    getNextStopIndex(progress),
    progress.completedStopIndex,
    progress.fix === null,
    progress.rejoinPoint === null,
    Math.floor(odometer.drivenKm / CHECKPOINT_KM),
    announcedWarnings,
  ]);
}

/** A change shows at once and is stored afterwards: a full disk must not stop the warnings. */
export function createSessionStore(storage: Storage, reportError: (error: unknown) => void) {
  const records = storage.openRecords("followSessions", followSessionSchema);
  const store = createStore<SessionState>(() => ({ sessions: {}, hasSaveFailed: false }));
  const runExclusive = createMutex();

  function queueWrite(write: () => Promise<void>) {
    runExclusive(write).then(
      () => store.setState({ hasSaveFailed: false }),
      (error: unknown) => {
        if (!store.getState().hasSaveFailed) reportError(error);
        store.setState({ hasSaveFailed: true });
      },
    );
  }

  return {
    store,
    setSession(session: FollowSession) {
      const { sessions } = store.getState();
      const previous: FollowSession | undefined = sessions[session.itineraryId];
      if (session === previous) return;
      store.setState({ sessions: { ...sessions, [session.itineraryId]: session } });
      if (!previous || getCheckpointKey(previous) !== getCheckpointKey(session)) {
        queueWrite(() => records.save(session.itineraryId, session));
      }
    },
    removeSession(tripId: string) {
      store.setState(({ sessions }) => ({ sessions: omitKey(sessions, tripId) }));
      queueWrite(() => records.remove(tripId));
    },
    async load() {
      store.setState({ sessions: Object.fromEntries((await records.loadAll()).records) });
    },
  };
}
