import { useSyncExternalStore } from 'react'

import type { BadgeProps } from '@/components/common/Badge'
import { useWriteQueue } from '@/context/OfflineContext'
import { t } from '@/lang/i18n'
import { isRejected, type QueuedWrite } from '@/offline/queuedWrite'

/** Returns the unsent writes that name `recordId`, or all of them, except those that a form is waiting for. */
export const usePendingWrites = (recordId?: string): QueuedWrite[] => {
  const queue = useWriteQueue()
  const writes = useSyncExternalStore(queue.writes.subscribe, queue.writes.getValue)
  const awaitedIds = useSyncExternalStore(queue.awaitedIds.subscribe, queue.awaitedIds.getValue)
  return writes.filter(
    ({ id, recordIds }) =>
      !awaitedIds.includes(id) && (recordId === undefined || recordIds.includes(recordId)),
  )
}

export const getPendingBadge = (writes: QueuedWrite[]): BadgeProps =>
  writes.some(isRejected)
    ? { label: t('offline.statuses.rejected'), tone: 'danger' }
    : { label: t('offline.statuses.queued'), tone: 'neutral' }

/** Returns the badge for the list row of `recordId`, or undefined when it has no unsent write. */
export const usePendingBadge = (recordId: string): BadgeProps | undefined => {
  const writes = usePendingWrites(recordId)
  return writes.length > 0 ? getPendingBadge(writes) : undefined
}
