import { t } from '@/lang/i18n'

import { buildError, buildPage, renderScreen } from './support/fakeApi'
import { expectText, pressButton } from './support/interactions'

const requestRefusedDownload = async (body: string, contentType: string) => {
  const data = Uint8Array.from(new TextEncoder().encode(body)).buffer
  await renderScreen('unit-imports/new', {
    'GET /properties': buildPage([]),
    'GET /unit-imports/template.xlsx': { status: 429, data, headers: { 'content-type': contentType } },
  })
  await pressButton(t('imports.units.template'))
}

it('shows why a download was refused', async () => {
  await requestRefusedDownload(JSON.stringify(buildError(429, 'Too many requests.').data), 'application/json')

  await expectText('Too many requests.')
})

it("shows the general error for a proxy's error page", async () => {
  await requestRefusedDownload('<h1>429</h1>', 'text/html')

  await expectText(t('common.states.error'))
})
