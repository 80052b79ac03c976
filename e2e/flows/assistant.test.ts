import { screen } from '@testing-library/react-native'
import { subDays } from 'date-fns/subDays'

import { expectText, fillField, pressButton } from '@/__tests__/support/interactions'
import { recordPayment } from '@/services/generated/payments'
import { getToday, toIsoDate } from '@/utils/dates'

import { authorizeAs, createOwner, createRentedUnit, launchApp } from '../support/accounts'
import { createDueInvoice } from '../support/billing'

const TENANCIES = [
  { propertyName: 'Mill Court', tenantName: 'Nadia Karim', ageDays: 20, paidAmount: null },
  { propertyName: 'Quay House', tenantName: 'Peter Novak', ageDays: 10, paidAmount: '400' },
  { propertyName: 'Elm Lodge', tenantName: 'Grace Okafor', ageDays: 10, paidAmount: '1000' },
  { propertyName: 'Birch Yard', tenantName: 'Leila Haddad', ageDays: -5, paidAmount: null },
]

/** Bills each tenancy 1,000, and opens the assistant from Home. */
const openAssistant = async (tenancies: typeof TENANCIES) => {
  const owner = await createOwner()
  for (const { ageDays, paidAmount, ...names } of tenancies) {
    const unit = await createRentedUnit(owner, names)
    await createDueInvoice(owner, unit.id, { start_date: toIsoDate(subDays(new Date(), ageDays)) })
    if (paidAmount) {
      await recordPayment(
        { unit: unit.id, amount: paidAmount, date: getToday('UTC'), method: 'bank' },
        authorizeAs(owner),
      )
    }
  }
  await launchApp(owner)
  await pressButton('Assistant')
}

const askQuestion = async (text: string) => {
  await fillField('Ask about your portfolio', text)
  await pressButton('Send question')
}

it('lists exactly the overdue units, part-paid ones included', async () => {
  await openAssistant(TENANCIES)

  await askQuestion('Which units are overdue?')

  await expectText('2 units are overdue, €1,600.00 in total.')
  const names = screen.getAllByText(/^(Nadia|Peter|Grace|Leila) \w+$/).map(({ props }) => props.children)
  expect(names).toEqual(['Nadia Karim', 'Peter Novak'])
})

it('prepares a reminder for the property of a follow-up', async () => {
  await openAssistant(TENANCIES.slice(0, 2))
  await pressButton('Which units are overdue?')
  await expectText(/^2 units are overdue/)
  await askQuestion('And only in Quay House?')
  await expectText('1 unit is overdue, €600.00 in total.')

  await pressButton('Review reminders')

  expect(await screen.findByRole('button', { name: /, Quay House$/ })).toBeOnTheScreen()
})

it('uses a market rent that the owner enters', async () => {
  await openAssistant(TENANCIES.slice(0, 1))
  await askQuestion('Benchmark Mill Court')

  await pressButton('Enter market rent')
  await fillField('Monthly rent per m²', '18.5')
  await pressButton('Save')
  await expectText(/^Saved/)
  await askQuestion('Benchmark Mill Court')

  await expectText(/The market rent is €18.50 per m²/)
})
