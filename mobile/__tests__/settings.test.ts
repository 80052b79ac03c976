import { act, screen, waitFor } from '@testing-library/react-native'

import { subscriptions } from '@/adapters/subscriptions'
import { setLocale } from '@/lang/i18n'
import { darkColors } from '@/theme/colors'

import { buildPage, renderScreen } from './support/fakeApi'
import { chooseOption, expectText, pressButton } from './support/interactions'
import { renderApp } from './support/renderApp'
import { FakePhone } from '../../dev/app/fakes/FakePhone'

it('keeps the dark appearance after a restart', async () => {
  const { phone } = await renderScreen('settings')
  await chooseOption('Appearance', 'Dark')

  await screen.unmount()
  await renderApp(phone)

  expect(await screen.findByText('Appearance')).toHaveStyle({ color: darkColors.text })
})

it('renders the open screen again when the locale changes', async () => {
  const session = { id: 'session-1', device_name: 'Tablet', last_used_at: '2020-03-04T12:00:00Z' }
  await renderScreen('settings/sessions', { 'GET /auth/sessions': buildPage([session]) })
  await expectText(/4 Mar 2020/)

  await act(() => setLocale({ languageCode: 'en', regionCode: 'US' }))

  await expectText(/Mar 4, 2020/)
})

it('disables a channel that the server lacks', async () => {
  await renderScreen('settings/notifications', {
    'GET /notification-preferences': { data: [{ type: 'reminders', channels: ['in_app', 'sms'] }] },
    'GET /channels': { data: { email: true, sms: false, push: true } },
  })

  await pressButton('Payment reminders')

  expect(await screen.findByRole('switch', { name: 'SMS', checked: false })).toBeDisabled()
})

it('registers the push token of the phone', async () => {
  const phone = new FakePhone('')
  phone.pushToken = 'push-1'

  const { requests } = await renderScreen('settings', { 'POST /auth/push-token': { status: 204 } }, phone)

  await waitFor(() => expect(requests.map(({ data }) => data)).toContain('{"device_token":"push-1"}'))
})

it('shows the purchased plan', async () => {
  await renderScreen('settings/plan')

  await pressButton('Professional')

  expect(await screen.findByRole('button', { name: /^Starter/ })).toBeOnTheScreen()
})

it('offers nothing to buy with the production entitlement', async () => {
  const phone = new FakePhone('')
  phone.adapters.subscriptions = subscriptions

  await renderScreen('settings/plan', {}, phone)

  await expectText('Every feature is included. There is nothing to buy.')
})
