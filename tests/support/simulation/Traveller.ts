import { deleteApp } from "firebase/app";
import { inMemoryPersistence, signInWithCustomToken } from "firebase/auth";
import { createItineraryRemoteCollection } from "../../../app/services/createItineraryRemoteCollection";
import { createOwnerRemoteCollection } from "../../../app/services/RemoteCollection";
import { connectEmulators } from "../../../dev/connectEmulators";
import { LOOPBACK_HOST } from "../../../dev/ports";
import type { TestAccount } from "../../../dev/stack/accounts";
import { PORTS } from "../../../dev/stack/settings";
import { createId } from "../../../domain/createId";
import { journalEntrySchema } from "../../../domain/schemas/journal";
import * as deployedFunctions from "../../../functions/src/index";
import { retryRequest } from "../retryRequest";

export function createEdit(baseRevision = 0) {
  return { branchId: createId(), sequence: 1, baseRevision };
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
