import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { buildError, buildPage, createDeferredReply, renderScreen } from './support/fakeApi'
import { expectText, pressButton } from './support/interactions'
import { restartApp } from './support/offlineFixtures'

const buildProperty = (index: number) => ({
  id: `property-${index}`,
  name: `House ${index}`,
  kind: 'residential',
  currency: 'EUR',
  unit_count: 0,
  overdue_amount: '0.00',
})

it('returns to sign-in on 401', async () => {
  await renderScreen('properties', { 'GET /properties': buildError(401) })

  await expectText('Create an account')
})

it('shows access denied on 403', async () => {
  await renderScreen('properties', { 'GET /properties': buildError(403) })

  await expectText('Access denied')
})

it('stays signed in after a network error and loads on retry', async () => {
  let isOnline = false
  await renderScreen('properties', {
    'GET /properties': () => (isOnline ? buildPage([buildProperty(1)]) : 'network error'),
  })
  await expectText('No connection')

  isOnline = true
  await pressButton('Try again')

  await expectText('House 1')
})

it('mounts only the visible rows of a list of 10,000', async () => {
  await renderScreen('properties', {
    'GET /properties': buildPage(Array.from({ length: 10_000 }, (_, index) => buildProperty(index))),
  })

  expect((await screen.findAllByText(/^House/)).length).toBeLessThan(30)
})

it('loads the next page of a list whose end is reached during a refetch', async () => {
  const firstPage = { data: { results: [buildProperty(1)], next: '/properties?cursor=2' } }
  const { phone } = await renderScreen('properties', {
    'GET /properties': ({ params }) => (params.cursor ? new Promise(() => undefined) : firstPage),
  })
  await expectText('House 1')
  const refetch = createDeferredReply()
  await restartApp(phone, 'properties', {
    'GET /properties': ({ params }) => (params.cursor ? buildPage([buildProperty(2)]) : refetch.handler()),
  })
  await fireEvent(await screen.findByText('House 1'), 'endReached')

  refetch.sendReply(firstPage)

  await expectText('House 2')
})

it('marks a notification as read without the haptic of a saved change', async () => {
  const notification = {
    id: 'notification-1',
    type: 'payments',
    title: 'Rent paid',
    created_at: '2027-01-01',
  }
  const { phone } = await renderScreen('notifications', {
    'GET /notifications': () => buildPage([{ ...notification }]),
    'POST /notifications/notification-1/read': () => ({
      data: Object.assign(notification, { read_at: '2027-01-02' }),
    }),
  })
  const playSuccessHaptic = jest.spyOn(phone.adapters.device, 'playSuccessHaptic')

  await pressButton('Rent paid')
  await waitFor(() => expect(screen.queryByText('New')).toBeNull())

  expect(playSuccessHaptic).not.toHaveBeenCalled()
})
