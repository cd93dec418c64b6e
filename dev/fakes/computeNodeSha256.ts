import { createHash } from "node:crypto";

/** Stands in for expo-crypto, whose Jest mock computes nothing. */
export async function computeNodeSha256(bytes: Uint8Array): Promise<ArrayBuffer> {
  return new Uint8Array(createHash("sha256").update(bytes).digest()).buffer;
}
