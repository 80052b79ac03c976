import type { Adapters } from '@/adapters'
import type { Session } from '@/context/SessionContext'
import { openUserStorage } from '@/offline/userStorage'
import { httpClient, REQUEST_TIMEOUT_MS, setServerUrl } from '@/services/httpClient'
import { createQueryClient } from '@/services/queryClient'
import { getToday } from '@/utils/dates'

import { createOwner, createRentedUnit } from '../support/accounts'
import { createDueInvoice } from '../support/billing'
import type { Fault } from '../support/FaultProxy'
import { listServerRows, ProxiedPhone } from '../support/ProxiedPhone'

const SEED = Number(process.env.QUEUE_SEED ?? 1)
const WRITE_COUNT = 200
const TIMEOUT_MS = 700

/** The Park-Miller generator. */
const createRandom = (seed: number) => {
  let state = seed
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647
}

/** Opens the queue as a new process would. After `killProcess` its storage writes never finish. */
const startProcess = async ({ adapters }: ProxiedPhone, { user, token }: Session) => {
  const storage: Adapters['storage'] = { ...adapters.storage }
  const { queue } = await openUserStorage({ ...adapters, storage }, createQueryClient(Infinity), user.id)
  queue.startSending({ token, onSent: jest.fn(), onRejected: jest.fn(), onStorageError: jest.fn() })
  const killProcess = () => {
    storage.setItem = storage.removeItem = () => new Promise(() => undefined)
    queue.stopSending()
  }
  return { queue, killProcess }
}

afterEach(() => void (httpClient.defaults.timeout = REQUEST_TIMEOUT_MS))

it('delivers 200 writes once each, in order, through drops, timeouts and restarts', async () => {
  const owner = await createOwner()
  const unit = await createRentedUnit(owner)
  await createDueInvoice(owner, unit.id)
  const phone = await ProxiedPhone.create(owner)
  setServerUrl(phone.adapters.serverUrl)
  httpClient.defaults.timeout = TIMEOUT_MS
  const [getFaultRandom, getActionRandom] = [createRandom(SEED), createRandom(SEED + 1)]
  const faults: Fault[] = [
    'dropRequest',
    'dropRequest',
    'dropResponse',
    'dropResponse',
    'dropResponse',
    'badGateway',
    'holdResponse',
  ]
  phone.proxy.selectFault = () => faults[Math.floor(getFaultRandom() * 25)] ?? null
  const references = Array.from({ length: WRITE_COUNT }, (_, index) => `write-${index}`)

  let app = await startProcess(phone, owner)
  let restartCount = 0
  const remainingReferences = [...references]
  while (remainingReferences.length > 0 || app.queue.writes.getValue().length > 0) {
    const reference = remainingReferences.shift()
    if (reference) {
      const data = { unit: unit.id, amount: '1', date: getToday('UTC'), method: 'cash', reference }
      await app.queue.enqueueWrite({
        id: crypto.randomUUID(),
        membershipId: owner.membershipId!,
        request: { method: 'POST', url: '/api/v1/payments', data },
        title: reference,
        icon: 'cash',
        recordIds: [],
      })
    }
    void app.queue.flushWrites()
    await new Promise((resolve) => setTimeout(resolve, getActionRandom() * 60))
    if (getActionRandom() < 0.03) {
      app.killProcess()
      app = await startProcess(phone, owner)
      restartCount++
    }
  }
  app.killProcess()

  const payments = await listServerRows(owner, '/payments')
  expect(payments.map(({ reference }) => reference).reverse()).toEqual(references)
  expect(restartCount).toBeGreaterThan(0)
  expect(phone.proxy.writePaths.length).toBeGreaterThan(WRITE_COUNT)
}, 240_000)
