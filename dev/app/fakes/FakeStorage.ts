import type { StorageAdapter } from '@/adapters/storage'

const MAX_ROW_BYTES = 2_000_000

/** AsyncStorage with Android's limits: writes fail past 6 MB in all, and reads of a row past 2 MB. */
export class FakeStorage implements StorageAdapter {
  capacityBytes = 6_000_000
  readonly rows = new Map<string, string>()

  getAllKeys = async () => [...this.rows.keys()]

  getItem = async (key: string) => {
    const value = this.rows.get(key) ?? null
    if (value && value.length > MAX_ROW_BYTES) {
      throw new Error('Row too big to fit into CursorWindow')
    }
    return value
  }

  setItem = async (key: string, value: string) => {
    if (this.countBytes() - (this.rows.get(key)?.length ?? 0) + value.length > this.capacityBytes) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)')
    }
    this.rows.set(key, value)
  }

  removeItem = async (key: string) => void this.rows.delete(key)

  countBytes(): number {
    return [...this.rows].reduce((total, [key, value]) => total + key.length + value.length, 0)
  }
}
