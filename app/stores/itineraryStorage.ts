import { z } from "zod";
import { createId } from "../../domain/createId";
import { itinerarySchema, type Itinerary } from "../../domain/schemas/itinerary";
import { legPathSchema, type LegPath } from "../../domain/schemas/leg";
import { SCHEMA_VERSION } from "../../domain/schemas/sync";
import type { FileStore } from "../services/FileStore";
import { createLocalRecordSchema, type LocalRecord } from "./localRecord";
import type { RecordName } from "./recordNames";
import type { LoadedRecords, Storage } from "./recordStorage";

const geometryFileSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  geometry: z.array(legPathSchema.extend({ polyline: z.string().min(1) })),
});

const storedItinerarySchema = itinerarySchema
  .omit({ geometry: true })
  .extend({ geometryKey: z.string().nullable() });

interface GeometryFile {
  key: string;
  /** Null when the file is missing or damaged. */
  geometry: LegPath[] | null;
}

/**
 * Keeps each itinerary in AsyncStorage and its geometry in a file. New geometry goes to a new file
 * before the record refers to it, so an interruption leaves the previous pair intact.
 */
export function openItineraryStorage(storage: Storage, fileStore: FileStore, name: RecordName) {
  const records = storage.openRecords(name, createLocalRecordSchema(storedItinerarySchema));
  const fileById = new Map<string, GeometryFile>();

  /** A missing or damaged file gives null geometry, which is rebuilt on open. */
  async function readGeometry(id: string, key: string | null): Promise<LegPath[] | null> {
    if (key === null) return null;
    try {
      const text = await fileStore.readText(key);
      const { geometry } = geometryFileSchema.parse(JSON.parse(text ?? ""));
      fileById.set(id, { key, geometry });
      return geometry;
    } catch {
      fileById.set(id, { key, geometry: null });
      return null;
    }
  }

  async function writeGeometry(id: string, geometry: LegPath[]): Promise<GeometryFile> {
    const currentFile = fileById.get(id);
    if (currentFile?.geometry === geometry) return currentFile;
    const key = `geometry/${createId()}.json`;
    await fileStore.write(key, JSON.stringify({ schemaVersion: SCHEMA_VERSION, geometry }));
    return { key, geometry };
  }

  /** No record refers to `file`, so one that cannot be removed only wastes space. */
  async function discardFile(file: GeometryFile) {
    await fileStore.remove(file.key).catch(() => undefined);
  }

  async function replaceFile(id: string, file: GeometryFile | null) {
    const previousFile = fileById.get(id);
    if (file) fileById.set(id, file);
    else fileById.delete(id);
    if (previousFile && previousFile !== file) await discardFile(previousFile);
  }

  return {
    async loadAll(): Promise<LoadedRecords<LocalRecord<Itinerary>>> {
      const loaded = await records.loadAll();
      const entries = await Promise.all(
        [...loaded.records].map(async ([id, local]): Promise<[string, LocalRecord<Itinerary>]> => {
          if (!local.record) return [id, { ...local, record: null }];
          const { geometryKey, ...fields } = local.record;
          const geometry = await readGeometry(id, geometryKey);
          return [id, { ...local, record: { ...fields, geometry } }];
        }),
      );
      return { records: new Map(entries), unreadableIds: loaded.unreadableIds };
    },
    async save(id: string, local: LocalRecord<Itinerary>) {
      if (!local.record) {
        await records.save(id, { ...local, record: null });
        return replaceFile(id, null);
      }
      const { geometry, ...fields } = local.record;
      const file = geometry ? await writeGeometry(id, geometry) : null;
      try {
        await records.save(id, { ...local, record: { ...fields, geometryKey: file?.key ?? null } });
      } catch (error) {
        if (file && file !== fileById.get(id)) await discardFile(file);
        throw error;
      }
      await replaceFile(id, file);
    },
    async removeFiles() {
      for (const id of [...fileById.keys()]) await replaceFile(id, null);
    },
  };
}
