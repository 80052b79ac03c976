import { expectText, pressButton } from '@/__tests__/support/interactions'
import { listBillingAccounts } from '@/services/generated/billing-accounts'
import { getToday } from '@/utils/dates'

import { authorizeAs, createOwner, createRentedUnit, launchApp } from '../support/accounts'
import { createDueInvoice, findFirstInvoice } from '../support/billing'

it('turns a spreadsheet of 200 units into balances on Home', async () => {
  const rows = Array.from(
    { length: 200 },
    (_, index) => `${index + 1};Tenant ${index};01.03.2024;1.000,00;${index % 2 ? '150,00' : ''}`,
  )
  const phone = await launchApp(await createOwner())
  phone.pickedDocument = phone.addFile(
    'Rent roll.csv',
    'text/csv',
    ['Rent roll', 'Flat;Tenant;Lease start;Rent;Arrears', ...rows, 'Total;;;200.000,00;'].join('\n'),
  )

  await pressButton('Import a spreadsheet')
  await pressButton('Spreadsheet')
  await pressButton('Import 200 units')
  await pressButton('Done')

  await expectText(/^€15,000(\.00)?$/)
})

it('posts a bank line by its reference, and another by an accepted suggestion', async () => {
  const owner = await createOwner()
  const unit = await createRentedUnit(owner)
  await createDueInvoice(owner, unit.id)
  const [account] = (await listBillingAccounts({ unit: unit.id }, authorizeAs(owner))).results
  const today = getToday('UTC')
  const phone = await launchApp(owner)
  phone.pickedDocument = phone.addFile(
    'Statement.csv',
    'text/csv',
    `Date,Payer,Memo,Amount\n${today},,${account!.payment_reference},600\n${today},N KARIM,Rest,400`,
  )

  await pressButton('Match bank lines')
  await pressButton('Import statement')
  await pressButton('Bank statement')
  await pressButton('Import 2 lines')
  await pressButton(/N KARIM/)
  await pressButton(/Nadia Karim.*Name fits/)
  await pressButton('Match')

  await expectText('Nothing to review')
  expect((await findFirstInvoice(owner, unit.id)).status).toBe('paid')
})
