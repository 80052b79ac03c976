import { type PropsWithChildren, useEffect, useState } from 'react'
import { AppState, Keyboard, StyleSheet, View } from 'react-native'

import { AppLockContext } from '@/context/AppLockContext'
import { useSessionControls } from '@/context/SessionContext'
import { usePushRegistration } from '@/hooks/api/account'
import { useUserLanguage } from '@/hooks/useLanguage'
import LockScreen from '@/screens/auth/LockScreen'

const BACKGROUND_TIMEOUT_MS = 60_000

/**
 * Applies the user's settings to the whole app: language, push and the biometric lock.
 * The app stays mounted under the lock, so that it keeps its screens and receives links.
 */
const AccountGate = ({ children }: PropsWithChildren) => {
  const { session } = useSessionControls()
  const lockableToken = session?.user.biometric_enabled ? session.token : null
  // Holding the token locks a restored session, but not one that starts with a sign-in.
  const [lockedToken, setLockedToken] = useState(lockableToken)
  const isLocked = lockedToken === session?.token
  useUserLanguage()
  usePushRegistration()

  useEffect(() => {
    if (!lockableToken) {
      return
    }
    let backgroundTime: number | null = null
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') {
        backgroundTime = Date.now()
      } else if (state === 'active' && backgroundTime !== null) {
        if (Math.abs(Date.now() - backgroundTime) >= BACKGROUND_TIMEOUT_MS) {
          Keyboard.dismiss()
          setLockedToken(lockableToken)
        }
        backgroundTime = null
      }
    })
    return () => subscription.remove()
  }, [lockableToken])

  return (
    <AppLockContext value={isLocked}>
      <View aria-hidden={isLocked} style={styles.app}>
        {children}
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen onUnlock={() => setLockedToken(null)} />
        </View>
      )}
    </AppLockContext>
  )
}

const styles = StyleSheet.create({
  app: { flex: 1 },
})

export default AccountGate
