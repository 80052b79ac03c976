import { screen } from '@testing-library/react-native'

import { MAX_UPLOAD_BYTES } from '@/services/uploadLimit'

import { renderScreen } from './support/fakeApi'
import { expectText, pressButton } from './support/interactions'
import type { FakePhone } from '../../dev/app/fakes/FakePhone'

const MESSAGE = 'This file is too large. Choose one of up to 25 MB.'

const chooseFile = async (phone: FakePhone, label: string, name: string, byteCount: number) => {
  phone.pickedDocument = phone.addFile(name, 'application/pdf', new Uint8Array(byteCount))
  await pressButton(label)
}

it.each([
  ['documents/new', 'File'],
  ['expenses/new', 'File'],
  ['bank-imports/new', 'Bank statement'],
  ['unit-imports/new', 'Spreadsheet'],
])('names the limit when an oversized file is chosen in %s', async (path, label) => {
  const { phone } = await renderScreen(path)

  await chooseFile(phone, label, 'scan.pdf', MAX_UPLOAD_BYTES + 1)

  await expectText(MESSAGE)
})

it('accepts a file of exactly the limit', async () => {
  const { phone } = await renderScreen('exchange-rates')
  await pressButton('Import rates')

  await chooseFile(phone, 'Rates file', 'rates.csv', MAX_UPLOAD_BYTES)

  await expectText('rates.csv')
})

it('keeps the earlier file when an oversized one is chosen', async () => {
  const { phone } = await renderScreen('documents/new')
  await chooseFile(phone, 'File', 'lease.pdf', 10)
  await expectText('lease.pdf')

  await chooseFile(phone, 'File', 'scan.pdf', MAX_UPLOAD_BYTES + 1)
  await expectText(MESSAGE)

  expect(screen.getByText('lease.pdf')).toBeOnTheScreen()
})
