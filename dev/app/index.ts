import { registerRootComponent } from 'expo'
import { Platform } from 'react-native'

import { phoneAdapters } from '@/adapters'
import { createApp } from '@/App'

import { createBrowserAdapters } from './browser/adapters'
import { createFakeSubscriptions } from './fakes/fakeSubscriptions'
import { getDevServerUrl } from './serverUrl'

registerRootComponent(
  createApp({
    ...phoneAdapters,
    ...(Platform.OS === 'web' && createBrowserAdapters()),
    push: { register: async () => `fake-push-${phoneAdapters.device.createUuid()}` },
    subscriptions: createFakeSubscriptions(),
    serverUrl: getDevServerUrl(),
  }),
)
