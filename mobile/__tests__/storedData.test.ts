import { screen, waitFor } from '@testing-library/react-native'
import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { buildPage, OWNER, renderScreen, stubApi } from './support/fakeApi'
import { expectText, fillField, pressButton } from './support/interactions'
import { buildAccount, countRows, restartApp } from './support/offlineFixtures'
import { renderApp } from './support/renderApp'
import { FakePhone } from '../../dev/app/fakes/FakePhone'
import { createMemoryStore } from '../../dev/app/fakes/memoryStore'

// This version must open the storage of every release. Add a release's snapshot, and never replace one.
const SNAPSHOT_DIRECTORY = path.join(__dirname, 'storedData')
const ACCOUNT = buildAccount(3)
const UNIT = { id: 'unit-1', label: '3B', property: 'property-1', property_name: 'Mill Court' }
const HANDLERS = {
  'GET /memberships': buildPage([OWNER]),
  'GET /dashboard': { data: { property_count: 0, alert_groups: [] } },
  'GET /units': buildPage([UNIT]),
  'GET /properties/property-1': { data: { id: 'property-1', name: 'Mill Court', kind: 'residential' } },
  [`GET /billing-accounts/${ACCOUNT.id}`]: { data: ACCOUNT },
}

interface StorageSnapshot {
  secureStore: Record<string, string>
  rows: Record<string, string>
  files: Record<string, string>
  expectedPayment: { idempotencyKey: unknown; body: unknown }
}

const describePayments = (requests: ReturnType<typeof stubApi>) =>
  requests
    .filter(({ method, url }) => method === 'post' && url?.endsWith('/payments'))
    .map(({ headers, data }) => ({ idempotencyKey: headers['Idempotency-Key'], body: JSON.parse(data) }))

describe.each(readdirSync(SNAPSHOT_DIRECTORY))('the storage in %s', (fileName) => {
  const snapshot: StorageSnapshot = JSON.parse(readFileSync(path.join(SNAPSHOT_DIRECTORY, fileName), 'utf8'))

  const openSnapshot = async (linkPath: string, handlers: Parameters<typeof stubApi>[0] = {}) => {
    const phone = new FakePhone('')
    phone.adapters.secureStore = createMemoryStore(new Map(Object.entries(snapshot.secureStore)))
    Object.entries(snapshot.rows).forEach(([key, value]) => phone.storage.rows.set(key, value))
    Object.entries(snapshot.files).forEach(([name, content]) => phone.storedFiles.set(name, content))
    phone.initialUrl = `lintel://${linkPath}`
    const requests = stubApi(handlers)
    await renderApp(phone)
    return requests
  }

  it('opens Home without a sign-in or a connection', async () => {
    await openSnapshot('')

    await expectText('Add your first property')
  })

  it('sends its queued payment with the original idempotency key', async () => {
    const requests = await openSnapshot('', { 'POST /payments': { data: { id: 'payment-1' } } })

    await waitFor(() => expect(describePayments(requests)).toEqual([snapshot.expectedPayment]))
  })

  it('restores its draft with the photo', async () => {
    await openSnapshot('work-orders/new', HANDLERS)

    expect(await screen.findByDisplayValue('The tap drips.')).toBeOnTheScreen()
    await expectText('1/6')
  })
})

if (process.env.NEW_RELEASE) {
  it('records the storage of NEW_RELEASE', async () => {
    const phone = new FakePhone('')
    const secureItems = new Map<string, string>()
    phone.adapters.secureStore = createMemoryStore(secureItems)
    phone.photos.libraryPhotos = [phone.addFile('tap.jpg', 'image/jpeg', 'jpeg')]
    await renderScreen('', HANDLERS, phone)
    await expectText('Add your first property')
    const requests = await restartApp(phone, `payments/new?accountId=${ACCOUNT.id}`, HANDLERS)
    await pressButton('Record €1,000.00')
    await expectText('1 queued')
    await restartApp(phone, 'work-orders/new', HANDLERS)
    await fillField('What is wrong?', 'The tap drips.')
    await pressButton('Library')
    await expectText('1/6')
    await screen.unmount()
    await waitFor(() => expect([countRows(phone, 'drafts'), phone.storedFiles.size]).toEqual([1, 1]))

    const snapshot: StorageSnapshot = {
      secureStore: Object.fromEntries(secureItems),
      rows: Object.fromEntries(phone.storage.rows),
      files: Object.fromEntries(phone.storedFiles),
      expectedPayment: describePayments(requests)[0]!,
    }
    const outputPath = path.join(SNAPSHOT_DIRECTORY, `${process.env.NEW_RELEASE}.json`)
    writeFileSync(outputPath, `${JSON.stringify(snapshot, null, 2)}\n`, { flag: 'wx' })
  })
}
