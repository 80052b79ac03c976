import { act, screen, waitFor } from '@testing-library/react-native'

import { routes } from '@/navigation/routes'

import { buildError, buildPage, OWNER, renderScreen, stubApi } from './support/fakeApi'
import { expectText, fillField, pressButton, pressTab } from './support/interactions'
import { buildAccount, countRows, restartApp } from './support/offlineFixtures'

const ACCOUNT = buildAccount(3)
const PAYMENT_PATH = `payments/new?accountId=${ACCOUNT.id}`
const HANDLERS = {
  'GET /memberships': buildPage([OWNER]),
  'GET /dashboard': { data: { property_count: 0, alert_groups: [] } },
  [`GET /billing-accounts/${ACCOUNT.id}`]: { data: ACCOUNT },
}

const submitPayment = async (amount = '400') => {
  await fillField('Amount', amount)
  await pressButton(`Record €${amount}.00`)
}

const queuePayment = async () => {
  const { phone } = await renderScreen(PAYMENT_PATH, HANDLERS)
  await submitPayment()
  await expectText('1 queued')
  return phone
}

const showRejectedPayment = async () => {
  const phone = await queuePayment()
  await restartApp(phone, 'queue', { ...HANDLERS, 'POST /payments': buildError(400, 'Too much.', 'amount') })
  await expectText('Too much.')
  return phone
}

afterEach(() => jest.restoreAllMocks())

it('draws Home from the cache on a cold start, without the portfolio picker or any response', async () => {
  const { phone } = await renderScreen('', HANDLERS)
  await expectText('Add your first property')
  const PortfolioPicker = jest.spyOn(routes.PortfolioPicker, 'component')
  const neverRespond = () => new Promise<never>(() => undefined)

  await restartApp(phone, undefined, { 'GET /memberships': neverRespond, 'GET /dashboard': neverRespond })

  await expectText('Add your first property')
  expect(PortfolioPicker).not.toHaveBeenCalled()
})

it('restores a draft after a restart', async () => {
  const { phone } = await renderScreen('properties/new')
  await fillField('Property name', 'Mill Court')

  await restartApp(phone, 'properties/new')

  expect(await screen.findByLabelText('Property name')).toHaveDisplayValue('Mill Court')
})

it('returns a refusal of the first attempt to the form and its draft', async () => {
  const { phone } = await renderScreen(PAYMENT_PATH, {
    ...HANDLERS,
    'POST /payments': buildError(400, 'Too much.', 'amount'),
  })

  await submitPayment()

  await expectText('Too much.')
  await expectText('Check the marked fields.')
  expect([countRows(phone, 'queue'), countRows(phone, 'drafts')]).toEqual([0, 1])
})

it('sends nothing and says so when a payment cannot be stored', async () => {
  const { phone, requests } = await renderScreen(PAYMENT_PATH, HANDLERS)
  phone.storage.capacityBytes = 0

  await submitPayment()

  await expectText(/could not save on this phone/)
  expect(requests.filter(({ url }) => url?.endsWith('/payments'))).toEqual([])
  expect(screen.getByRole('button', { name: 'Record €400.00' })).toBeOnTheScreen()
})

it('queues one write when a second tap arrives before the form has closed', async () => {
  const { phone } = await renderScreen(PAYMENT_PATH, HANDLERS)
  const { onClick: tapButton } = (await screen.findByRole('button', { name: 'Record €1,000.00' })).props

  // React renders nothing until the callback of `act` ends.
  await act(async () => {
    for (let tapCount = 0; tapCount < 2; tapCount++) {
      tapButton()
      await new Promise((resolve) => setTimeout(resolve, 50))
    }
  })

  expect(countRows(phone, 'queue')).toBe(1)
})

it('replaces a rejected write with its edited version', async () => {
  const phone = await showRejectedPayment()
  const requests = stubApi({ ...HANDLERS, 'POST /payments': { data: { id: 'payment-1' } } })

  await pressButton('Edit and retry')
  await screen.findByRole('button', { name: 'Record €400.00' })
  await submitPayment('300')

  await waitFor(() => expect(countRows(phone, 'queue')).toBe(0))
  const payments = requests.filter(({ url }) => url?.endsWith('/payments'))
  expect(payments.map(({ data }) => JSON.parse(data).amount)).toEqual(['300'])
})

it('discards a rejected write after confirmation', async () => {
  const phone = await showRejectedPayment()

  await pressButton('Discard')
  await expectText('Discard this change?')
  await pressButton('Discard')

  await waitFor(() => expect(countRows(phone, 'queue')).toBe(0))
})

it('warns about an unsent write before signing out', async () => {
  await queuePayment()

  await pressTab('More')
  await pressButton('Sign out')

  await expectText(/^1 change has not been sent/)
})

it('keeps only the queue after signing out', async () => {
  const phone = await queuePayment()
  await waitFor(() => expect(countRows(phone, 'cache')).toBeGreaterThan(0))

  await pressTab('More')
  await pressButton('Sign out')
  await expectText('Sign out?')
  await pressButton('Sign out')

  await waitFor(() => expect([countRows(phone, 'cache'), countRows(phone, 'queue')]).toEqual([0, 1]))
})

it('says that a write outside the queue needs a connection', async () => {
  await renderScreen('properties/new')

  await fillField('Property name', 'Mill Court')
  await pressButton('Add property')

  await expectText(/this change cannot be queued/)
})

it('deletes cached photos when the session ends', async () => {
  const { phone } = await renderScreen('properties', { 'GET /properties': buildError(401) })

  await waitFor(() => expect(phone.photos.isCacheCleared).toBe(true))
})

it.each([
  ['keeps cached photos across a restart', [OWNER], 'Add your first property', false],
  ['deletes cached photos after removal from a portfolio', [], 'Welcome to Lintel', true],
])('%s', async (_, memberships, expectedText, isCacheCleared) => {
  const { phone } = await renderScreen('', HANDLERS)
  await expectText('Add your first property')

  await restartApp(phone, undefined, { ...HANDLERS, 'GET /memberships': buildPage(memberships) })
  await expectText(expectedText)

  expect(phone.photos.isCacheCleared).toBe(isCacheCleared)
})
