import { screen } from '@testing-library/react-native'

import { stubApi } from './fakeApi'
import { renderApp } from './renderApp'
import type { FakePhone } from '../../../dev/app/fakes/FakePhone'

/** Builds an account whose fields have the lengths of real ones. */
export const buildAccount = (index: number) => ({
  id: `account-${index}`.padEnd(36, '_'),
  property: crypto.randomUUID(),
  property_name: 'Mill Court',
  unit: crypto.randomUUID(),
  unit_label: `${index}B`,
  payer_name: 'Nadia Karim',
  currency: 'EUR',
  payer_member: crypto.randomUUID(),
  payer_role: 'tenant',
  is_sale: false,
  payment_reference: 'RF1812345678',
  time_zone: 'Europe/Berlin',
  balance_due: '1000.00',
  overdue_amount: '0.00',
  oldest_due_date: '2027-01-01',
  days_late: 0,
  credit_amount: '0.00',
  refund_debt: '0.00',
  deposit_amount: '0.00',
  next_invoice: {
    id: crypto.randomUUID(),
    title: 'February rent',
    due_date: '2027-02-01',
    outstanding_amount: '1000.00',
  },
  can_email: false,
})

export const countRows = (phone: FakePhone, tableName: string) =>
  [...phone.storage.rows.keys()].filter((key) => key.startsWith(tableName)).length

/** Restarts the app at the deep link `path`, or on its first screen, against the stubbed `handlers`. */
export const restartApp = async (
  phone: FakePhone,
  path?: string,
  handlers: Parameters<typeof stubApi>[0] = {},
) => {
  await screen.unmount()
  const requests = stubApi(handlers)
  phone.initialUrl = path ? `lintel://${path}` : null
  await renderApp(phone)
  return requests
}
