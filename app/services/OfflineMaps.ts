import type { Bounds } from "../../domain/geo/bounds";
import type { DownloadFailure } from "../../domain/schemas/download";

/** The map provider's store of offline tiles. */
export interface OfflineMaps {
  listRegions(): Promise<StoredRegion[]>;
  /**
   * Creates or resumes a region, and resolves to its size in bytes once the store holds all of it.
   * Rejects with a `DownloadError`, or when `signal` aborts. It has no timeout. Call it for one
   * region at a time.
   */
  downloadRegion(region: RegionDefinition, options: RegionDownloadOptions): Promise<number>;
  /** Resolves for an unknown name too. */
  deleteRegion(name: string): Promise<void>;
}

export interface RegionDefinition {
  name: string;
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
}

export interface StoredRegion {
  name: string;
  isComplete: boolean;
  sizeBytes: number;
}

export interface RegionDownloadOptions {
  /** Called only when more data has arrived. `progress` is from 0 to 1. */
  onProgress(progress: number): void;
  signal: AbortSignal;
}

export class DownloadError extends Error {
  constructor(
    readonly failure: DownloadFailure,
    detail: string,
  ) {
    super(`Download failed: failure=${failure}, ${detail}`);
    this.name = "DownloadError";
  }
}
