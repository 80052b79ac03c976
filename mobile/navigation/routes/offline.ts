import type { RouteTable } from '@/navigation/types'
import WriteQueueScreen from '@/screens/offline/WriteQueueScreen'

export type OfflineParams = {
  WriteQueue: undefined
}

export const offlineRoutes: RouteTable<OfflineParams> = {
  WriteQueue: { component: WriteQueueScreen, path: 'queue', sessionStates: ['user', 'member'] },
}
