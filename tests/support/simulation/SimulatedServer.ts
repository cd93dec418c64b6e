import { decideWrite } from "../../../domain/sync/decideWrite";

/** An in-memory collection that decides writes with the same code as the Cloud Function. */
export class SimulatedServer {
  private readonly documentById = new Map();
  private readonly receivedWrites = [];
  private clock = 0;

  write(id, record, edit) {
    this.receivedWrites.push([id, record, edit]);
    const stored = this.documentById.get(id);
    const write = { ownerId: "owner", edit, isDeletion: record === null };
    const decision = decideWrite(stored?.metadata ?? null, write);
    if (decision.action === "acknowledge") return { status: "saved", revision: decision.revision };
    if (decision.action === "conflict") {
      return { status: "conflict", revision: decision.revision, record: stored.record };
    }
    this.documentById.set(id, { metadata: decision.metadata, record, syncedAt: ++this.clock });
    return { status: "saved", revision: decision.metadata.revision };
  }

  /** Delivers an earlier request again, as a network that retransmits does. */
  repeatWrite(index: number) {
    const request = this.receivedWrites[index % this.receivedWrites.length];
    if (request) this.write(...request);
  }

  listChanges(cursor: number) {
    return [...this.documentById]
      .filter(([, { syncedAt }]) => syncedAt >= cursor)
      .map(([id, { metadata, record, syncedAt }]) => ({
        id,
        record,
        revision: metadata.revision,
        syncedAt,
      }));
  }
}
