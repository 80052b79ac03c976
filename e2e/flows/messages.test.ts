import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { chooseOption, expectText, fillField, pressButton, pressTab } from '@/__tests__/support/interactions'
import { sendAnnouncement } from '@/services/generated/announcements'
import { countUnreadMessages } from '@/services/generated/messages'

import { authorizeAs, createOwner, createRentedUnit, launchApp } from '../support/accounts'
import { createDueInvoice } from '../support/billing'
import { joinAsMember } from '../support/members'

const createTenantInArrears = async () => {
  const owner = await createOwner()
  const unit = await createRentedUnit(owner)
  const invoice = await createDueInvoice(owner, unit.id, { start_date: '2025-03-01' })
  return { owner, invoice, tenant: await joinAsMember(owner, unit.tenant_member!) }
}

it('fills the variables of a template in the preview for a chosen unit', async () => {
  const owner = await createOwner()
  await createRentedUnit(owner, { propertyName: 'Abbey House', label: '1A', tenantName: 'Mei Lin' })
  await createDueInvoice(owner, (await createRentedUnit(owner)).id, { start_date: '2025-03-01' })
  await launchApp(owner, 'templates/new')

  await fillField('Message', 'Dear {{name}}, {{due_amount}} due {{due_date}}')
  await chooseOption('Preview for', 'Mill Court 3B')

  await expectText('Dear Nadia Karim, €1,000.00 due 1 Mar 2025')
})

it('inserts a variable at the cursor', async () => {
  await launchApp(await createOwner(), 'templates/new')
  await fillField('Message', 'Dear , hello')
  await fireEvent(screen.getByLabelText('Message'), 'selectionChange', {
    nativeEvent: { selection: { start: 5, end: 5 } },
  })

  await pressButton('Name')

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Dear {{name}}, hello')
})

it('sends a prefilled message to those in arrears', async () => {
  const { owner } = await createTenantInArrears()
  await launchApp(owner, 'messages/new?audience=arrears')

  await expectText('1 recipient')
  await pressButton('Review and send')
  await expectText(/€1,000.00 still to pay for Mill Court 3B/)
  await pressButton('Send to 1 person')

  expect(await screen.findByLabelText('Nadia Karim, In the app, Sent')).toBeOnTheScreen()
})

it('sends a reminder from an overdue invoice', async () => {
  const { owner, invoice } = await createTenantInArrears()
  await launchApp(owner, `invoices/${invoice.id}`)

  await pressButton('Remind now')
  await pressButton('Send message')

  await expectText('The reminder is on its way')
})

it('clears the unread badge when a tenant reads an announcement', async () => {
  const { owner, tenant } = await createTenantInArrears()
  await sendAnnouncement(
    { audience: 'all', channels: ['in_app'], subject: 'Water off', body: 'Dear {{name}}' },
    authorizeAs(owner),
  )
  await waitFor(async () =>
    expect(await countUnreadMessages(authorizeAs(tenant))).toEqual({ unread_count: 1 }),
  )
  await launchApp(tenant)

  await pressTab('Messages, 1 unread')
  await pressButton('Water off')

  await expectText('Dear Nadia Karim')
  await waitFor(() => expect(screen.queryAllByLabelText('Messages, 1 unread').length).toBe(0))
})
