/**
 * In-memory `KeyValueStorage`. `operations` logs every call. Assign `beforeOperation` a function that
 * throws to inject a fault, or that returns a promise to delay the call.
 */
export function createFakeKeyValueStorage(initialEntries = {}) {
  const entries = new Map(Object.entries(initialEntries));

  async function beginOperation(name, keys) {
    storage.operations.push({ name, keys });
    await storage.beforeOperation({ name, keys });
  }

  const storage = {
    entries,
    operations: [],
    beforeOperation: () => {},
    async getAllKeys() {
      await beginOperation('getAllKeys', []);
      return [...entries.keys()];
    },
    async getMany(keys) {
      await beginOperation('getMany', keys);
      return Object.fromEntries(keys.map((key) => [key, entries.get(key) ?? null]));
    },
    async setMany(newEntries) {
      await beginOperation('setMany', Object.keys(newEntries));
      Object.entries(newEntries).forEach(([key, value]) => entries.set(key, value));
    },
    async removeMany(keys) {
      await beginOperation('removeMany', keys);
      keys.forEach((key) => entries.delete(key));
    },
  };
  return storage;
}
