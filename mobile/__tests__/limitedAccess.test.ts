import { screen, waitFor } from '@testing-library/react-native'

import { t } from '@/lang/i18n'

import { buildPage, OWNER, renderScreen } from './support/fakeApi'
import { expectText, pressTab } from './support/interactions'

const renderAsMember = (role: string, permissions: string[], path = '', handlers = {}) =>
  renderScreen(path, {
    ...handlers,
    'GET /memberships': buildPage([{ ...OWNER, role, permissions }]),
    'GET /units': buildPage([]),
    'GET /work-orders': buildPage([]),
  })

it('offers no property filter to a member who may not list properties', async () => {
  await renderAsMember('staff', ['view_billing'])

  await pressTab('Billing')

  await expectText('Invoices')
  expect(screen.queryByRole('button', { name: t('properties.filter') })).toBeNull()
})

it('offers no association screen to a member who may not list properties', async () => {
  await renderAsMember('staff', ['view_billing'])

  await pressTab('More')

  await expectText(t('sales.title'))
  expect(screen.queryByText(t('associations.title'))).toBeNull()
})

it('offers no new request to a former tenant', async () => {
  await renderAsMember('tenant', ['view_own_account', 'request_maintenance'])

  await pressTab('Requests')

  await expectText(t('maintenance.noRequestsTitle'))
  await waitFor(() => expect(screen.queryByText(t('maintenance.newRequest'))).toBeNull())
})

it.each([
  [['view_activity'], 0],
  [['view_activity', 'view_billing'], 1],
])('links to a payment only with the permission to read it: %s', async (permissions, expectedLinkCount) => {
  const entry = {
    id: 'entry-1',
    text: 'Ana recorded a payment',
    target_type: 'payment',
    target_id: 'payment-1',
    created_at: '2027-07-01T12:00:00Z',
  }
  await renderAsMember('staff', permissions, 'activity', { 'GET /activity': buildPage([entry]) })

  await expectText(entry.text)

  expect(screen.queryAllByRole('button', { name: /recorded a payment/ })).toHaveLength(expectedLinkCount)
})

it('offers a caretaker a new request on Home', async () => {
  await renderAsMember('staff', ['view_properties', 'view_maintenance', 'manage_maintenance'])

  await expectText(t('maintenance.newRequest'))
})
