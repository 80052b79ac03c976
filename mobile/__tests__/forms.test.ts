import { screen } from '@testing-library/react-native'

import { buildError, renderScreen } from './support/fakeApi'
import { expectText, fillField, pressButton } from './support/interactions'
import { openLink } from './support/renderApp'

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
