import { waitFor } from '@testing-library/react-native'

import { buildError, renderScreen } from './support/fakeApi'
import { expectText, pressButton } from './support/interactions'

const EXPORT_URL = 'https://lintel.example.com/api/v1/exports/signed'

it.each([
  ['Download in the browser', 'openedUrls'],
  ['Copy the download link', 'copiedTexts'],
] as const)('hands the export link to the phone on "%s"', async (label, recordedCalls) => {
  const { phone } = await renderScreen('settings', { 'POST /exports': { data: { url: EXPORT_URL } } })
  await pressButton('Export all data')

  await pressButton(label)

  await waitFor(() => expect(phone[recordedCalls]).toEqual([EXPORT_URL]))
})

it('shows why an export was refused', async () => {
  await renderScreen('settings', { 'POST /exports': buildError(429, 'Too many requests.') })
  await pressButton('Export all data')

  await pressButton('Download in the browser')

  await expectText('Too many requests.')
})
