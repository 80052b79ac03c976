import { act, screen, waitFor } from '@testing-library/react-native'

import { expectText, fillField, pressButton, pressTab } from '@/__tests__/support/interactions'
import { countRows } from '@/__tests__/support/offlineFixtures'
import { openLink, renderApp } from '@/__tests__/support/renderApp'
import type { Session } from '@/context/SessionContext'
import { signIn } from '@/services/generated/auth'
import { recordPayment } from '@/services/generated/payments'
import { createPortfolio } from '@/services/generated/portfolios'
import { getToday } from '@/utils/dates'

import { authorizeAs, createOwner, createRentedUnit, PASSWORD, submitSignIn } from '../support/accounts'
import { createDueInvoice } from '../support/billing'
import type { Fault } from '../support/FaultProxy'
import { createMember } from '../support/members'
import { listServerRows, ProxiedPhone } from '../support/ProxiedPhone'
import { runServerCommand } from '../support/server'

/** Opens Home for an owner who is owed 1,000, once memberships, Home and the accounts are stored. */
const launchOwnerApp = async (owner: Session, portfolioCount = 1) => {
  const unit = await createRentedUnit(owner)
  const invoice = await createDueInvoice(owner, unit.id)
  const phone = await ProxiedPhone.create(owner)
  await renderApp(phone)
  await expectText('Record payment')
  await waitFor(async () =>
    expect(
      (await phone.listStoredQueryNames(owner)).filter((name) =>
        /memberships|dashboard|prefetched/.test(name),
      ),
    ).toHaveLength(2 + portfolioCount),
  )
  return { phone, unit, invoice }
}

const fillPayment = async () => {
  await pressButton('Record payment')
  await pressButton('Nadia Karim')
  await fillField('Amount', '400')
}

const queuePayment = async (phone: ProxiedPhone) => {
  phone.setAirplaneMode(true)
  await fillPayment()
  await pressButton('Record €400.00')
  await expectText('1 queued')
}

const failFirstWrite = (phone: ProxiedPhone, fault: Fault) => {
  phone.proxy.selectFault = () => (phone.proxy.writePaths.length === 1 ? fault : null)
}

const disableLiveUpdates = (phone: ProxiedPhone) => {
  phone.proxy.forwardsWebSockets = false
  phone.proxy.dropConnections()
}

const expectOnePayment = async (phone: ProxiedPhone, owner: Session) => {
  await waitFor(() => expect(phone.proxy.writePaths).toContain('/api/v1/payments'))
  await waitFor(() => expect(countRows(phone, 'queue')).toBe(0))
  expect(await listServerRows(owner, '/payments')).toMatchObject([{ amount: '400.00' }])
}

let owner: Session
beforeEach(async () => void (owner = await createOwner()))

it('queues a payment after a cold start in airplane mode, and syncs it once on reconnect', async () => {
  const { phone, unit } = await launchOwnerApp(owner)
  phone.setAirplaneMode(true)
  await phone.killAndRestartApp()
  await expectText(/^You are offline\. Last updated at \d\d:\d\d\.$/)

  await pressButton('Record payment')
  await fillField('Search', '3b nadia')
  await pressButton(/^Nadia Karim.*€1,000/)
  await fillField('Amount', '400')
  await pressButton('Record €400.00')
  await expectText('Saved on this phone. It will be sent when you reconnect.')
  await pressButton('1 queued')
  await expectText('Payment of €400.00')
  expect(await listServerRows(owner, '/payments')).toEqual([])
  phone.setAirplaneMode(false)

  await expectText('Everything is sent')
  await expectOnePayment(phone, owner)
  await openLink(phone, `units/${unit.id}`)
  await expectText('€600.00')
})

it('records one payment when the response is lost after commit', async () => {
  const { phone } = await launchOwnerApp(owner)
  disableLiveUpdates(phone)
  failFirstWrite(phone, 'dropResponse')

  await fillPayment()
  await pressButton('Record €400.00')

  await expectOnePayment(phone, owner)
  expect(phone.proxy.writePaths).toHaveLength(2)
})

it('records one payment when the app is killed mid-send', async () => {
  const { phone } = await launchOwnerApp(owner)
  disableLiveUpdates(phone)
  failFirstWrite(phone, 'holdResponse')
  await fillPayment()
  void pressButton('Record €400.00')
  await waitFor(async () => expect(await listServerRows(owner, '/payments')).toHaveLength(1))

  await phone.killAndRestartApp()

  await expectOnePayment(phone, owner)
  expect(phone.proxy.writePaths).toHaveLength(2)
  expect(countRows(phone, 'drafts')).toBe(0)
})

it('records one payment when submit is tapped twice', async () => {
  const { phone } = await launchOwnerApp(owner)
  phone.setAirplaneMode(true)
  await fillPayment()
  const { onClick: tapButton } = (await screen.findByRole('button', { name: 'Record €400.00' })).props

  // Both taps arrive before React renders the button as busy.
  await act(() => {
    tapButton()
    tapButton()
  })
  await expectText('1 queued')
  phone.setAirplaneMode(false)

  await expectOnePayment(phone, owner)
})

it('records one payment when the token expires while it is queued', async () => {
  const { phone } = await launchOwnerApp(owner)
  await queuePayment(phone)
  await runServerCommand('expire_sessions', owner.user.id)

  phone.setAirplaneMode(false)
  await submitSignIn(owner)

  await waitFor(() => expect(countRows(phone, 'queue')).toBe(0))
  const { token } = await signIn({ email: owner.user.email, password: PASSWORD })
  await expectOnePayment(phone, { ...owner, token })
})

it('records one payment in its own portfolio after an offline switch to another', async () => {
  const { membership } = await createPortfolio(
    { name: 'Cedar Park', type: 'rental', base_currency: 'EUR' },
    authorizeAs(owner),
  )
  const { phone } = await launchOwnerApp(owner, 2)
  await queuePayment(phone)

  await pressButton('Riverside Holdings')
  await pressButton('Cedar Park')
  await screen.findByRole('heading', { name: 'Cedar Park' })
  phone.setAirplaneMode(false)

  await expectOnePayment(phone, owner)
  expect(await listServerRows({ ...owner, membershipId: membership.id }, '/payments')).toEqual([])
})

it('neither shows nor sends a queued payment when another user signs in', async () => {
  const manager = await createMember(owner, 'manager', 'Marcus Hale')
  const { phone } = await launchOwnerApp(owner)
  await queuePayment(phone)
  await pressTab('More')
  await pressButton('Sign out')
  await expectText(/^1 change has not been sent/)
  await pressButton('Sign out')

  phone.setAirplaneMode(false)
  await submitSignIn(manager)
  await openLink(phone, 'queue')

  await expectText('Everything is sent')
  expect(phone.proxy.writePaths).not.toContain('/api/v1/payments')
  expect(countRows(phone, 'queue')).toBe(1)
})

it('retries by itself when the phone has a network but the server is unreachable', async () => {
  const { phone } = await launchOwnerApp(owner)
  phone.proxy.isServerReachable = false
  disableLiveUpdates(phone)
  await fillPayment()
  await pressButton('Record €400.00')
  await expectText('1 queued')
  await expectText(/^The server is not answering/)

  phone.proxy.isServerReachable = true

  await expectOnePayment(phone, owner)
})

it('learns over the WebSocket that a queued payment was recorded', async () => {
  const { phone } = await launchOwnerApp(owner)
  phone.proxy.selectFault = () => (phone.proxy.writePaths.length === 1 ? 'badGateway' : 'holdResponse')

  await fillPayment()
  await pressButton('Record €400.00')

  await expectText('“Payment of €400.00” was sent.')
  await expectOnePayment(phone, owner)
})

it('shows a payment that was recorded on another phone', async () => {
  const manager = await createMember(owner, 'manager', 'Marcus Hale')
  const { phone, unit, invoice } = await launchOwnerApp(owner)
  await openLink(phone, `invoices/${invoice.id}`)
  await expectText('€1,000.00')

  await recordPayment(
    { unit: unit.id, amount: '400', date: getToday('UTC'), method: 'cash' },
    authorizeAs(manager),
  )

  await expectText('€600.00')
})
