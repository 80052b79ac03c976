import { waitFor } from '@testing-library/react-native'

import { openUserStorage } from '@/offline/userStorage'
import type { WriteQueue } from '@/offline/WriteQueue'
import { createQueryClient } from '@/services/queryClient'
import { FileTooLargeError, MAX_UPLOAD_BYTES } from '@/services/uploadLimit'

import { buildError, stubApi } from './support/fakeApi'
import { FakePhone } from '../../dev/app/fakes/FakePhone'

const openStorage = (phone: FakePhone, userId = 'user-1') =>
  openUserStorage(phone.adapters, createQueryClient(Infinity), userId)

const enqueueWrite = (queue: WriteQueue, url: string, data: object = {}) =>
  queue.enqueueWrite({
    id: crypto.randomUUID(),
    membershipId: 'membership-1',
    request: { method: 'POST', url, data },
    title: url,
    icon: 'cash',
    recordIds: [],
  })

const flushOnce = async (queue: WriteQueue) => {
  queue.startSending({
    token: 'token-1',
    onSent: jest.fn(),
    onRejected: jest.fn(),
    onStorageError: jest.fn(),
  })
  await waitFor(() => expect(queue.sendingId.getValue()).toBeNull())
  queue.stopSending()
}

let phone: FakePhone
let queue: WriteQueue
beforeEach(async () => {
  phone = new FakePhone('')
  queue = (await openStorage(phone)).queue
})

it('holds later writes behind one that got no response', async () => {
  const requests = stubApi({ 'POST /second': {} })
  await enqueueWrite(queue, '/first')
  await enqueueWrite(queue, '/second')

  await flushOnce(queue)

  expect(requests.map(({ url }) => url)).toEqual(['/first'])
})

it('keeps a rejected write with its reason and sends the next', async () => {
  stubApi({ 'POST /first': buildError(403, 'You do not have access to this.'), 'POST /second': {} })
  await enqueueWrite(queue, '/first')
  await enqueueWrite(queue, '/second')

  await flushOnce(queue)

  expect((await openStorage(phone)).queue.writes.getValue()).toMatchObject([
    { title: '/first', rejectionReason: 'You do not have access to this.' },
  ])
})

it('sends the next write after one has caused status 500 five times', async () => {
  stubApi({ 'POST /first': buildError(500), 'POST /second': {} })
  await enqueueWrite(queue, '/first')
  await enqueueWrite(queue, '/second')

  for (let attempt = 0; attempt < 5; attempt++) {
    await flushOnce(queue)
  }

  expect(queue.writes.getValue()).toMatchObject([{ title: '/first', rejectionReason: expect.any(String) }])
})

it('uploads only the missing files after a restart with a purged cache directory', async () => {
  const uploadedContents: string[] = []
  const requests = stubApi({
    'POST /media': async ({ data }) => {
      const content = await data.get('file').text()
      return uploadedContents.push(content) === 2 ? 'network error' : { data: { id: `media-${content}` } }
    },
    'POST /work-orders': {},
  })
  const photos = ['a', 'b'].map((content) => phone.addFile('photo.jpg', 'image/jpeg', content))
  await enqueueWrite(queue, '/work-orders', { photos })
  await flushOnce(queue)
  phone.purgeCacheDirectory()

  await flushOnce((await openStorage(phone)).queue)

  expect(uploadedContents).toEqual(['a', 'b', 'b'])
  expect(JSON.parse(requests.at(-1)?.data)).toEqual({ photos: ['media-a', 'media-b'] })
})

it('deletes the stored files of a sent write', async () => {
  stubApi({ 'POST /media': { data: { id: 'media-1' } }, 'POST /expenses': {} })
  await enqueueWrite(queue, '/expenses', { bill: phone.addFile('bill.pdf', 'application/pdf', '%PDF') })

  await flushOnce(queue)

  expect(phone.storedFiles.size).toBe(0)
})

it('hides the writes of one user from another', async () => {
  await enqueueWrite(queue, '/payments')

  expect((await openStorage(phone, 'user-2')).queue.writes.getValue()).toEqual([])
})

it('reports a corrupt row and still loads the others', async () => {
  await enqueueWrite(queue, '/payments')
  phone.storage.rows.set('queue.user-1.corrupt', 'AAAA')

  const storage = await openStorage(phone)

  expect(storage.hasUnreadableWrites).toBe(true)
  expect(storage.queue.writes.getValue()).toHaveLength(1)
})

it('queues no write with an oversized file', async () => {
  const bill = phone.addFile('scan.pdf', 'application/pdf', new Uint8Array(MAX_UPLOAD_BYTES + 1))

  await expect(enqueueWrite(queue, '/expenses', { bill })).rejects.toThrow(FileTooLargeError)

  expect(queue.writes.getValue()).toEqual([])
})

it('rejects a stored write with an oversized file instead of uploading it', async () => {
  const requests = stubApi({})
  await enqueueWrite(queue, '/expenses', { bill: phone.addFile('scan.pdf', 'application/pdf', '%PDF') })
  phone.adapters.files.getByteCount = async () => MAX_UPLOAD_BYTES + 1

  await flushOnce(queue)

  expect(requests).toEqual([])
  expect(queue.writes.getValue()).toMatchObject([{ rejectionReason: expect.stringContaining('25 MB') }])
})
