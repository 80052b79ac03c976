import type { QueryClient } from '@tanstack/react-query'
import type { FieldValues } from 'react-hook-form'

import type { Adapters } from '@/adapters'
import { DurableStore } from '@/offline/DurableStore'
import { QueryPersister } from '@/offline/QueryPersister'
import type { QueuedWrite } from '@/offline/queuedWrite'
import { WriteQueue } from '@/offline/WriteQueue'

// A new version needs a migration in EncryptedTable.readRow, since these rows exist nowhere else.
const QUEUE_FORMAT_VERSION = 1
const DRAFT_FORMAT_VERSION = 1

/** What the phone stores for one user. */
export interface UserStorage {
  userId: string
  queue: WriteQueue
  drafts: DurableStore<FieldValues>
  persister: QueryPersister
  hasUnreadableWrites: boolean
  /** Deletes the queued writes and the drafts, which sign-out keeps. */
  deleteUnsentData: () => Promise<unknown>
}

export const openUserStorage = async (
  adapters: Adapters,
  queryClient: QueryClient,
  userId: string,
): Promise<UserStorage> => {
  await adapters.fileStorage.deleteTemporaryFiles()
  const [writes, drafts, persister] = await Promise.all([
    DurableStore.open<QueuedWrite>(adapters, { name: 'queue', userId, formatVersion: QUEUE_FORMAT_VERSION }),
    DurableStore.open<FieldValues>(adapters, { name: 'drafts', userId, formatVersion: DRAFT_FORMAT_VERSION }),
    QueryPersister.open(adapters, queryClient, userId),
  ])
  return {
    userId,
    queue: new WriteQueue(adapters, writes),
    drafts,
    persister,
    hasUnreadableWrites: writes.hasUnreadableRows,
    deleteUnsentData: () => Promise.all([writes.deleteValues(), drafts.deleteValues()]),
  }
}
