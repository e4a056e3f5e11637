import type { KeyValueStorage } from '../platform'

export function createMemoryStorage(): KeyValueStorage {
  const entries = new Map<string, string>()
  return {
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
    getAllKeys: async () => [...entries.keys()],
  }
}

/** Returns a view of the entries of `storage` whose keys start with `prefix`. */
export function createPrefixedStorage(storage: KeyValueStorage, prefix: string): KeyValueStorage {
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    removeItem: (key) => storage.removeItem(prefix + key),
    async getAllKeys() {
      const keys = await storage.getAllKeys()
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length))
    },
  }
}

/** Returns a view that drops writes once `signal` has aborted, so that a late write cannot outlive an erasure. */
export function createAbortableStorage(storage: KeyValueStorage, signal: AbortSignal): KeyValueStorage {
  return { ...storage, setItem: async (key, value) => (signal.aborted ? undefined : storage.setItem(key, value)) }
}

export async function clearStorage(storage: KeyValueStorage): Promise<void> {
  await Promise.all((await storage.getAllKeys()).map((key) => storage.removeItem(key)))
}
