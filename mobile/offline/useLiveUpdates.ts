import { useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'

import { useAdapters } from '@/context/AdaptersContext'
import { useOfflineState, useWriteQueue } from '@/context/OfflineContext'
import { useSession } from '@/context/SessionContext'
import { ChangeBatcher } from '@/offline/ChangeBatcher'
import { EventSocket, type ServerEvent } from '@/services/EventSocket'
import { invalidateMembershipQueries } from '@/services/queryClient'

/** Refetches what other phones change in the portfolio of `membershipId`, and confirms queued writes. */
export const useLiveUpdates = (membershipId: string): void => {
  const { network, serverUrl } = useAdapters()
  const { connection } = useOfflineState()
  const { token } = useSession()
  const queue = useWriteQueue()
  const queryClient = useQueryClient()

  useEffect(() => {
    const batcher = new ChangeBatcher(queryClient, membershipId)
    let hasConnected = false

    const handleEvent = (event: ServerEvent) => {
      if (event.type === 'change') {
        batcher.addChange(event.record_type)
      } else if (event.type === 'write_result') {
        void queue.confirmWrite(event.idempotency_key)
      } else if (event.type === 'ready') {
        // Events are not replayed, so anything may have changed between two connections.
        if (hasConnected) {
          batcher.addChange('portfolio')
        }
        hasConnected = true
      }
      connection.setReachable(true)
    }
    const socket = new EventSocket(network, {
      serverUrl,
      token,
      membershipId,
      onEvent: handleEvent,
      // The API's answers then lead to sign-in or to the portfolio picker.
      onAccessDenied: () => void invalidateMembershipQueries(queryClient, membershipId),
    })
    socket.connect()
    const removeListener = connection.addResumeListener(() => socket.resumeConnection())
    return () => {
      removeListener()
      socket.close()
      batcher.cancel()
    }
  }, [network, serverUrl, connection, token, membershipId, queue, queryClient])
}
