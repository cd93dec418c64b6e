import fc from "fast-check";
import { getFuzzOptions } from "../../tests/support/fuzzOptions";
import { openSections, packSections, SnapshotError, verifySnapshot } from "./container";

const layout = { flags: Uint8Array, lats: Int32Array, kms: Float64Array };
const sections = {
  flags: Uint8Array.of(1, 2, 3),
  lats: Int32Array.of(-2964557, 0, 7),
  kms: Float64Array.of(0.1, 314),
};
const bytes = packSections(sections);
const byteIndexArbitrary = fc.nat(bytes.length - 1);

function flipBits(byteIndex, mask) {
  const corruptBytes = bytes.slice();
  corruptBytes[byteIndex] ^= mask;
  return corruptBytes;
}

test("opens the sections that were packed", () => {
  expect(openSections(bytes, layout)).toEqual(sections);
});

test("opens sections without copying", () => {
  expect(openSections(bytes, layout).kms.buffer).toBe(bytes.buffer);
});

test("opens bytes that are not aligned", () => {
  const padded = new Uint8Array(bytes.length + 3);
  padded.set(bytes, 3);
  expect(openSections(padded.subarray(3), layout)).toEqual(sections);
});

test("names a missing section", () => {
  expect(() => openSections(bytes, { lngs: Int32Array })).toThrow('"lngs"');
});

test("rejects every truncation at open", () => {
  for (let length = 0; length < bytes.length; length++) {
    expect(() => openSections(bytes.subarray(0, length), layout)).toThrow(SnapshotError);
  }
});

test("verification accepts a snapshot of several slices", async () => {
  const largeBytes = packSections({ values: new Int32Array(1_200_000).fill(7) });
  await expect(verifySnapshot(largeBytes)).resolves.toBeUndefined();
});

test("verification rejects any changed byte", async () => {
  await fc.assert(
    fc.asyncProperty(byteIndexArbitrary, fc.integer({ min: 1, max: 255 }), (byteIndex, mask) =>
      expect(verifySnapshot(flipBits(byteIndex, mask))).rejects.toThrow(SnapshotError),
    ),
    getFuzzOptions(1_000),
  );
});

test("opening fuzzed bytes returns sections or throws a SnapshotError", () => {
  const fuzzedBytes = fc.oneof(
    fc.uint8Array({ maxLength: 256 }),
    fc.tuple(byteIndexArbitrary, fc.nat(255)).map(([index, mask]) => flipBits(index, mask)),
  );
  fc.assert(
    fc.property(fuzzedBytes, (input) => {
      try {
        return openSections(input, layout).kms instanceof Float64Array;
      } catch (error) {
        return error instanceof SnapshotError;
      }
    }),
    getFuzzOptions(2_000),
  );
});
