import type { KeyValueStore } from '@/adapters/secureStore'

export const createMemoryStore = (items = new Map<string, string>()): KeyValueStore => ({
  getItem: async (key) => items.get(key) ?? null,
  setItem: async (key, value) => void items.set(key, value),
  removeItem: async (key) => void items.delete(key),
})
