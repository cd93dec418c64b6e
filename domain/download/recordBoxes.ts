import type { DownloadRecord, TileBox } from "../schemas/download";

export function listFinishedBoxes(records: readonly DownloadRecord[]): TileBox[] {
  return records.flatMap(({ region }) => region?.boxes ?? []);
}

/** The boxes that count against the device's budget: finished, in progress or awaiting a retry. */
export function listReservedBoxes(records: readonly DownloadRecord[]): TileBox[] {
  return [...listFinishedBoxes(records), ...records.flatMap(({ request }) => request?.boxes ?? [])];
}
