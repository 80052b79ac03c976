import { useMutation } from '@tanstack/react-query'

import { useAdapters } from '@/context/AdaptersContext'
import { useSessionControls } from '@/context/SessionContext'
import { useApiMutation } from '@/hooks/useApiMutation'
import { useRequestContext } from '@/hooks/useRequestContext'
import type { NewSession, SignInRequest } from '@/services/generated/api.schemas'
import {
  registerUser,
  requestPasswordReset,
  requestSignInCode,
  resetPassword,
  signIn,
  signOut,
  verifyEmail,
} from '@/services/generated/auth'

const useStartSession = <Body extends { device_name?: string }>(
  requestSession: (body: Body) => Promise<NewSession>,
) => {
  const { device } = useAdapters()
  const { saveSession } = useSessionControls()
  return useMutation({
    mutationFn: (body: Body) => requestSession({ ...body, device_name: device.getName() }),
    onSuccess: ({ token, user }) => saveSession({ token, user, membershipId: null }),
    // These calls take no idempotency key.
    retry: false,
  })
}

export const useSignIn = () => useStartSession<SignInRequest>(signIn)

export const useRegister = () => useStartSession(registerUser)

export const useResetPassword = () => useStartSession(resetPassword)

export const useRequestSignInCode = () => useApiMutation(requestSignInCode)

export const useRequestPasswordReset = () => useApiMutation(requestPasswordReset)

export const useVerifyEmail = () => useApiMutation(verifyEmail)

export const useSignOut = (): (() => void) => {
  const { clearSession } = useSessionControls()
  const { headers } = useRequestContext()
  return () => {
    // Signing out must work offline. A token that could not be revoked expires by itself.
    signOut({ headers }).catch(() => undefined)
    clearSession()
  }
}
