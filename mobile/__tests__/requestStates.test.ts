import { screen } from '@testing-library/react-native'

import { buildError, buildPage, renderScreen } from './support/fakeApi'
import { expectText, pressButton } from './support/interactions'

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
