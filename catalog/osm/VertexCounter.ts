import type { Position } from "geojson";

/** OpenStreetMap stores coordinates as 32-bit integers in these units. */
const UNITS_PER_DEGREE = 1e7;
const INITIAL_CAPACITY = 1024;

function toVertexKey([lng, lat]: Position): bigint {
  const lngBits = BigInt(Math.round(lng * UNITS_PER_DEGREE)) << 32n;
  return lngBits | BigInt(Math.round(lat * UNITS_PER_DEGREE) >>> 0);
}

/**
 * Counts how often each road vertex occurs, at 8 bytes per occurrence. A `Map` cannot be used: it
 * holds at most 2^24 entries, fewer than the road vertices of Australia.
 */
export class VertexCounter {
  private keys = new BigInt64Array(INITIAL_CAPACITY);
  private keyCount = 0;
  private isSorted = true;

  addVertex(position: Position): void {
    if (this.keyCount === this.keys.length) {
      const grownKeys = new BigInt64Array(this.keys.length * 2);
      grownKeys.set(this.keys);
      this.keys = grownKeys;
    }
    this.keys[this.keyCount++] = toVertexKey(position);
    this.isSorted = false;
  }

  countOccurrences(position: Position): number {
    if (!this.isSorted) {
      this.keys.subarray(0, this.keyCount).sort();
      this.isSorted = true;
    }
    const key = toVertexKey(position);
    return this.findLowerBound(key + 1n) - this.findLowerBound(key);
  }

  private findLowerBound(key: bigint): number {
    let low = 0;
    let high = this.keyCount;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.keys[middle] < key) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
