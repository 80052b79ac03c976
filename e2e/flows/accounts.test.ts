import { waitFor } from '@testing-library/react-native'

import {
  chooseOption,
  expectText,
  fillField,
  pressButton,
  pressSegment,
} from '@/__tests__/support/interactions'
import { openLink, renderApp } from '@/__tests__/support/renderApp'
import type { Session } from '@/context/SessionContext'
import { addExchangeRate } from '@/services/generated/exchange-rates'
import { recordExpense } from '@/services/generated/expenses'
import { getToday } from '@/utils/dates'

import { authorizeAs, createOwner, createRentedUnit, launchApp } from '../support/accounts'
import { createDueInvoice } from '../support/billing'
import { ProxiedPhone } from '../support/ProxiedPhone'

const createExpense = async (owner: Session, currency = 'EUR') => {
  const { property } = await createRentedUnit(owner)
  return recordExpense(
    { property, category: 'insurance', amount: '100', currency, date: getToday('UTC') },
    authorizeAs(owner),
  )
}

it('sends an expense recorded offline, and shows it in the profit and loss', async () => {
  const owner = await createOwner()
  await createRentedUnit(owner)
  const phone = await ProxiedPhone.create(owner)
  await renderApp(phone)
  await waitFor(async () => expect(await phone.listStoredQueryNames(owner)).toContain('properties'))

  phone.setAirplaneMode(true)
  await pressButton('Add expense')
  await fillField('Amount', '150')
  await chooseOption('Category', 'Insurance')
  await pressButton('Save')
  await expectText('1 queued')
  phone.setAirplaneMode(false)
  await openLink(phone, 'accounts')

  await expectText('-€150')
})

it('converts a pending expense with a rate added from Home', async () => {
  const owner = await createOwner()
  await createExpense(owner, 'USD')
  const phone = await launchApp(owner)

  await pressButton('Add rate')
  await pressButton(/^USD, 1 entry/)
  await fillField('Exchange rate', '0.85')
  await pressButton('Save')
  await expectText('1 USD = 0.85 EUR')
  await openLink(phone, 'accounts')

  await expectText('-€85')
})

it('opens the expense behind a figure and reverses it', async () => {
  const owner = await createOwner()
  await createExpense(owner)
  await launchApp(owner, 'accounts')

  await pressButton(/^Insurance, Before/)
  await pressButton(/^Insurance, Mill Court/)
  await pressButton('Reverse entry')
  await fillField('Reason', 'Entered twice')
  await pressButton('Reverse entry')

  await expectText(/Reversed on .*Entered twice/)
})

it('shows totals in the display currency chosen in Settings', async () => {
  const owner = await createOwner()
  await createDueInvoice(owner, (await createRentedUnit(owner)).id)
  await addExchangeRate({ currency: 'AUD', date: getToday('UTC'), rate: '0.5' }, authorizeAs(owner))
  const phone = await launchApp(owner)
  await expectText('€1,000')

  await openLink(phone, 'settings')
  await pressButton(/^Display currency/)
  await fillField('Search', 'AUD')
  await pressButton(/Australian/)
  await expectText(/AUD/)
  await openLink(phone, 'home')

  await expectText('A$2,000')
})

it.each([
  ['PDF', /\.pdf$/],
  ['Spreadsheet (CSV)', /\.csv$/],
])('shares an account statement as %s', async (format, expectedFileName) => {
  const owner = await createOwner()
  const invoice = await createDueInvoice(owner, (await createRentedUnit(owner)).id)
  const phone = await launchApp(owner, `billing-accounts/${invoice.billing_account}`)

  await pressButton(/^Statement/)
  await pressSegment(format)
  await pressButton('Save or share')

  await waitFor(() =>
    expect(phone.sharedFiles).toEqual([
      {
        fileName: expect.stringMatching(expectedFileName),
        content: expect.stringContaining('Closing balance'),
      },
    ]),
  )
})

it('opens a unit found from Home', async () => {
  const owner = await createOwner()
  await createRentedUnit(owner)
  await launchApp(owner)

  await pressButton('Search')
  await fillField('Search', 'nadia')
  await pressButton(/^Mill Court 3B/)

  await expectText('Charges')
})
