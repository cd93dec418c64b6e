import { SCHEMA_VERSION, type Edit, type SyncMetadata } from "../schemas/sync";

const RECENT_EDIT_COUNT = 10;

interface Write {
  ownerId: string;
  edit: Edit;
  isDeletion: boolean;
}

type WriteDecision =
  | { action: "apply"; metadata: SyncMetadata }
  | { action: "acknowledge"; revision: number }
  | { action: "conflict"; revision: number };

/**
 * Compares a write with the stored document, inside the caller's transaction. A repeated write is
 * acknowledged without effect. An edit restores a deleted record, so a deletion on one phone never
 * discards unsynced work on another.
 */
export function decideWrite(stored: SyncMetadata | null, write: Write): WriteDecision {
  const { branchId, sequence, baseRevision, isDerived } = write.edit;
  const recentEdits = stored?.recentEdits ?? [];
  const appliedEdit = recentEdits.find((edit) => edit.branchId === branchId);
  if (appliedEdit && appliedEdit.sequence >= sequence) {
    return { action: "acknowledge", revision: appliedEdit.revision };
  }

  if (stored?.isDeleted && isDerived) {
    // Not a restoration. With its revision unchanged, the phone pulls the deletion next.
    return { action: "acknowledge", revision: baseRevision };
  }

  const continuesStoredBranch = recentEdits[0]?.branchId === branchId;
  if (stored && !stored.isDeleted && stored.revision !== baseRevision && !continuesStoredBranch) {
    return { action: "conflict", revision: stored.revision };
  }

  const revision = (stored?.revision ?? 0) + 1;
  const otherEdits = recentEdits.filter((edit) => edit !== appliedEdit);
  return {
    action: "apply",
    metadata: {
      schemaVersion: SCHEMA_VERSION,
      ownerId: write.ownerId,
      revision,
      recentEdits: [{ branchId, sequence, revision }, ...otherEdits].slice(0, RECENT_EDIT_COUNT),
      isDeleted: write.isDeletion,
    },
  };
}
