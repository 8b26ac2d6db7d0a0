import type { KeyValueStore, SecureStore } from "@/system/storage";

/** Confines a store to the keys under `prefix`. */
export function createPrefixedStore(
  store: KeyValueStore,
  prefix: string
): KeyValueStore & SecureStore {
  const addPrefix = (key: string) => prefix + key;
  const removePrefix = (key: string) => key.slice(prefix.length);
  return {
    getItem: (key) => store.getItem(addPrefix(key)),
    setItem: (key, value) => store.setItem(addPrefix(key), value),
    removeItem: (key) => store.multiRemove([addPrefix(key)]),
    getAllKeys: async () =>
      (await store.getAllKeys())
        .filter((key) => key.startsWith(prefix))
        .map(removePrefix),
    multiGet: async (keys) =>
      (await store.multiGet(keys.map(addPrefix))).map(
        ([key, value]) => [removePrefix(key), value] as const
      ),
    multiRemove: (keys) => store.multiRemove(keys.map(addPrefix)),
  };
}
