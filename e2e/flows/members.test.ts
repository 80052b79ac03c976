import { act, screen } from '@testing-library/react-native'

import { expectText, fillField, pressButton, toggleSwitch } from '@/__tests__/support/interactions'
import { openLink, renderApp } from '@/__tests__/support/renderApp'
import { acceptInvitation } from '@/services/generated/invitations'
import { getInvoice } from '@/services/generated/invoices'
import { getPaymentReport, listPaymentReports, reportPayment } from '@/services/generated/payment-reports'
import { createUnit } from '@/services/generated/units'

import {
  authorizeAs,
  createOwner,
  createRentedUnit,
  createUser,
  generateEmail,
  launchApp,
  PASSWORD,
} from '../support/accounts'
import { createDueInvoice } from '../support/billing'
import { createInvitationCode, createMember, joinAsMember } from '../support/members'
import { ProxiedPhone } from '../support/ProxiedPhone'

const createBilledTenant = async () => {
  const owner = await createOwner()
  const unit = await createRentedUnit(owner)
  const invoice = await createDueInvoice(owner, unit.id)
  return { owner, unit, invoice, tenant: await joinAsMember(owner, unit.tenant_member!) }
}

it('denies a tenant who opens another unit through a link', async () => {
  const { owner, unit, tenant } = await createBilledTenant()
  const otherUnit = await createUnit({ property: unit.property, label: 'Penthouse' }, authorizeAs(owner))
  const phone = await launchApp(tenant)
  await expectText('You owe')

  await openLink(phone, `units/${otherUnit.id}`)

  await expectText('Access denied')
  expect(screen.queryByText(/Penthouse/)).toBeNull()
})

it('leads a new user from an invitation link to their dues', async () => {
  const owner = await createOwner()
  const unit = await createRentedUnit(owner)
  await launchApp(undefined, `join?code=${await createInvitationCode(owner, unit.tenant_member!)}`)

  await expectText(/Olivia Owner has invited you to Riverside Holdings/)
  await pressButton('Create an account')
  await fillField('Your name', 'Nadia Karim')
  await fillField('E-mail', generateEmail())
  await fillField('Password', PASSWORD)
  await pressButton('Create account')
  await pressButton('Accept the invitation')

  await expectText('Nothing to pay')
})

it('invites a member with chosen permissions through a shared link', async () => {
  const phone = await launchApp(await createOwner(), 'members')

  await pressButton('Add member')
  await fillField('Name', 'Sam Okafor')
  await toggleSwitch('Enter expenses and exchange rates')
  await pressButton('Add member')
  await pressButton('Invite with a link')
  await pressButton('Share the link')

  const membership = await acceptInvitation(
    { invitation_token: phone.sharedTexts[0]! },
    authorizeAs(await createUser()),
  )
  expect(membership.permissions).toEqual(expect.arrayContaining(['manage_finances', 'view_finances']))
})

it('returns to the portfolio picker after leaving', async () => {
  await launchApp(await createMember(await createOwner(), 'staff', 'Sam Okafor'), 'settings')

  await pressButton('Leave this portfolio')
  await pressButton('Leave')

  await expectText('Welcome to Lintel')
})

it('reports a payment with its proof', async () => {
  const { owner, tenant } = await createBilledTenant()
  const phone = await launchApp(tenant)
  phone.pickedDocument = phone.addFile('transfer.pdf', 'application/pdf', '%PDF-1.7')

  await pressButton('I have paid')
  await pressButton('File')
  await expectText('transfer.pdf')
  await pressButton('Report the payment')
  await expectText('Reported payment')

  const [report] = (await listPaymentReports({}, authorizeAs(owner))).results
  expect(await getPaymentReport(report!.id, authorizeAs(owner))).toMatchObject({
    amount: '1000.00',
    proof: { file_name: 'transfer.pdf' },
  })
})

it('queues a payment report offline and sends it once', async () => {
  const { owner, tenant } = await createBilledTenant()
  const phone = await ProxiedPhone.create(tenant)
  await renderApp(phone)
  await expectText('You owe')
  await act(() => phone.setAirplaneMode(true))

  await pressButton('I have paid')
  await pressButton('Report the payment')
  await expectText('Queued')
  await act(() => phone.setAirplaneMode(false))

  await expectText('Reported payment')
  expect((await listPaymentReports({}, authorizeAs(owner))).results).toHaveLength(1)
})

it('confirms a reported payment from Home', async () => {
  const { owner, invoice, tenant } = await createBilledTenant()
  await reportPayment(
    { billing_account: invoice.billing_account, amount: '1000', date: invoice.due_date!, method: 'bank' },
    authorizeAs(tenant),
  )
  await launchApp(owner)

  await pressButton(/Nadia Karim reported a payment/)
  await pressButton('Confirm')
  await expectText('Has the money arrived?')
  await pressButton('Record payment')

  await expectText('Confirmed')
  expect((await getInvoice(invoice.id, authorizeAs(owner))).status).toBe('paid')
})
