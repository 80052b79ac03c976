import { useQueryClient } from '@tanstack/react-query'
import { type PropsWithChildren, useEffect, useMemo, useState } from 'react'

import { useAdapters } from '@/context/AdaptersContext'
import { OfflineContext } from '@/context/OfflineContext'
import { useSessionControls } from '@/context/SessionContext'
import { t } from '@/lang/i18n'
import { ConnectionMonitor } from '@/offline/ConnectionMonitor'
import { openUserStorage, type UserStorage } from '@/offline/userStorage'
import { showErrorToast, showToast } from '@/utils/toast'

/** Opens the signed-in user's storage, and sends their queued writes. */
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

  useEffect(() => {
    if (!userId || hasFailed) {
      return
    }
    let isCurrent = true
    openUserStorage(adapters, userId).then(
      (userStorage) => isCurrent && setOpenedStorage(userStorage),
      () => isCurrent && setHasFailed(true),
    )
    return () => {
      isCurrent = false
      setOpenedStorage(null)
    }
  }, [adapters, userId, hasFailed])

  useEffect(() => {
    if (!storage || !token) {
      return
    }
    const { queue } = storage
    queue.startSending({
      token,
      onSent: () => void queryClient.invalidateQueries(),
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
