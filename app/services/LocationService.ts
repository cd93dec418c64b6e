import type { PositionFix } from "../../domain/schemas/position";

/** `undetermined` means that the system dialog can still be shown; `denied` needs Settings. */
export type LocationAccess = "granted" | "approximate" | "undetermined" | "denied" | "services_off";

export type FixListener = (fix: PositionFix) => void;

export interface LocationService {
  /** Calls `listener` with the current access and each change; returns the unsubscribe function. */
  subscribeToAccess(listener: (access: LocationAccess) => void): () => void;
  /** Shows the system dialog for location while the app is in use. */
  requestAccess(): Promise<void>;
  openSettings(): Promise<void>;
  /**
   * Delivers the last known fix, which can be old, then new fixes while the app is in the
   * foreground. Resolves to the function that stops the updates.
   */
  watchPosition(listener: FixListener): Promise<() => void>;
  /**
   * Delivers fixes in the foreground and the background until `stopTracking`, replacing any earlier
   * listener. Must be called in the foreground.
   */
  startTracking(listener: FixListener): Promise<void>;
  stopTracking(): Promise<void>;
}

export function canReceiveFixes(access: LocationAccess | null): boolean {
  return access === "granted" || access === "approximate";
}
