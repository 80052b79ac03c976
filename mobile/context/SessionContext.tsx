import { useQueryClient } from '@tanstack/react-query'
import { isAxiosError } from 'axios'
import { createContext, type PropsWithChildren, use, useCallback, useEffect, useMemo, useState } from 'react'

import { useAdapters } from '@/context/AdaptersContext'
import { t } from '@/lang/i18n'
import type { User } from '@/services/generated/api.schemas'
import { httpClient } from '@/services/httpClient'
import { requireValue } from '@/utils/requireValue'
import { showErrorToast, showToast } from '@/utils/toast'

const STORAGE_KEY = 'session'
const FORMAT_VERSION = 1

export interface Session {
  token: string
  user: User
  membershipId: string | null
}

interface SessionControls {
  session: Session | null
  saveSession: (session: Session) => void
  clearSession: () => void
}

const SessionContext = createContext<SessionControls | null>(null)

/** Returns null for another format version, which only costs the user a new sign-in. */
const parseSession = (json: string): Session | null => {
  const { formatVersion = FORMAT_VERSION, ...session } = JSON.parse(json)
  return formatVersion === FORMAT_VERSION ? session : null
}

export const SessionProvider = ({ children }: PropsWithChildren) => {
  const { photos, secureStore } = useAdapters()
  const queryClient = useQueryClient()
  const [session, setSession] = useState<Session | null>(null)
  const [isRestored, setIsRestored] = useState(false)
  const token = session?.token

  const saveSession = useCallback(
    (newSession: Session) => {
      setSession(newSession)
      secureStore
        .setItem(STORAGE_KEY, JSON.stringify({ ...newSession, formatVersion: FORMAT_VERSION }))
        .catch(showErrorToast)
    },
    [secureStore],
  )

  const clearSession = useCallback(() => {
    setSession(null)
    queryClient.clear()
    photos.clearCache().catch(showErrorToast)
    secureStore.removeItem(STORAGE_KEY).catch(showErrorToast)
  }, [photos, secureStore, queryClient])

  useEffect(() => {
    secureStore
      .getItem(STORAGE_KEY)
      .then((json) => setSession(json ? parseSession(json) : null))
      .catch(showErrorToast)
      .finally(() => setIsRestored(true))
  }, [secureStore])

  useEffect(() => {
    const interceptorId = httpClient.interceptors.response.use(null, (error: unknown) => {
      // A late 401 for an earlier token must not end the current session.
      if (
        isAxiosError(error) &&
        error.status === 401 &&
        error.config?.headers.Authorization === `Token ${token}`
      ) {
        clearSession()
        showToast(t('auth.sessionEnded'), 'info')
      }
      throw error
    })
    return () => httpClient.interceptors.response.eject(interceptorId)
  }, [token, clearSession])

  const controls = useMemo(
    () => ({ session, saveSession, clearSession }),
    [session, saveSession, clearSession],
  )
  return isRestored ? <SessionContext value={controls}>{children}</SessionContext> : null
}

export const useSessionControls = (): SessionControls => requireValue(use(SessionContext), 'SessionContext')

/** Returns the session, in a screen that only signed-in users reach. */
export const useSession = (): Session => requireValue(useSessionControls().session, 'session')
