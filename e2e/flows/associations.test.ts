import { screen } from '@testing-library/react-native'

import { expectText, fillField, pressButton, pressSegment } from '@/__tests__/support/interactions'
import { createUnit } from '@/services/generated/units'

import { authorizeAs, createOwner, createRentedUnit, launchApp } from '../support/accounts'
import { joinAsMember } from '../support/members'

/** Opens an association of two flats, and enters their areas: 60 m² for the rented 3B, and 90 m² for 4A. */
const setUpAssociation = async () => {
  const owner = await createOwner({ type: 'association' })
  const unit = await createRentedUnit(owner)
  await createUnit({ property: unit.property, label: '4A' }, authorizeAs(owner))
  await launchApp(owner, 'association')
  await pressButton('Areas and shares')
  await fillField('3B: area', '60')
  await fillField('4A: area', '90')
  await pressButton('Save')
  await expectText('2 units')
  return { owner, unit }
}

it('previews a budget split by area and starts billing it', async () => {
  await setUpAssociation()

  await pressButton('Set a budget')
  await fillField('Running costs for the year', '2250')
  await fillField('Sinking fund for the year', '450')
  await expectText('€112.50 + €22.50 for the fund')
  await pressButton('Start billing')

  await expectText('Budget left')
})

it('shows a tenant how their part of a metered bill was worked out', async () => {
  const { owner, unit } = await setUpAssociation()
  await pressButton('Split a bill')
  await fillField('Name on the invoice', 'Water')
  await fillField('Amount', '50')
  await pressSegment('By meter')
  await fillField('Total use on the bill', '20')
  await fillField('3B: new reading', '8')
  await fillField('4A: new reading', '9')
  await pressButton('Bill the units')
  await expectText('The whole bill')
  await screen.unmount()

  await launchApp(await joinAsMember(owner, unit.tenant_member!))
  await pressButton('Water')

  await expectText('Part of the unmetered €7.50')
  await expectText('€23.00')
})
