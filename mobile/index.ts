import { registerRootComponent } from 'expo'

import { phoneAdapters } from '@/adapters'
import { createApp } from '@/App'
import { getServerUrl } from '@/config/environment'

registerRootComponent(createApp({ ...phoneAdapters, serverUrl: getServerUrl() }))
