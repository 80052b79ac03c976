import { registerRootComponent } from 'expo'
import { Platform } from 'react-native'

import { phoneAdapters } from '@/adapters'
import { createApp } from '@/App'

import { createBrowserAdapters } from './browser/adapters'
import { getDevServerUrl } from './serverUrl'

registerRootComponent(
  createApp({
    ...phoneAdapters,
    ...(Platform.OS === 'web' && createBrowserAdapters()),
    serverUrl: getDevServerUrl(),
  }),
)
