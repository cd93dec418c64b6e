import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { Storage } from "../../stores/recordStorage";
import { createMutex } from "../common/createMutex";

const SETTINGS_ID = "current";

const settingsSchema = z.object({
  appearance: z.enum(["system", "light", "dark"]).default("system"),
  isVoiceMuted: z.boolean().default(false),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Preferences of this phone, whoever is signed in. */
export function createSettingsController(storage: Storage) {
  const records = storage.openRecords("settings", settingsSchema);
  const store = createStore<Settings>(() => settingsSchema.parse({}));
  const runExclusive = createMutex();
  return {
    store,
    updateSettings: (changes: Partial<Settings>) =>
      runExclusive(async () => {
        await records.save(SETTINGS_ID, { ...store.getState(), ...changes });
        store.setState(changes);
      }),
    async load() {
      store.setState((await records.load(SETTINGS_ID)) ?? {});
    },
  };
}
