import type { z } from "zod";
import {
  getSharedTripContract,
  LINK_ENDED_REASON,
  shareTokenSchema,
} from "../../domain/schemas/sharing";
import type { Backend } from "./Backend";
import { BackendError } from "./runRequest";

export type SharedTripResponse =
  z.output<typeof getSharedTripContract.response> | { status: "ended" };

/** A malformed, unknown or revoked `token` is "ended". Other failures reject. */
export async function fetchSharedTrip(
  backend: Backend,
  token: string,
  knownRevision: number | null,
): Promise<SharedTripResponse> {
  if (!shareTokenSchema.safeParse(token).success) return { status: "ended" };
  try {
    return await backend.call(getSharedTripContract, { token, knownRevision });
  } catch (error) {
    if (error instanceof BackendError && error.reason === LINK_ENDED_REASON) {
      return { status: "ended" };
    }
    throw error;
  }
}
