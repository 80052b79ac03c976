import { screen } from '@testing-library/react-native'

import { buildPage, renderScreen } from './support/fakeApi'
import { expectText, pressButton } from './support/interactions'

const PROPERTY = { id: 'property-1', name: 'Mill Court', currency: 'EUR', time_zone: 'UTC' }

it.each([
  [{ area_sqm: null, ownership_share: '40' }, 'By share'],
  [{ area_sqm: '60', ownership_share: '40' }, 'By area'],
])('splits a first budget by the weights that the units have: %j', async (unit, expectedMethod) => {
  await renderScreen('properties/property-1/budgets/new', {
    'GET /properties/property-1': { data: PROPERTY },
    'GET /budgets': buildPage([]),
    'GET /units': buildPage([unit]),
  })

  expect(await screen.findByRole('tab', { name: expectedMethod })).toBeSelected()
})

it('books a bank debit to the only property', async () => {
  const line = {
    id: 'line-1',
    status: 'unmatched',
    date: '2027-07-01',
    amount: '-20.00',
    currency: 'EUR',
    description: 'Account fee',
    counterparty_name: '',
  }
  await renderScreen('bank-lines/line-1', {
    'GET /bank-lines/line-1': { data: line },
    'GET /properties': buildPage([PROPERTY]),
  })

  await pressButton('Book as an expense')

  await expectText('Mill Court')
})
