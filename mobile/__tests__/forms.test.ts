import { fireEvent, screen } from '@testing-library/react-native'

import { buildError, createDeferredReply, renderScreen } from './support/fakeApi'
import { expectText, fillField, pressButton } from './support/interactions'
import { buildAccount, countRows, restartApp } from './support/offlineFixtures'
import { openLink } from './support/renderApp'

const ACCOUNT = buildAccount(3)
const PAYMENT_PATH = `payments/new?accountId=${ACCOUNT.id}`

const renderPaymentForm = () =>
  renderScreen(PAYMENT_PATH, { [`GET /billing-accounts/${ACCOUNT.id}`]: { data: ACCOUNT } })

/** Opens the payment form on a cached balance of 1,000. Returns a function that delivers a balance of 600. */
const renderOutdatedPaymentForm = async () => {
  const { phone } = await renderPaymentForm()
  await expectText('Record €1,000.00')
  const { handler, sendReply } = createDeferredReply()
  await restartApp(phone, PAYMENT_PATH, { [`GET /billing-accounts/${ACCOUNT.id}`]: handler })
  await expectText('Record €1,000.00')
  return async () => {
    sendReply({ data: { ...ACCOUNT, balance_due: '600.00' } })
    await expectText(/Owes €600.00/)
  }
}

const submitProperty = async () => {
  await fillField('Property name', 'Mill Court')
  await pressButton('Add property')
}

it('sends nothing while a required field is blank', async () => {
  const { requests } = await renderScreen('properties/new')

  await pressButton('Add property')

  await expectText('Fill this in.')
  expect(requests.filter(({ method }) => method === 'post')).toEqual([])
})

it('shows a server error under its field', async () => {
  await renderScreen('properties/new', {
    'POST /properties': buildError(400, 'This name is too long.', 'name'),
  })

  await submitProperty()

  await expectText('This name is too long.')
  await expectText('Check the marked fields.')
})

it('retries a write with the same idempotency key', async () => {
  const { requests } = await renderScreen('properties/new')

  await submitProperty()

  await expectText(/cannot reach the server/)
  const [firstKey, secondKey] = requests
    .filter(({ method }) => method === 'post')
    .map(({ headers }) => headers['Idempotency-Key'])
  expect(firstKey).toHaveLength(36)
  expect(secondKey).toBe(firstKey)
})

it('restores a draft after leaving the form', async () => {
  const { phone } = await renderScreen('properties/new')
  await fillField('Property name', 'Mill Court')
  await pressButton('Close')

  await openLink(phone, 'properties/new')

  expect(await screen.findByLabelText('Property name')).toHaveDisplayValue('Mill Court')
})

it('keeps the draft while a confirmation is open', async () => {
  const unit = { id: 'unit-1', label: '3B', property_name: 'Mill Court', currency: 'EUR', time_zone: 'UTC' }
  const preview = {
    currency: 'EUR',
    first_due_date: '2026-01-01',
    first_overdue_date: '2026-01-06',
    invoices: [],
    past_invoice_count: 2,
    late_fee_amount: '0.00',
  }
  const { phone } = await renderScreen('charges/new?unitId=unit-1', {
    'GET /units/unit-1': { data: unit },
    'POST /charge-schedules/preview': { data: preview },
  })
  await fillField('Amount', '950')

  await pressButton('Start billing')
  await expectText('Bill the past too?')

  expect(countRows(phone, 'drafts')).toBe(1)
})

it('replaces an outdated default in an untouched form', async () => {
  const deliverBalance = await renderOutdatedPaymentForm()

  await deliverBalance()

  await expectText('Record €600.00')
})

it('keeps a typed value when its default changes', async () => {
  const deliverBalance = await renderOutdatedPaymentForm()
  await fillField('Amount', '400')

  await deliverBalance()

  await expectText('Record €400.00')
})

it('still validates a form whose defaults were replaced', async () => {
  const deliverBalance = await renderOutdatedPaymentForm()
  await deliverBalance()
  await expectText('Record €600.00')

  await fillField('Amount', '')
  await pressButton('Record payment')

  await expectText('Fill this in.')
})

it('groups the digits of an amount that is not being edited', async () => {
  await renderPaymentForm()

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('1,000.00')
})

it('removes the grouping from an amount that is being edited', async () => {
  await renderPaymentForm()

  await fireEvent(await screen.findByLabelText('Amount'), 'focus')

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1000.00')
})

it('does not round an amount that has too many decimal places', async () => {
  await renderPaymentForm()

  await fillField('Amount', '1000.005')

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1000.005')
})

it('shows no currency code while its name is loading', async () => {
  await renderScreen('properties/new', { 'GET /reference-data': () => new Promise(() => undefined) })

  expect(await screen.findByRole('button', { name: 'Currency' })).toHaveTextContent(/^Loading/)
})
