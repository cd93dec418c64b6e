import type { KeyValueStore } from "../../app/services/KeyValueStore";

export function createMemoryKeyValueStore(): KeyValueStore {
  const valueByKey = new Map<string, string>();
  return {
    getItem: async (key) => valueByKey.get(key) ?? null,
    setItem: async (key, value) => void valueByKey.set(key, value),
    removeItem: async (key) => void valueByKey.delete(key),
    getAllKeys: async () => Array.from(valueByKey.keys()),
    multiGet: async (keys) => keys.map((key) => [key, valueByKey.get(key) ?? null]),
  };
}
