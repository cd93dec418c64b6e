import fc from "fast-check";
import { assembleChunks, compressChunks } from "./chunks";
import { packSections, SnapshotError } from "./container";

const bytes = packSections({ values: Uint32Array.from({ length: 70_000 }, (_, index) => index) });
const chunks = compressChunks(bytes);
const part = { hash: "a", chunkCount: chunks.length, byteLength: bytes.length, compressedBytes: 1 };

function assembleWithLastChunk(lastChunk) {
  return assembleChunks(part, async (index) => (index === 0 ? chunks[0] : lastChunk));
}

test("restores the bytes from several chunks", async () => {
  expect(chunks).toHaveLength(2);
  expect(Buffer.compare(await assembleWithLastChunk(chunks[1]), bytes)).toBe(0);
});

test("rejects a missing chunk", async () => {
  await expect(assembleWithLastChunk(null)).rejects.toThrow(SnapshotError);
});

test("a fuzzed chunk gives the original bytes or a SnapshotError", async () => {
  const indexArbitrary = fc.nat(chunks[1].length - 1);
  const fuzzedChunk = fc.oneof(
    fc.uint8Array({ maxLength: 64 }),
    indexArbitrary.map((length) => chunks[1].subarray(0, length)),
    fc
      .tuple(indexArbitrary, fc.nat(255))
      .map(([target, value]) => chunks[1].map((byte, index) => (index === target ? value : byte))),
  );
  await fc.assert(
    fc.asyncProperty(fuzzedChunk, (chunk) =>
      assembleWithLastChunk(chunk).then(
        (result) => Buffer.compare(result, bytes) === 0,
        (error) => error instanceof SnapshotError,
      ),
    ),
    { seed: 5, numRuns: 100 },
  );
});
