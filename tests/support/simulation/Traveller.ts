import { deleteApp } from "firebase/app";
import { inMemoryPersistence, signInWithCustomToken } from "firebase/auth";
import { createItineraryRemoteCollection } from "../../../app/services/createItineraryRemoteCollection";
import { createOwnerRemoteCollection } from "../../../app/services/RemoteCollection";
import { BackendError, runRequest } from "../../../app/services/runRequest";
import { connectEmulators } from "../../../dev/connectEmulators";
import { LOOPBACK_HOST } from "../../../dev/ports";
import type { TestAccount } from "../../../dev/stack/accounts";
import { PORTS } from "../../../dev/stack/settings";
import { createId } from "../../../domain/createId";
import { journalEntrySchema } from "../../../domain/schemas/journal";
import * as deployedFunctions from "../../../functions/src/index";

const MAX_ATTEMPT_COUNT = 10;

export function createEdit(baseRevision = 0) {
  return { branchId: createId(), sequence: 1, baseRevision };
}

/** Repeats a request after a transient error, as the sync queue does. */
export async function retryRequest(sendRequest, attemptCount = 1) {
  try {
    return await runRequest(sendRequest);
  } catch (error) {
    const isTransient = error instanceof BackendError && !error.isRejection;
    if (!isTransient || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    return retryRequest(sendRequest, attemptCount + 1);
  }
}

/** Applies `update` to `base`, and again to the stored record after each conflict. */
export async function updateRecord(collection, base, update) {
  const edit = createEdit(base.revision);
  const record = update(base.record);
  const result = await retryRequest(() => collection.write(record.id, record, edit));
  if (result.status === "conflict") return updateRecord(collection, result, update);
  return { record, revision: result.revision };
}

/**
 * A signed-in client of the Auth and Firestore emulators. Callables run in this process, because
 * the Functions emulator starts a process for each concurrent request.
 */
export class Traveller {
  readonly backend = {
    call: (contract, data) =>
      deployedFunctions[contract.name].run({ data, auth: { uid: this.userId }, rawRequest: {} }),
  };
  readonly userId: string;
  readonly firebase;
  readonly itineraries;
  readonly journalEntries;

  private constructor(userId: string) {
    this.userId = userId;
    const persistence = inMemoryPersistence;
    this.firebase = connectEmulators({
      host: LOOPBACK_HOST,
      ports: PORTS,
      persistence,
      appName: userId,
    });
    this.itineraries = createItineraryRemoteCollection(this.firebase, this.backend, userId);
    this.journalEntries = createOwnerRemoteCollection(
      this.firebase,
      userId,
      "journalEntries",
      journalEntrySchema,
    );
  }

  static async signIn({ userId, customToken }: TestAccount): Promise<Traveller> {
    const traveller = new Traveller(userId);
    await signInWithCustomToken(traveller.firebase.auth, customToken);
    return traveller;
  }

  disconnect(): Promise<void> {
    return deleteApp(this.firebase.auth.app);
  }
}
