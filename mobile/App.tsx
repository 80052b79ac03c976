import { QueryClientProvider } from '@tanstack/react-query'
import type { ComponentType } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import type { Adapters } from '@/adapters'
import AccountGate from '@/components/auth/AccountGate'
import BiometricOffer from '@/components/auth/BiometricOffer'
import ToastHost from '@/components/common/ToastHost'
import LayoutDirectionDialog from '@/components/settings/LayoutDirectionDialog'
import { AdaptersContext } from '@/context/AdaptersContext'
import { SessionProvider } from '@/context/SessionContext'
import { setLocale } from '@/lang/i18n'
import RootNavigator from '@/navigation/RootNavigator'
import OfflineProvider from '@/offline/OfflineProvider'
import { setServerUrl } from '@/services/httpClient'
import { createQueryClient } from '@/services/queryClient'
import PaperHost from '@/theme/PaperHost'
import { ThemeProvider } from '@/theme/ThemeContext'

export const createApp = (adapters: Adapters, queryClient = createQueryClient()): ComponentType => {
  setServerUrl(adapters.serverUrl)
  setLocale(adapters.device.getLocale())
  adapters.device.keepSplashScreen()

  const App = () => (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <QueryClientProvider client={queryClient}>
              <ThemeProvider>
                <SessionProvider>
                  <OfflineProvider>
                    <AccountGate>
                      <PaperHost>
                        <RootNavigator />
                        <BiometricOffer />
                        <LayoutDirectionDialog />
                      </PaperHost>
                    </AccountGate>
                  </OfflineProvider>
                </SessionProvider>
                <ToastHost />
              </ThemeProvider>
            </QueryClientProvider>
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
  return App
}
