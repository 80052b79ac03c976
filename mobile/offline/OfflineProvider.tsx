import { useQueryClient } from '@tanstack/react-query'
import { type PropsWithChildren, useEffect, useMemo, useState } from 'react'

import { useAdapters } from '@/context/AdaptersContext'
import { OfflineContext } from '@/context/OfflineContext'
import { useSessionControls } from '@/context/SessionContext'
import { t } from '@/lang/i18n'
import { useMembershipCacheCleanup, useQueryRefresh } from '@/offline/cacheMaintenance'
import { ConnectionMonitor } from '@/offline/ConnectionMonitor'
import { openUserStorage, type UserStorage } from '@/offline/userStorage'
import { invalidateMembershipQueries } from '@/services/queryClient'
import { showErrorToast, showToast } from '@/utils/toast'

/** Opens the signed-in user's storage, keeps their queries in it, and sends their queued writes. */
const OfflineProvider = ({ children }: PropsWithChildren) => {
  const adapters = useAdapters()
  const queryClient = useQueryClient()
  const { session } = useSessionControls()
  const [connection] = useState(() => new ConnectionMonitor(adapters.network))
  const [openedStorage, setOpenedStorage] = useState<UserStorage | null>(null)
  const [hasFailed, setHasFailed] = useState(false)
  const userId = session?.user.id
  const token = session?.token
  const storage = openedStorage?.userId === userId ? openedStorage : null

  useEffect(() => connection.startMonitoring(), [connection])
  useQueryRefresh(connection)
  useMembershipCacheCleanup()

  useEffect(() => {
    if (!userId || hasFailed) {
      return
    }
    let isCurrent = true
    openUserStorage(adapters, queryClient, userId).then(
      (userStorage) => isCurrent && setOpenedStorage(userStorage),
      () => isCurrent && setHasFailed(true),
    )
    return () => {
      isCurrent = false
      setOpenedStorage(null)
    }
  }, [adapters, queryClient, userId, hasFailed])

  useEffect(() => {
    if (storage?.hasUnreadableWrites) {
      showToast(t('offline.storageErrors.unreadableWrites'), 'error')
    }
    return storage?.persister.startSaving(showErrorToast)
  }, [storage])

  useEffect(() => {
    if (!storage || !token) {
      return
    }
    const { queue } = storage
    queue.startSending({
      token,
      onSent: ({ title, membershipId }, isAwaited) => {
        void invalidateMembershipQueries(queryClient, membershipId)
        if (!isAwaited) {
          showToast(t('offline.sentToast', { title }))
        }
      },
      onRejected: ({ title }) => showToast(t('offline.rejectedToast', { title }), 'error'),
      onStorageError: showErrorToast,
    })
    const removeListener = connection.addResumeListener(() => void queue.flushWrites())
    return () => {
      removeListener()
      queue.stopSending()
    }
  }, [storage, token, connection, queryClient])

  const state = useMemo(
    () => ({ connection, storage, retryStorage: hasFailed ? () => setHasFailed(false) : null }),
    [connection, storage, hasFailed],
  )
  return <OfflineContext value={state}>{children}</OfflineContext>
}

export default OfflineProvider
