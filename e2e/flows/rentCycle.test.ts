import { screen, waitFor } from '@testing-library/react-native'

import { expectText, fillField, pressButton, pressTab, toggleSwitch } from '@/__tests__/support/interactions'
import { createPortfolio } from '@/services/generated/portfolios'
import { countDays, getToday } from '@/utils/dates'

import { authorizeAs, createOwner, createRentedUnit, launchApp } from '../support/accounts'
import { createDueInvoice, findFirstInvoice } from '../support/billing'
import { createMember } from '../support/members'
import { runServerCommand } from '../support/server'

it('adds a building, its units in bulk and a tenant by name', async () => {
  await launchApp(await createOwner())

  await pressButton('Add a property')
  await fillField('Property name', 'Mill Court')
  await pressButton('Add property')
  await pressButton('Add units')
  await fillField('To floor', '10')
  await pressButton('Add 40 units')
  await pressButton('10D')
  await pressButton('Add a tenant')
  await pressButton('Tenant')
  await pressButton('Add someone new')
  await fillField('Full name', 'Mei Lin')
  await pressButton('Add')
  await expectText('Mei Lin')
  await pressButton('Save')

  await expectText('Occupied')
})

it('shows unpaid rent as overdue on day 6, with its fee and an alert', async () => {
  const owner = await createOwner()
  const unit = await createRentedUnit(owner)
  await launchApp(owner, `units/${unit.id}`)
  await pressButton('Add a charge')
  await fillField('Amount', '1000')
  await toggleSwitch('Charge a late fee')
  await fillField('Fee', '5')
  await fillField('Days of grace', '5')
  await pressButton('Start billing')
  await expectText('Billing has started')
  await screen.unmount()

  const { due_date } = await findFirstInvoice(owner, unit.id)
  await runServerCommand('backdate_billing', unit.id, String(countDays(getToday('UTC'), due_date!) + 5))
  await launchApp(owner)
  await pressButton(/overdue.*Nadia Karim/)

  await expectText('Overdue')
  await expectText('€1,050.00')
})

it('records a part payment from Home and shares its receipt', async () => {
  const owner = await createOwner()
  const unit = await createRentedUnit(owner)
  await createDueInvoice(owner, unit.id)
  const phone = await launchApp(owner)

  await pressButton('Record payment')
  await pressButton('Nadia Karim')
  await fillField('Amount', '400')
  await pressButton('Record €400.00')
  await pressButton('Share receipt')
  await waitFor(() =>
    expect(phone.sharedFiles).toEqual([
      { fileName: expect.stringMatching(/000001\.pdf$/), content: expect.stringContaining('€400.00') },
    ]),
  )
  await pressButton('Rent')

  await expectText('€600.00')
  await expectText('Partial')
})

it('switches between an owner and a manager membership without signing in again', async () => {
  const otherOwner = await createOwner({ name: 'Cedar Park' })
  await createRentedUnit(otherOwner, { propertyName: 'Cedar House' })
  const manager = await createMember(otherOwner, 'manager', 'Marcus Hale')
  const { membership } = await createPortfolio(
    { name: 'Riverside', type: 'rental', base_currency: 'EUR' },
    authorizeAs(manager),
  )
  await launchApp({ ...manager, membershipId: membership.id })
  await expectText('Add your first property')

  await pressButton('Riverside')
  await pressButton('Cedar Park')
  await expectText('Manager · 1 property')
  await pressTab('Properties')

  await expectText('Cedar House')
})
