import { screen, waitFor } from '@testing-library/react-native'
import axios from 'axios'

import {
  chooseDate,
  expectText,
  fillField,
  pressButton,
  toggleSwitch,
} from '@/__tests__/support/interactions'
import { activateLease, createLease } from '@/services/generated/leases'

import { authorizeAs, createOwner, createRentedUnit, launchApp, SERVER_URL } from '../support/accounts'

const LAST_YEAR = new Date().getFullYear() - 1

it('builds a lease, shares it and activates it with a prorated first month', async () => {
  const owner = await createOwner()
  const unit = await createRentedUnit(owner)
  const phone = await launchApp(owner, `units/${unit.id}`)

  await pressButton('New lease')
  await pressButton('Add another tenant')
  await fillField('Tenant 2', 'Omar Karim')
  await pressButton('Next')
  await chooseDate('Starts', `${LAST_YEAR}-08-20`)
  await pressButton('Next')
  await fillField('Rent', '1100')
  await pressButton('Next')
  await expectText('If the rent is late')
  await pressButton('Back')
  await fillField('Deposit', '2200')
  await pressButton('Next')
  await expectText('If the rent is late')
  await pressButton('Next')
  await pressButton('Add common clauses')
  await pressButton('Remove Utilities')
  await pressButton('Next')
  await pressButton('Save draft')
  await pressButton('Share PDF')
  await pressButton('Activate')
  await chooseDate('Bill from', `${LAST_YEAR}-08-20`)
  await expectText('€425.81')
  await pressButton('Activate lease')

  await expectText('Active')
  expect(phone.sharedFiles).toEqual([
    {
      fileName: 'Lease, Nadia Karim.pdf',
      content: expect.stringMatching(/Omar Karim.*€2,200\.00.*Repairs/s),
    },
  ])
})

it('edits a draft and returns to it', async () => {
  const owner = await createOwner()
  const unit = await createRentedUnit(owner)
  const { id } = await createLease(
    { unit: unit.id, tenant_member: unit.tenant_member!, start_date: `${LAST_YEAR}-01-01`, rent: '1000' },
    authorizeAs(owner),
  )
  await launchApp(owner, `leases/${id}`)

  await pressButton('Edit draft')
  for (const stepNumber of [1, 2, 3, 4, 5]) {
    await expectText(`Step ${stepNumber} of 6`)
    if (stepNumber === 3) {
      await fillField('Rent', '1050')
    }
    await pressButton('Next')
  }
  await pressButton('Save draft')

  await expectText('Draft')
  await expectText('€1,050.00')
})

it('records a move-out and refunds the deposit less arrears and damage', async () => {
  const owner = await createOwner()
  const unit = await createRentedUnit(owner)
  const { id } = await createLease(
    {
      unit: unit.id,
      tenant_member: unit.tenant_member!,
      start_date: `${LAST_YEAR}-01-01`,
      billing_start_date: `${LAST_YEAR}-08-01`,
      rent: '1000',
      deposit: '1000',
    },
    authorizeAs(owner),
  )
  await activateLease(id, { opening_deposit: '1000', opening_arrears: '277.42' }, authorizeAs(owner))
  await launchApp(owner, `leases/${id}`)

  await pressButton('Move out')
  await chooseDate('Move-out day', `${LAST_YEAR}-08-10`)
  await expectText(/The last rent is €322\.58/)
  await pressButton('Record move-out')
  await pressButton('Settle deposit')
  await pressButton('Add a deduction')
  await fillField('What for', 'Broken door')
  await fillField('Amount', '150')
  await pressButton('Settle deposit')
  await expectText(/a refund of €250\.00/)
  await pressButton('Settle deposit')

  await expectText('Move-out statement, Nadia Karim')
})

it('attaches a document, and shares a link that works until it is turned off', async () => {
  const owner = await createOwner()
  const unit = await createRentedUnit(owner)
  const phone = await launchApp(owner, `units/${unit.id}`)
  phone.pickedDocument = phone.addFile('Inventory.txt', 'text/plain', 'Two chairs')
  const openLink = () =>
    axios.get(`${SERVER_URL}${new URL(phone.sharedTexts[0]!).pathname}`, { validateStatus: null })

  await pressButton('Add document')
  await pressButton('File')
  await toggleSwitch('Show it to Nadia Karim')
  await pressButton('Save')
  await pressButton('Inventory')
  await pressButton('Share a link')
  await pressButton('Turn off link')
  expect((await openLink()).data).toBe('Two chairs')
  await pressButton('Turn off link')

  await waitFor(() => expect(screen.queryByText(/Works until/)).toBeNull())
  expect((await openLink()).status).toBe(410)
})
