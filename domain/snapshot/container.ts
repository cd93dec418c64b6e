import { strFromU8, strToU8 } from "fflate";
import { z } from "zod";

/**
 * A snapshot is a set of named typed arrays in one little-endian buffer:
 * a 16-byte header (magic, byte length, checksum, directory length), a JSON directory, and the
 * sections, each aligned to 8 bytes.
 */

const MAGIC = 0x31425353;
const HEADER_BYTES = 16;
const CHECKSUM_WORD_INDEX = 2;
const ALIGNMENT_BYTES = 8;
const CHECKSUM_SEED = 0x1c9dc5;
/** Takes about 25 ms without a JIT. */
const WORDS_PER_SLICE = 500_000;

type Section =
  | Uint8Array
  | Int8Array
  | Uint16Array
  | Int16Array
  | Uint32Array
  | Int32Array
  | Float32Array
  | Float64Array;

interface SectionConstructor {
  new (buffer: ArrayBuffer, byteOffset: number, length: number): Section;
  readonly prototype: Section;
  readonly BYTES_PER_ELEMENT: number;
}

/** The array type of each section, such as `{ lats: Int32Array }`. */
export type SectionLayout = Record<string, SectionConstructor>;
export type Sections<Layout extends SectionLayout> = {
  [Name in keyof Layout]: Layout[Name]["prototype"];
};

/** `byteOffset` is relative to the end of the directory. */
const directorySchema = z.record(
  z.string(),
  z.object({ byteOffset: z.uint32(), byteLength: z.uint32() }),
);

/** The bytes are truncated, corrupt or in another format. */
export class SnapshotError extends Error {
  constructor(message: string, cause?: unknown) {
    super(message, { cause });
    this.name = "SnapshotError";
  }
}

function alignOffset(byteOffset: number): number {
  return Math.ceil(byteOffset / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
}

/** FNV-1a over 32-bit words, with a rotation so that high bits reach the low bits. */
function computeChecksum(words: Int32Array, seed: number): number {
  const { imul } = Math;
  const wordCount = words.length;
  let hash = seed;
  for (let index = 0; index < wordCount; index++) {
    hash = imul(((hash << 5) | (hash >>> 27)) ^ words[index], 0x01000193);
  }
  return hash;
}

export function packSections(sections: Record<string, Section>): Uint8Array<ArrayBuffer> {
  const directory: z.infer<typeof directorySchema> = {};
  let bodyLength = 0;
  for (const [name, { byteLength }] of Object.entries(sections)) {
    directory[name] = { byteOffset: bodyLength, byteLength };
    bodyLength = alignOffset(bodyLength + byteLength);
  }
  const directoryBytes = strToU8(JSON.stringify(directory));
  const bodyOffset = alignOffset(HEADER_BYTES + directoryBytes.length);
  const bytes = new Uint8Array(bodyOffset + bodyLength);
  bytes.set(directoryBytes, HEADER_BYTES);
  for (const [name, { buffer, byteOffset, byteLength }] of Object.entries(sections)) {
    const sectionBytes = new Uint8Array(buffer, byteOffset, byteLength);
    bytes.set(sectionBytes, bodyOffset + directory[name].byteOffset);
  }
  const words = new Int32Array(bytes.buffer);
  words.set([MAGIC, bytes.length, 0, directoryBytes.length]);
  words[CHECKSUM_WORD_INDEX] = computeChecksum(
    words.subarray(CHECKSUM_WORD_INDEX + 1),
    CHECKSUM_SEED,
  );
  return bytes;
}

/** Checks the magic and the length. Copies only when `bytes` is not aligned. */
function openWords(bytes: Uint8Array): Int32Array<ArrayBuffer> {
  if (bytes.length < HEADER_BYTES || bytes.length % ALIGNMENT_BYTES !== 0) {
    throw new SnapshotError(`Snapshot has an invalid length of ${bytes.length} bytes.`);
  }
  const aligned = bytes.byteOffset % ALIGNMENT_BYTES === 0 ? bytes : new Uint8Array(bytes);
  const words = new Int32Array(aligned.buffer as ArrayBuffer, aligned.byteOffset, bytes.length / 4);
  const [magic, byteLength] = words;
  if (magic !== MAGIC) throw new SnapshotError(`Snapshot has an unknown magic number ${magic}.`);
  if (byteLength !== bytes.length) {
    throw new SnapshotError(`Snapshot has ${bytes.length} bytes; its header says ${byteLength}.`);
  }
  return words;
}

function parseDirectory(directoryBytes: Uint8Array) {
  try {
    return directorySchema.parse(JSON.parse(strFromU8(directoryBytes)));
  } catch (error) {
    throw new SnapshotError("Snapshot has an invalid directory.", error);
  }
}

/**
 * Returns views of `bytes`, in time independent of its size. Throws a `SnapshotError` when the
 * structure is invalid. Only `verifySnapshot` checks the content of the sections.
 */
export function openSections<Layout extends SectionLayout>(
  bytes: Uint8Array,
  layout: Layout,
): Sections<Layout> {
  const words = openWords(bytes);
  const directoryLength = words[CHECKSUM_WORD_INDEX + 1] >>> 0;
  const directory = parseDirectory(bytes.subarray(HEADER_BYTES, HEADER_BYTES + directoryLength));
  const bodyOffset = alignOffset(HEADER_BYTES + directoryLength);
  const sections: Record<string, Section> = {};
  for (const [name, ArrayType] of Object.entries(layout)) {
    const entry = directory[name];
    if (
      !entry ||
      entry.byteOffset % ALIGNMENT_BYTES !== 0 ||
      entry.byteLength % ArrayType.BYTES_PER_ELEMENT !== 0 ||
      bodyOffset + entry.byteOffset + entry.byteLength > bytes.length
    ) {
      throw new SnapshotError(`Snapshot section "${name}" is missing or out of bounds.`);
    }
    sections[name] = new ArrayType(
      words.buffer,
      words.byteOffset + bodyOffset + entry.byteOffset,
      entry.byteLength / ArrayType.BYTES_PER_ELEMENT,
    );
  }
  return sections as Sections<Layout>;
}

/**
 * Reads every byte, yielding to the event loop between slices. Rejects with a `SnapshotError`
 * when the checksum does not match.
 */
export async function verifySnapshot(bytes: Uint8Array): Promise<void> {
  const words = openWords(bytes);
  const content = words.subarray(CHECKSUM_WORD_INDEX + 1);
  let checksum = CHECKSUM_SEED;
  for (let offset = 0; offset < content.length; offset += WORDS_PER_SLICE) {
    if (offset > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    checksum = computeChecksum(content.subarray(offset, offset + WORDS_PER_SLICE), checksum);
  }
  if (checksum !== words[CHECKSUM_WORD_INDEX]) {
    throw new SnapshotError("Snapshot checksum does not match its content.");
  }
}
