import { registerRootComponent } from 'expo'
import { Platform } from 'react-native'

import { phoneAdapters } from '@/adapters'
import { createApp } from '@/App'

import { createBrowserAdapters } from './browser/adapters'
import { reportFontScale } from './browser/fontScale'
import { applyLayoutDirection } from './browser/layoutDirection'
import { createFakeSubscriptions } from './fakes/fakeSubscriptions'
import { getDevServerUrl } from './serverUrl'

const App = createApp({
  ...phoneAdapters,
  ...(Platform.OS === 'web' && createBrowserAdapters()),
  push: { register: async () => `fake-push-${phoneAdapters.device.createUuid()}` },
  subscriptions: createFakeSubscriptions(),
  serverUrl: getDevServerUrl(),
})

if (Platform.OS === 'web') {
  reportFontScale()
}

registerRootComponent(Platform.OS === 'web' ? applyLayoutDirection(App) : App)
