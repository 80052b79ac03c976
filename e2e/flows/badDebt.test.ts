import { expectText, fillField, pressButton } from '@/__tests__/support/interactions'

import { createOwner, createRentedUnit, launchApp } from '../support/accounts'
import { createDueInvoice } from '../support/billing'

it('writes off the debt of an account', async () => {
  const owner = await createOwner()
  const unit = await createRentedUnit(owner)
  await createDueInvoice(owner, unit.id)
  await launchApp(owner, `units/${unit.id}`)

  await pressButton('Account')
  await expectText('Payment reference')
  await pressButton('More actions')
  await pressButton('Write off what is still owed')
  await fillField('Reason', 'Left without an address')
  await pressButton(/^Write off$/)

  await expectText('Paid up')
})
