/** An in-memory `KeyValueStore` and `SecureStore` whose reads and writes can be made to fail. */
export function createMemoryStore() {
  const items = new Map();
  const faults = { isFull: false, isUnreadable: false, unreadableKey: null };

  function readItem(key) {
    if (faults.isUnreadable || key === faults.unreadableKey)
      throw new Error(`injected read failure; key=${key}`);
    return items.get(key) ?? null;
  }

  function assertWritable() {
    if (faults.isFull) throw new Error("injected write failure");
  }

  return {
    items,
    faults,
    getItem: async (key) => readItem(key),
    multiGet: async (keys) => keys.map((key) => [key, readItem(key)]),
    getAllKeys: async () => {
      if (faults.isUnreadable) throw new Error("injected read failure");
      return [...items.keys()];
    },
    setItem: async (key, value) => {
      assertWritable();
      items.set(key, value);
    },
    removeItem: async (key) => {
      assertWritable();
      items.delete(key);
    },
    multiRemove: async (keys) => {
      assertWritable();
      for (const key of keys) items.delete(key);
    },
  };
}
