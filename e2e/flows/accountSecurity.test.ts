import { act, screen, waitFor } from '@testing-library/react-native'
import { AppState, type AppStateStatus } from 'react-native'

import { expectText, fillField, pressButton, pressSegment } from '@/__tests__/support/interactions'
import { openLink } from '@/__tests__/support/renderApp'
import { getCurrentUser, updateCurrentUser } from '@/services/generated/auth'

import { authorizeAs, createUser, launchApp, PASSWORD, submitSignIn } from '../support/accounts'
import { readEmailCode, readSmsCode } from '../support/messages'

const FIRST_SCREEN_TEXT = 'Welcome to Lintel'

const emitAppState = (state: AppStateStatus) =>
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state)))

const createLockedUser = async () => {
  const session = await createUser()
  return { ...session, user: await updateCurrentUser({ biometric_enabled: true }, authorizeAs(session)) }
}

beforeEach(() => void jest.mocked(AppState.addEventListener).mockClear())

it('signs in with a code after confirming the phone number', async () => {
  const phoneNumber = `+4474${String(Date.now()).slice(-7)}1`
  await launchApp(await createUser(), 'settings/phone')
  await fillField('Phone number', phoneNumber)
  await fillField('Password', PASSWORD)
  await pressButton('Send code')
  await fillField('Six-digit code', await readSmsCode(phoneNumber, 0))
  await pressButton('Confirm')
  await pressButton('Sign out')
  await pressButton('Sign out')

  await pressSegment('Phone code')
  await fillField('Phone number', phoneNumber)
  await pressButton('Send code')
  await fillField('Six-digit code', await readSmsCode(phoneNumber, 1))
  await pressButton('Sign in')

  await expectText(FIRST_SCREEN_TEXT)
})

it('resets a forgotten password through the e-mailed link', async () => {
  const { user } = await createUser()
  const phone = await launchApp()
  await fillField('E-mail', user.email)
  await pressButton('Forgot password?')
  await pressButton('Send link')

  await openLink(phone, `reset-password?code=${await readEmailCode(user.email, 'Choose a new password')}`)
  await fillField('New password', 'another long password')
  await pressButton('Change password')

  await expectText(FIRST_SCREEN_TEXT)
})

it('confirms the e-mail through its link', async () => {
  const session = await createUser()

  await launchApp(
    session,
    `verify-email?code=${await readEmailCode(session.user.email, 'Confirm your e-mail')}`,
  )

  await expectText('E-mail confirmed')
})

it('offers biometric unlock after the first sign-in', async () => {
  const session = await createUser()
  const phone = await launchApp()
  phone.biometrics.isEnrolled = true

  await submitSignIn(session)
  await pressButton('Turn on')

  await waitFor(async () => expect((await getCurrentUser(authorizeAs(session))).biometric_enabled).toBe(true))
})

it('stays locked after a wrong password', async () => {
  await launchApp(await createLockedUser())

  await fillField('Password', 'wrong password')
  await pressButton('Unlock')
  await expectText('The password is not right.')
  expect(screen.queryByText(FIRST_SCREEN_TEXT)).toBeNull()
})

it('falls back to the password when biometric unlock fails on a cold start', async () => {
  await launchApp(await createLockedUser())

  await fillField('Password', PASSWORD)
  await pressButton('Unlock')
  await expectText(FIRST_SCREEN_TEXT)
})

it('unlocks with a matching fingerprint', async () => {
  const phone = await launchApp(await createLockedUser())
  await expectText('Unlock Lintel')
  phone.biometrics.isEnrolled = true

  await pressButton('Use face or fingerprint')

  await expectText(FIRST_SCREEN_TEXT)
})

it.each([
  [30_000, FIRST_SCREEN_TEXT],
  [60_000, 'Unlock Lintel'],
])('after %i ms in the background shows "%s"', async (durationMs, expectedText) => {
  const session = await createLockedUser()
  await launchApp()
  await submitSignIn(session)
  await expectText(FIRST_SCREEN_TEXT)

  await emitAppState('background')
  const clock = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + durationMs)
  await emitAppState('active')
  clock.mockRestore()

  await expectText(expectedText)
})
