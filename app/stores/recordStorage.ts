import { z } from "zod";
import { SCHEMA_VERSION } from "../../domain/schemas/sync";
import type { KeyValueStore } from "../services/KeyValueStore";
import type { RecordName } from "./recordNames";

export interface LoadedRecords<Value> {
  records: Map<string, Value>;
  /** Records that failed validation. Their stored text is never discarded. */
  unreadableIds: string[];
}

/** Validated, versioned records of one type, one AsyncStorage key each. */
export interface RecordStorage<Value> {
  loadAll(): Promise<LoadedRecords<Value>>;
  /** Resolves to null when the record is absent or unreadable. */
  load(id: string): Promise<Value | null>;
  /** Rejects, and stores nothing, when `value` fails the schema or the disk is full. */
  save(id: string, value: Value): Promise<void>;
  remove(id: string): Promise<void>;
}

export interface Storage {
  openRecords<Value>(name: RecordName, schema: z.ZodType<Value>): RecordStorage<Value>;
  /** Moves every record of `sourceNamespace` here. Safe to repeat after an interruption. */
  importNamespace(sourceNamespace: string): Promise<void>;
  /** Removes every record. Later saves reject, so that a request in flight cannot restore one. */
  clear(): Promise<void>;
}

const storedRecordSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  value: z.unknown(),
});

function getNamespacePrefix(namespace: string): string {
  return `saltbush/${namespace}/`;
}

async function listKeys(keyValueStore: KeyValueStore, prefix: string): Promise<string[]> {
  return (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(prefix));
}

function openRecords<Value>(
  keyValueStore: KeyValueStore,
  namespacePrefix: string,
  name: string,
  schema: z.ZodType<Value>,
  isCleared: () => boolean,
): RecordStorage<Value> {
  const prefix = `${namespacePrefix}${name}/`;
  const unreadableTextById = new Map<string, string>();

  function parseRecord(id: string, text: string): Value | null {
    try {
      return schema.parse(storedRecordSchema.parse(JSON.parse(text)).value);
    } catch {
      unreadableTextById.set(id, text);
      return null;
    }
  }

  async function quarantineIfUnreadable(id: string) {
    const text = unreadableTextById.get(id);
    if (text === undefined) return;
    await keyValueStore.setItem(`${namespacePrefix}quarantine/${name}/${id}`, text);
    unreadableTextById.delete(id);
  }

  return {
    async loadAll() {
      const keys = await listKeys(keyValueStore, prefix);
      const records = new Map<string, Value>();
      for (const [key, text] of keys.length > 0 ? await keyValueStore.multiGet(keys) : []) {
        const id = key.slice(prefix.length);
        const value = parseRecord(id, text ?? "");
        if (value !== null) records.set(id, value);
      }
      return { records, unreadableIds: [...unreadableTextById.keys()] };
    },
    async load(id) {
      const text = await keyValueStore.getItem(prefix + id);
      return text === null ? null : parseRecord(id, text);
    },
    async save(id, value) {
      schema.parse(value);
      const text = JSON.stringify({ schemaVersion: SCHEMA_VERSION, value });
      await quarantineIfUnreadable(id);
      if (isCleared()) throw new Error(`Cannot save a "${name}" record after Storage.clear.`);
      await keyValueStore.setItem(prefix + id, text);
    },
    async remove(id) {
      await quarantineIfUnreadable(id);
      await keyValueStore.removeItem(prefix + id);
    },
  };
}

export function createStorage(keyValueStore: KeyValueStore, namespace: string): Storage {
  const prefix = getNamespacePrefix(namespace);
  let isCleared = false;
  return {
    openRecords: (name, schema) =>
      openRecords(keyValueStore, prefix, name, schema, () => isCleared),
    async importNamespace(sourceNamespace) {
      const sourcePrefix = getNamespacePrefix(sourceNamespace);
      for (const key of await listKeys(keyValueStore, sourcePrefix)) {
        const text = await keyValueStore.getItem(key);
        await keyValueStore.setItem(prefix + key.slice(sourcePrefix.length), text ?? "");
        await keyValueStore.removeItem(key);
      }
    },
    async clear() {
      isCleared = true;
      for (const key of await listKeys(keyValueStore, prefix)) await keyValueStore.removeItem(key);
    },
  };
}
