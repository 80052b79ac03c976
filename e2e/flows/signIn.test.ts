import { waitFor } from '@testing-library/react-native'

import { chooseOption, expectText, fillField, pressButton, pressTab } from '@/__tests__/support/interactions'
import { getCurrentUser } from '@/services/generated/auth'

import {
  authorizeAs,
  createOwner,
  generateEmail,
  launchApp,
  PASSWORD,
  submitSignIn,
} from '../support/accounts'

it('leads a fresh account through a new portfolio to the add-property prompt', async () => {
  await launchApp()

  await pressButton('Create an account')
  await fillField('Your name', 'Ana Costa')
  await fillField('E-mail', generateEmail())
  await fillField('Password', PASSWORD)
  await pressButton('Create account')
  await pressButton('New portfolio')
  await fillField('Portfolio name', 'My portfolio')
  await chooseOption('Base currency', 'Euro')
  await pressButton('Create portfolio')

  await expectText('Add your first property')
  await expectText('Owner · EUR')
})

it('lists the portfolios after sign-in', async () => {
  const owner = await createOwner()
  await launchApp()

  await submitSignIn(owner)

  await expectText('Owner · Rental · EUR')
})

it('revokes the token on sign-out', async () => {
  const owner = await createOwner()
  await launchApp(owner)

  await pressTab('More')
  await pressButton('Sign out')
  await pressButton('Sign out')

  await expectText('Create an account')
  await waitFor(() => expect(getCurrentUser(authorizeAs(owner))).rejects.toMatchObject({ status: 401 }))
})
