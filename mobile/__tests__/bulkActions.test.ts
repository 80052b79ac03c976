import { waitFor } from '@testing-library/react-native'
import type { InternalAxiosRequestConfig } from 'axios'

import { buildPage, renderScreen } from './support/fakeApi'
import { expectText, fillField, pressButton } from './support/interactions'

const PROPERTY = { id: 'property-1', name: 'Mill Court', currency: 'EUR', time_zone: 'UTC' }

const expectPostedBody = (requests: InternalAxiosRequestConfig[], path: string, expectedBody: object) =>
  waitFor(() => {
    const request = requests.find(({ method, url }) => method === 'post' && url === `/api/v1${path}`)
    expect(JSON.parse(request?.data ?? '{}')).toMatchObject(expectedBody)
  })

const buildMatch = (id: string, payerName: string) => ({
  id,
  date: '2027-07-01',
  amount: '1000.00',
  currency: 'EUR',
  description: 'Rent',
  counterparty_name: payerName.toUpperCase(),
  account: { payer_name: payerName, property_name: 'Mill Court', unit_label: '3B' },
})

const buildIncrease = (id: string, hasPlannedChange: boolean) => ({
  id,
  unit_label: '3B',
  payer_name: 'Nadia Karim',
  currency: 'EUR',
  amount: '1000.00',
  new_amount: '1030.00',
  has_planned_change: hasPlannedChange,
})

it('confirms only the likely matches that stay selected', async () => {
  const path = '/bank-imports/import-1/likely-matches'
  const matches = [buildMatch('line-1', 'Nadia Karim'), buildMatch('line-2', 'Mei Lin')]
  const { requests } = await renderScreen(path.slice(1), {
    [`GET ${path}`]: { data: { matches } },
    [`POST ${path}`]: { data: {} },
  })

  await pressButton('Mei Lin')
  await pressButton('Record payments')

  await expectPostedBody(requests, path, { lines: ['line-1'] })
})

it('leaves a rent with a planned change out of an increase', async () => {
  const increases = [buildIncrease('schedule-1', false), buildIncrease('schedule-2', true)]
  const { requests } = await renderScreen('properties/property-1/raise-rents', {
    'GET /properties/property-1': { data: PROPERTY },
    'POST /rent-increases/preview': { data: { increases } },
    'POST /rent-increases': { data: { ids: ['schedule-1'] } },
  })

  await fillField('Increase', '3')
  await pressButton('Raise rents')

  await expectPostedBody(requests, '/rent-increases', { percent: '3', schedules: ['schedule-1'] })
})

it('sets a late fee for the rents of a property', async () => {
  const path = '/properties/property-1/rent-late-fee'
  const { requests } = await renderScreen('properties/property-1', {
    'GET /properties/property-1/overview': { data: { property: { ...PROPERTY, kind: 'residential' } } },
    [`POST ${path}`]: { data: { schedule_count: 12 } },
  })

  await pressButton('More actions')
  await pressButton('Late fee for all rents')
  await fillField('Fee', '5')
  await pressButton('Save')

  await expectPostedBody(requests, path, { late_fee_rule: { type: 'percent', value: '5', grace_days: 5 } })
})

it('invites the uninvited members of the listed role', async () => {
  const { requests } = await renderScreen('members', {
    'GET /members': buildPage([]),
    'POST /invitations/bulk/preview': { data: { member_count: 24 } },
    'POST /invitations/bulk': { data: { member_count: 24 } },
  })

  await pressButton('Unit owners')
  await pressButton('Invite by e-mail')
  await pressButton('Send to 24 people')

  await expectPostedBody(requests, '/invitations/bulk', { role: 'unit_owner' })
})

it('addresses a reminder from the overdue alerts to those in arrears', async () => {
  const alert = { id: 'alert-1', type: 'rent_overdue', severity: 'critical', title: 'Rent: overdue' }
  await renderScreen('alerts?type=rent_overdue', {
    'GET /alerts': buildPage([alert]),
    'GET /templates': { data: [] },
  })

  await pressButton('Send a reminder')

  await expectText('Those in arrears')
})
