import { screen } from '@testing-library/react-native'

import { buildError, buildPage, renderScreen } from './support/fakeApi'
import { chooseOption, expectText, fillField, pressButton } from './support/interactions'
import { renderApp } from './support/renderApp'
import type { FakePhone } from '../../dev/app/fakes/FakePhone'

const DESCRIPTION = 'The tap drips.'

const openRequestForm = async () => {
  const { phone } = await renderScreen('work-orders/new', {
    'GET /units': buildPage([
      { id: 'unit-1', label: '3B', property: 'property-1', property_name: 'Mill Court' },
    ]),
    'GET /properties/property-1': { data: { id: 'property-1', name: 'Mill Court', kind: 'residential' } },
    'POST /media': buildError(400, 'Files can be up to 25 MB.', 'file'),
  })
  await fillField('What is wrong?', DESCRIPTION)
  return phone
}

const pickPhotos = async (phone: FakePhone, photoCount: number) => {
  phone.photos.libraryPhotos = Array.from({ length: photoCount }, () =>
    phone.addFile('tap.jpg', 'image/jpeg', 'jpeg'),
  )
  await pressButton('Library')
}

it('keeps six photos and explains why the seventh is left out', async () => {
  await pickPhotos(await openRequestForm(), 7)

  await expectText(/You can add up to 6 photos/)
  expect(screen.getAllByRole('button', { name: /^Remove photo/ })).toHaveLength(6)
})

it('leaves out a file that is not a photo', async () => {
  const phone = await openRequestForm()
  phone.photos.libraryPhotos = [phone.addFile('lease.pdf', 'application/pdf', '%PDF')]

  await pressButton('Library')

  await expectText(/it is not a photo/)
  expect(screen.getByDisplayValue(DESCRIPTION)).toBeOnTheScreen()
})

it('keeps the draft and its photo across a restart when the server refuses an oversized file', async () => {
  const phone = await openRequestForm()
  await chooseOption('Kind of problem', 'Plumbing')
  await pickPhotos(phone, 1)
  await expectText('1/6')
  await pressButton('Send request')
  await expectText('Files can be up to 25 MB.')

  await screen.unmount()
  await renderApp(phone)

  expect(await screen.findByDisplayValue(DESCRIPTION)).toBeOnTheScreen()
  await expectText('1/6')
})

it.each([
  ['Open Settings', ['app-settings:']],
  ['Continue without photos', []],
])('offers "%s" when camera access is denied', async (label, expectedUrls) => {
  const phone = await openRequestForm()
  phone.photos.isCameraPermitted = false
  await pressButton('Camera')

  await pressButton(label)

  expect(phone.openedUrls).toEqual(expectedUrls)
  expect(screen.queryByText('Camera access is off')).not.toBeOnTheScreen()
})
