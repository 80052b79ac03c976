import { QueryObserver } from '@tanstack/react-query'

import { ChangeBatcher } from '@/offline/ChangeBatcher'
import { EventSocket } from '@/services/EventSocket'
import { createQueryClient } from '@/services/queryClient'

import { FakeNetwork } from '../../dev/app/fakes/FakeNetwork'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

/** Returns a batcher, and the names of the queries that it has refetched. */
const createBatcher = () => {
  const queryClient = createQueryClient(Infinity)
  const fetchedNames: string[] = []
  for (const name of ['devices', 'invoices']) {
    new QueryObserver(queryClient, {
      queryKey: ['user-1', 'membership-1', name],
      queryFn: () => fetchedNames.push(name),
      initialData: 0,
    }).subscribe(jest.fn())
  }
  return { batcher: new ChangeBatcher(queryClient, 'membership-1'), fetchedNames }
}

const connectSocket = () => {
  const network = new FakeNetwork()
  const options = { serverUrl: '', token: 'token-1', membershipId: 'membership-1' }
  new EventSocket(network, { ...options, onEvent: jest.fn(), onAccessDenied: jest.fn() }).connect()
  return network.sockets
}

it('refetches only device queries after a device event', async () => {
  const { batcher, fetchedNames } = createBatcher()

  batcher.addChange('device')
  await jest.advanceTimersByTimeAsync(5_000)

  expect(fetchedNames).toEqual(['devices'])
})

it('refetches once for a burst of 100 events', async () => {
  const { batcher, fetchedNames } = createBatcher()

  Array.from({ length: 100 }).forEach(() => batcher.addChange('payment'))
  await jest.advanceTimersByTimeAsync(5_000)

  expect(fetchedNames).toEqual(['devices', 'invoices'])
})

it('reconnects within a second after the socket closes', () => {
  const sockets = connectSocket()

  sockets[0].onclose({ code: 1006 })
  jest.advanceTimersByTime(1_000)

  expect(sockets).toHaveLength(2)
})

it('reconnects after a minute without a heartbeat', () => {
  const sockets = connectSocket()
  sockets[0].onmessage({ data: '{"type": "ready"}' })

  jest.advanceTimersByTime(59_000)
  expect(sockets).toHaveLength(1)
  jest.advanceTimersByTime(1_000)

  expect(sockets).toHaveLength(2)
})
