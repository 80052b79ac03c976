import { screen } from '@testing-library/react-native'

import { buildPage, renderScreen } from './support/fakeApi'
import { expectText, fillField, pressButton } from './support/interactions'

const UNITS = Array.from({ length: 300 }, (_, index) => ({ id: `unit-${index + 1}`, label: `A${index + 1}` }))

const renderSharesForm = () =>
  renderScreen('properties/property-1/shares', {
    'GET /units': buildPage(UNITS),
    'POST /properties/property-1/unit-shares': { status: 204 },
  })

it('mounts the fields of 20 of 300 units', async () => {
  await renderSharesForm()

  expect(await screen.findAllByLabelText(/: area$/)).toHaveLength(20)
})

it('saves the values of every page', async () => {
  const { requests } = await renderSharesForm()
  await fillField('A1: area', '60')
  await pressButton('A281 – A300')
  await fillField('A300: area', '90')

  await pressButton('Save')
  await expectText('Saved')

  const { shares } = JSON.parse(requests.find(({ method }) => method !== 'get')?.data)
  expect(shares.filter(({ area_sqm }) => area_sqm)).toMatchObject([
    { unit: 'unit-1', area_sqm: '60' },
    { unit: 'unit-300', area_sqm: '90' },
  ])
})

it('stays on a page that has an invalid value', async () => {
  await renderSharesForm()
  await fillField('A1: area', '6.0.0')

  await pressButton('A21 – A40')

  await expectText('Enter a number.')
})
