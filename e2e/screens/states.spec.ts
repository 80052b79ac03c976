import { t } from '@/lang/i18n'

import { captureScreen } from '../support/captureScreen'

const FAILURES = { loading: 'pending', offline: 'offline', error: 500, denied: 403 } as const

for (const [name, failure] of Object.entries(FAILURES)) {
  captureScreen(`states-${name}`, async (preview) => {
    await preview.signIn('owner')
    await preview.failRequests('/properties', failure)
    await preview.openPath('properties')
    await preview.showText(t('navigation.properties'))
  })
}

captureScreen('states-no-results', async (preview) => {
  await preview.signIn('owner')
  await preview.openPath('properties')
  await preview.fillField(t('common.search'), 'Castle')
  await preview.showText(t('common.states.noResultsTitle'))
})
