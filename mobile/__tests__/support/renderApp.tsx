import { act, render } from '@testing-library/react-native'

import { createApp } from '@/App'
import type { Session } from '@/context/SessionContext'
import { createQueryClient } from '@/services/queryClient'

import type { FakePhone } from '../../../dev/app/fakes/FakePhone'

export const renderApp = async (phone: FakePhone) => {
  // Without garbage collection timers, Jest can exit.
  const App = createApp(phone.adapters, createQueryClient(Infinity))
  await render(<App />)
}

export const storeSession = (phone: FakePhone, { token, user, membershipId }: Session) =>
  phone.adapters.secureStore.setItem('session', JSON.stringify({ token, user, membershipId }))

export const openLink = (phone: FakePhone, path: string) => act(() => phone.receiveUrl(`lintel://${path}`))
