import AsyncStorage from '@react-native-async-storage/async-storage'

import type { KeyValueStore } from '@/adapters/secureStore'

export interface StorageAdapter extends KeyValueStore {
  getAllKeys: () => Promise<readonly string[]>
}

export const storage: StorageAdapter = AsyncStorage
