import { waitFor } from '@testing-library/react-native'

import { DurableStore } from '@/offline/DurableStore'
import { openUserStorage } from '@/offline/userStorage'
import { createQueryClient } from '@/services/queryClient'

import { buildAccount } from './support/offlineFixtures'
import { FakePhone } from '../../dev/app/fakes/FakePhone'

const buildAccounts = (count: number) => Array.from({ length: count }, (_, index) => buildAccount(index))

const openStorage = async (phone: FakePhone) => {
  const queryClient = createQueryClient(Infinity)
  return { queryClient, ...(await openUserStorage(phone.adapters, queryClient, 'user-1')) }
}

const readQuery = async (phone: FakePhone, name: string) =>
  (await openStorage(phone)).queryClient.getQueryData(['user-1', 'membership-1', name])

/** Stores `dataByName` from oldest to newest. The query named `pinned` is pinned. */
const storeQueries = async (phone: FakePhone, dataByName: Record<string, unknown>, onError = jest.fn()) => {
  const { queryClient, persister } = await openStorage(phone)
  queryClient.setQueryDefaults(['user-1', 'membership-1', 'pinned'], { meta: { isPinned: true } })
  const stopSaving = persister.startSaving(onError)
  Object.entries(dataByName).forEach(([name, data], index) =>
    queryClient.setQueryData(['user-1', 'membership-1', name], data, { updatedAt: Date.now() + index }),
  )
  stopSaving()
  await new Promise((resolve) => setTimeout(resolve))
}

it('stores no plain text in the cache, drafts or their files', async () => {
  const phone = new FakePhone('')
  const { drafts } = await openStorage(phone)

  await storeQueries(phone, { Nadia: 'Nadia' })
  await drafts.saveValue('draft-1', { name: 'Nadia', file: phone.addFile('a.txt', 'text/plain', 'Nadia') })

  const entries = [...phone.storage.rows, ...phone.storedFiles]
  expect(entries).toHaveLength(3)
  expect(entries.map(([key, value]) => key + value + atob(value)).join()).not.toContain('Nadia')
})

it("keeps 2,000 accounts and the newest lists inside Android's limits", async () => {
  const phone = new FakePhone('')
  const lists = Array.from({ length: 60 }, (_, index) => [`list-${index}`, buildAccounts(200)])

  await storeQueries(phone, { pinned: buildAccounts(2_000), ...Object.fromEntries(lists) })

  expect(phone.storage.countBytes()).toBeLessThan(3_300_000)
  expect(await readQuery(phone, 'pinned')).toHaveLength(2_000)
  expect(await readQuery(phone, 'list-59')).toHaveLength(200)
  expect(await readQuery(phone, 'list-0')).toBeUndefined()
})

it('reports a failed write of the cache', async () => {
  const phone = new FakePhone('')
  const onError = jest.fn()
  phone.storage.capacityBytes = 0

  await storeQueries(phone, { units: [] }, onError)

  await waitFor(() => expect(onError).toHaveBeenCalledWith(expect.objectContaining({ operation: 'write' })))
})

it("restores a draft's file after the cache directory is purged", async () => {
  const phone = new FakePhone('')
  const file = phone.addFile('proof.txt', 'text/plain', 'Paid')
  await (await openStorage(phone)).drafts.saveValue('draft-1', { file })
  phone.purgeCacheDirectory()

  const draft = (await openStorage(phone)).drafts.getValue('draft-1')

  expect(await (await phone.adapters.files.createUploadPart(draft?.file)).text()).toBe('Paid')
})

it('neither reads nor deletes a row of another format version', async () => {
  const { adapters } = new FakePhone('')
  const openStore = (formatVersion: number) =>
    DurableStore.open(adapters, { name: 'queue', userId: 'user-1', formatVersion })
  await (await openStore(2)).saveValue('write-1', 'value')

  expect((await openStore(1)).listValues()).toEqual([])
  expect((await openStore(2)).listValues()).toEqual(['value'])
})
