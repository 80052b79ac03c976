import {
  focusManager,
  type InfiniteData,
  type Query,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query'

import { EncryptedTable, MAX_INLINE_BYTES, type StorageAdapters } from '@/offline/EncryptedTable'
import { TaskSequence } from '@/offline/TaskSequence'
import { isAccessDenied } from '@/services/apiErrors'
import { CACHE_LIFETIME_MS } from '@/services/queryClient'

// Increase this when a screen can no longer draw a response of an earlier release. Older rows are dropped.
const CACHE_FORMAT_VERSION = 1
// As base64 this is 3.2 MB. The rest of Android's 6 MB is for the write queue, drafts and SQLite's overhead.
const MAX_CACHE_BYTES = 2_400_000
const MAX_QUERY_COUNT = 300
const MAX_PAGE_COUNT = 4
const SAVE_DELAY_MS = 500

interface Row {
  queryKey: QueryKey
  queryHash: string
  data: unknown
  updatedAt: number
  byteCount: number
  isPinned: boolean
}

type Entry = Pick<Row, 'queryHash' | 'updatedAt' | 'byteCount' | 'isPinned'> & { id: string }

const limitPages = (data: unknown): unknown => {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>
  return pages && pageParams
    ? { pages: pages.slice(0, MAX_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_PAGE_COUNT) }
    : data
}

/**
 * Mirrors one user's queries in storage, one row each, and evicts the least recently fetched.
 *
 * A query with `meta.isPinned` is never evicted, and may be of any size. One with `gcTime: 0` is not stored.
 */
export class QueryPersister {
  private readonly entries = new Map<string, Entry>()
  private readonly changedQueries = new Set<Query>()
  private readonly tasks = new TaskSequence()
  private saveTimer: ReturnType<typeof setTimeout> | undefined

  private constructor(
    private readonly adapters: StorageAdapters,
    private readonly table: EncryptedTable<Row>,
    private readonly queryClient: QueryClient,
    private readonly userId: string,
  ) {}

  /** Restores the stored queries of `userId` into `queryClient`. */
  static async open(
    adapters: StorageAdapters,
    queryClient: QueryClient,
    userId: string,
  ): Promise<QueryPersister> {
    const table = await EncryptedTable.open<Row>(adapters, {
      name: 'cache',
      userId,
      formatVersion: CACHE_FORMAT_VERSION,
    })
    const persister = new QueryPersister(adapters, table, queryClient, userId)
    const { rows, unreadableIds } = await table.readRows()
    const expiredIds: string[] = []
    for (const [id, row] of rows) {
      if (row.isPinned || Date.now() - row.updatedAt < CACHE_LIFETIME_MS) {
        persister.restoreQuery(id, row)
      } else {
        expiredIds.push(id)
      }
    }
    await Promise.all([...unreadableIds, ...expiredIds].map((id) => table.deleteRow(id)))
    return persister
  }

  /** Returns a function that stops saving. */
  startSaving(onError: (error: unknown) => void): () => void {
    const queryCache = this.queryClient.getQueryCache()
    const saveChanges = () => {
      clearTimeout(this.saveTimer)
      this.saveTimer = undefined
      this.changedQueries.forEach(
        (query) => void this.tasks.runTask(() => this.saveQuery(query)).catch(onError),
      )
      this.changedQueries.clear()
    }
    const markChanged = (query: Query) => {
      this.changedQueries.add(query)
      this.saveTimer ??= setTimeout(saveChanges, SAVE_DELAY_MS)
    }
    queryCache
      .findAll({ queryKey: [this.userId] })
      .filter(({ queryHash, state }) => state.dataUpdatedAt > (this.entries.get(queryHash)?.updatedAt ?? 0))
      .forEach(markChanged)

    const removeCacheListener = queryCache.subscribe((event) => {
      const hasSettled = event.type === 'updated' && ['success', 'error'].includes(event.action.type)
      if (event.query.queryKey[0] === this.userId && (hasSettled || event.type === 'removed')) {
        markChanged(event.query)
      }
    })
    // The system may kill an app in the background without notice.
    const removeFocusListener = focusManager.subscribe(saveChanges)
    return () => {
      removeCacheListener()
      removeFocusListener()
      saveChanges()
    }
  }

  private restoreQuery(id: string, { queryKey, data, ...entry }: Row): void {
    this.entries.set(entry.queryHash, { ...entry, id })
    if (this.queryClient.getQueryData(queryKey) === undefined) {
      this.queryClient.setQueryData(queryKey, data, { updatedAt: entry.updatedAt })
      // However recent the row is, the app has missed events since it was stored.
      this.queryClient.getQueryCache().get(entry.queryHash)?.invalidate()
    }
  }

  private async saveQuery({ queryKey, queryHash }: Query): Promise<void> {
    const query = this.queryClient.getQueryCache().get(queryHash)
    if (query?.state.data === undefined || query.gcTime === 0 || isAccessDenied(query.state.error)) {
      return this.deleteEntry(queryHash)
    }
    const { dataUpdatedAt: updatedAt } = query.state
    const previousEntry = this.entries.get(queryHash)
    if (previousEntry?.updatedAt === updatedAt) {
      return
    }
    const data = limitPages(query.state.data)
    const byteCount = new TextEncoder().encode(JSON.stringify([queryKey, queryHash, data])).length
    const isPinned = query.meta?.isPinned === true
    if (byteCount > MAX_INLINE_BYTES && !isPinned) {
      return this.deleteEntry(queryHash)
    }
    const id = previousEntry?.id ?? this.adapters.device.createUuid()
    this.entries.set(queryHash, { id, queryHash, updatedAt, byteCount, isPinned })
    await this.evictEntries()
    if (this.entries.has(queryHash)) {
      await this.table.writeRow(id, { queryKey, queryHash, data, updatedAt, byteCount, isPinned })
    }
  }

  private async evictEntries(): Promise<void> {
    const entries = [...this.entries.values()]
      .filter(({ byteCount }) => byteCount <= MAX_INLINE_BYTES)
      .sort(
        (first, second) =>
          Number(second.isPinned) - Number(first.isPinned) || second.updatedAt - first.updatedAt,
      )
    let totalBytes = 0
    for (const [index, { queryHash, byteCount, isPinned }] of entries.entries()) {
      totalBytes += byteCount
      if (!isPinned && (totalBytes > MAX_CACHE_BYTES || index >= MAX_QUERY_COUNT)) {
        await this.deleteEntry(queryHash)
      }
    }
  }

  private async deleteEntry(queryHash: string): Promise<void> {
    const entry = this.entries.get(queryHash)
    if (entry) {
      this.entries.delete(queryHash)
      await this.table.deleteRow(entry.id)
    }
  }
}
