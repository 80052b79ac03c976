import { useMutation, useQueryClient } from '@tanstack/react-query'
import { use, useEffect, useEffectEvent } from 'react'

import { useAdapters } from '@/context/AdaptersContext'
import { useOfflineState } from '@/context/OfflineContext'
import { ScreenFocusContext } from '@/context/ScreenFocusContext'
import { useSession, useSessionControls } from '@/context/SessionContext'
import { useApiMutation } from '@/hooks/useApiMutation'
import { usePagedQuery } from '@/hooks/usePagedQuery'
import { useRequestContext } from '@/hooks/useRequestContext'
import type { OneTimeCodeRequest, PasswordRequest, User } from '@/services/generated/api.schemas'
import {
  changePassword,
  checkPassword,
  deleteCurrentUser,
  getCurrentUser,
  listSessions,
  registerPushToken,
  removePhone,
  requestEmailChange,
  requestEmailVerification,
  requestPhoneVerification,
  revokeSession,
  updateCurrentUser,
  verifyEmail,
  verifyPhone,
} from '@/services/generated/auth'
import { buildAuthHeaders, type RequestOptions } from '@/services/httpClient'
import { showErrorToast } from '@/utils/toast'

/** Returns a function that stores the user in the session, which is where screens read it. */
const useSaveUser = () => {
  const { session, saveSession } = useSessionControls()
  const queryClient = useQueryClient()
  return (user: User) => {
    if (session?.user.id === user.id) {
      saveSession({ ...session, user })
      if (user.display_currency !== session.user.display_currency) {
        void queryClient.invalidateQueries()
      }
    }
  }
}

const useUserMutation = <Variables = void>(
  sendWrite: (variables: Variables, options: RequestOptions) => Promise<User>,
) => {
  const { headers } = useRequestContext()
  return useMutation({
    mutationFn: (variables: Variables) => sendWrite(variables, { headers }),
    onSuccess: useSaveUser(),
  })
}

/** Returns the user, and fetches changes made elsewhere, such as a confirmed e-mail. */
export const useRefreshedUser = (): User => {
  const { headers } = useRequestContext()
  const isFocused = use(ScreenFocusContext)
  const { mutate: refreshUser } = useMutation({
    mutationFn: () => getCurrentUser({ headers }),
  })
  const saveUser = useSaveUser()
  const applyUser = useEffectEvent((user: User) => saveUser(user))

  useEffect(() => {
    if (isFocused) {
      refreshUser(undefined, { onSuccess: (user) => applyUser(user) })
    }
  }, [isFocused, refreshUser])
  return useSession().user
}

export const useUpdateUser = () => useUserMutation(updateCurrentUser)

export const useChangePassword = () => useApiMutation(changePassword)

export const useCheckPassword = () => useApiMutation(checkPassword)

export const useRequestEmailVerification = () =>
  useApiMutation((_: void, options) => requestEmailVerification(options))

export const useRequestEmailChange = () => useApiMutation(requestEmailChange)

export const useVerifyOwnEmail = () =>
  useUserMutation(async (body: OneTimeCodeRequest, options) => {
    await verifyEmail(body)
    return getCurrentUser(options)
  })

export const useRequestPhoneVerification = () => useApiMutation(requestPhoneVerification)

export const useVerifyPhone = () => useUserMutation(verifyPhone)

export const useRemovePhone = () => useUserMutation((_: void, options) => removePhone(options))

export const useSessions = () =>
  usePagedQuery(['sessions'], (cursor, options) => listSessions({ cursor }, options))

export const useRevokeSession = () => useApiMutation(revokeSession)

export const useDeleteUser = () => {
  const { headers } = useRequestContext()
  const { clearSession } = useSessionControls()
  const { storage } = useOfflineState()
  return useMutation({
    mutationFn: (body: PasswordRequest) => deleteCurrentUser(body, { headers }),
    onSuccess: () => {
      clearSession()
      storage?.deleteUnsentData().catch(showErrorToast)
    },
  })
}

/** Tells the server where to push for this session. A failure is retried at the next start. */
export const usePushRegistration = (): void => {
  const { push } = useAdapters()
  const token = useSessionControls().session?.token
  const { mutate: registerPhone } = useMutation({
    mutationFn: async (sessionToken: string) => {
      const deviceToken = await push.register()
      if (deviceToken) {
        await registerPushToken({ device_token: deviceToken }, { headers: buildAuthHeaders(sessionToken) })
      }
    },
  })

  useEffect(() => {
    if (token) {
      registerPhone(token)
    }
  }, [token, registerPhone])
}
