import { createContext, use, useSyncExternalStore } from 'react'

import type { ConnectionMonitor, ConnectionStatus } from '@/offline/ConnectionMonitor'
import type { UserStorage } from '@/offline/userStorage'
import type { WriteQueue } from '@/offline/WriteQueue'
import { requireValue } from '@/utils/requireValue'

export interface OfflineState {
  connection: ConnectionMonitor
  /** Null while signed out, and until the user's storage has been read. */
  storage: UserStorage | null
  /** Set when the user's storage could not be opened. */
  retryStorage: (() => void) | null
}

export const OfflineContext = createContext<OfflineState | null>(null)

export const useOfflineState = (): OfflineState => requireValue(use(OfflineContext), 'OfflineContext')

export const useConnectionStatus = (): ConnectionStatus => {
  const { status } = useOfflineState().connection
  return useSyncExternalStore(status.subscribe, status.getValue)
}

/** False when the phone has no network or cannot reach the server. */
export const useIsOnline = (): boolean => useConnectionStatus() === 'online'

/** Returns the write queue, in a screen that only signed-in users reach. */
export const useWriteQueue = (): WriteQueue => requireValue(useOfflineState().storage, 'user storage').queue
