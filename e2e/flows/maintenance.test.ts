import { act, screen, waitFor } from '@testing-library/react-native'
import { AxiosError } from 'axios'
import { readFileSync } from 'node:fs'
import path from 'node:path'

import {
  chooseOption,
  expectText,
  fillField,
  pressButton,
  pressSegment,
} from '@/__tests__/support/interactions'
import type { Session } from '@/context/SessionContext'
import { downloadMedia } from '@/services/generated/media'
import {
  assignVendor,
  getWorkOrder,
  listWorkOrders,
  submitQuote,
  submitWorkOrder,
} from '@/services/generated/work-orders'
import { httpClient } from '@/services/httpClient'

import type { FakePhone } from '../../dev/app/fakes/FakePhone'
import { authorizeAs, createOwner, createRentedUnit, launchApp } from '../support/accounts'
import { createMember, joinAsMember } from '../support/members'

const TITLE = 'The sink leaks'

/** The fixtures are JPEG files with GPS coordinates in their EXIF data. */
const addPhoto = (phone: FakePhone, name: string) =>
  phone.addFile(name, 'image/jpeg', new Uint8Array(readFileSync(path.join(__dirname, '../fixtures', name))))

const createTenant = async (owner: Session) =>
  joinAsMember(owner, (await createRentedUnit(owner)).tenant_member!)

const fillRequest = async (phone: FakePhone) => {
  phone.photos.cameraPhoto = addPhoto(phone, 'sink.jpg')
  phone.photos.libraryPhotos = [addPhoto(phone, 'floor.jpg')]
  await pressButton('New request')
  await chooseOption('Kind of problem', 'Plumbing')
  await fillField('What is wrong?', `${TITLE}. The floor is wet.`)
  await pressButton('Camera')
  await pressButton('Take photo')
  await expectText('1/6')
  await pressButton('Library')
  await expectText('2/6')
}

const openOrderAs = async (session: Session, tabPath: string) => {
  await screen.unmount()
  const phone = await launchApp(session, tabPath)
  await pressButton(TITLE)
  return phone
}

const submitOrder = async (owner: Session) => {
  const unit = await createRentedUnit(owner)
  return submitWorkOrder({ unit: unit.id, category: 'plumbing', description: TITLE }, authorizeAs(owner))
}

const fetchOrders = async (session: Session) => {
  const { results } = await listWorkOrders({}, authorizeAs(session))
  return Promise.all(results.map(({ id }) => getWorkOrder(id, authorizeAs(session))))
}

it('takes a request with two photos through a quote to a closed order with a full timeline', async () => {
  const owner = await createOwner()
  const manager = await createMember(owner, 'manager', 'Marcus Hale')
  const vendor = await createMember(owner, 'vendor', 'Brook Plumbing')

  await fillRequest(await launchApp(await createTenant(owner), 'requests'))
  await pressButton('Send request')
  await expectText('Request submitted')

  await openOrderAs(manager, 'maintenance')
  await screen.findByRole('button', { name: 'Photo 2 of 2' })
  await pressButton('Ask for quotes')
  await chooseOption('Vendors', 'Brook Plumbing')
  await pressButton('Done')
  await pressButton('Send request')
  await expectText('Quotes requested')

  await openOrderAs(vendor, 'jobs')
  await pressButton('Send quote')
  await fillField('Total price', '140')
  await pressButton('Send quote')
  await expectText('Revise quote')

  await openOrderAs(manager, 'maintenance')
  await pressButton('Approve €140.00')
  await expectText('Quote from Brook Plumbing approved')

  const vendorPhone = await openOrderAs(vendor, 'jobs')
  vendorPhone.photos.libraryPhotos = [addPhoto(vendorPhone, 'sink.jpg')]
  await pressButton('Start work')
  await expectText('Work started')
  await pressButton('Mark as done')
  await pressButton('Library')
  await expectText('1/6')
  await pressButton('Mark as done')
  await expectText('Work done')

  await openOrderAs(manager, 'maintenance')
  await screen.findByRole('button', { name: 'Photo 1 of 1' })
  await pressButton('Close repair')
  await fillField('Final cost', '150')
  await pressButton('Close repair')
  await expectText('Repair closed')

  for (const [step, actor] of [
    ['Request submitted', 'Nadia Karim'],
    ['Quotes requested', 'Marcus Hale'],
    ['Quote received from Brook Plumbing', 'Brook Plumbing'],
    ['Quote from Brook Plumbing approved', 'Marcus Hale'],
    ['Work started', 'Brook Plumbing'],
    ['Work done', 'Brook Plumbing'],
    ['Repair closed', 'Marcus Hale'],
  ]) {
    expect(screen.getByText(step).parent).toHaveTextContent(new RegExp(`${actor} · .+ \\d\\d:\\d\\d`))
  }
}, 180_000)

it('sends a request made offline once, with its photos and without their GPS data', async () => {
  const owner = await createOwner()
  const phone = await launchApp(await createTenant(owner), 'requests')
  await fillRequest(phone)
  await act(() => phone.network.setConnected(false))
  await pressButton('Send request')
  await expectText('Repair request')
  expect(await fetchOrders(owner)).toEqual([])

  await act(() => phone.network.setConnected(true))
  await expectText(TITLE)

  const orders = await fetchOrders(owner)
  expect(orders.map(({ photos }) => photos.length)).toEqual([2])
  const content = await downloadMedia(orders[0].photos[0], { ...authorizeAs(owner), responseType: 'text' })
  expect(content).toContain('JFIF')
  expect(content).not.toContain('Exif')
})

it('uploads only the missing photo after an upload fails', async () => {
  const owner = await createOwner()
  await fillRequest(await launchApp(await createTenant(owner), 'requests'))
  const uploadedNames: string[] = []
  const interceptorId = httpClient.interceptors.request.use((request) => {
    if (request.url === '/api/v1/media' && uploadedNames.push(request.data.get('file').name) === 2) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request)
    }
    return request
  })

  await pressButton('Send request')
  await waitFor(async () => expect(await fetchOrders(owner)).toHaveLength(1), { interval: 500 })
  httpClient.interceptors.request.eject(interceptorId)

  expect(uploadedNames).toEqual(['sink.jpg', 'floor.jpg', 'floor.jpg'])
})

it('declines a quote and then assigns the job directly', async () => {
  const owner = await createOwner()
  const vendor = await createMember(owner, 'vendor', 'City Drains')
  const order = await submitOrder(owner)
  await submitQuote(order.id, { vendor_member: vendor.membershipId!, amount: '185' }, authorizeAs(owner))
  await launchApp(owner)

  await pressButton(`Quote to approve: ${TITLE}`)
  await pressButton('Decline')
  await fillField('Reason', 'We pay by the hour')
  await pressButton('Decline')
  await expectText('Quote from City Drains declined')
  await chooseOption('More actions', 'Assign vendor')
  await chooseOption('Vendor', 'City Drains')
  await pressButton('Assign vendor')

  await expectText('Assigned to City Drains')
})

it('applies the default SLA of a new urgency', async () => {
  const owner = await createOwner()
  await launchApp(owner, `work-orders/${(await submitOrder(owner)).id}`)

  await chooseOption('More actions', 'Change SLA')
  await pressSegment('Emergency')
  await pressButton('Save')

  await expectText('SLA changed from 72 h to 4 h')
})

it('adds a comment for the team only by default', async () => {
  const owner = await createOwner()
  await launchApp(owner, `work-orders/${(await submitOrder(owner)).id}`)

  await pressButton('Add comment')
  await fillField('Comment', 'Third time this year.')
  await pressButton('Send comment')

  await expectText('Comment · Team only')
})

it('returns a vendor who hands a job back to an empty job list', async () => {
  const owner = await createOwner()
  const vendor = await createMember(owner, 'vendor', 'City Drains')
  await assignVendor(
    (await submitOrder(owner)).id,
    { vendor_member: vendor.membershipId! },
    authorizeAs(owner),
  )
  await launchApp(vendor)

  await pressButton(TITLE)
  await chooseOption('More actions', 'Hand the job back')
  await fillField('Reason', 'Fully booked')
  await pressButton('Hand the job back')

  await expectText('No jobs right now')
})
