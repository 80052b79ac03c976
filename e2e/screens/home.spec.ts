import { t } from '@/lang/i18n'

import { captureScreen } from '../support/captureScreen'

captureScreen('home-owner', async (preview) => {
  await preview.signIn('owner')
  await preview.openPath('home')
  await preview.showText(t('home.needsAttention'))
})

captureScreen('home-empty', async (preview) => {
  await preview.signUp()
  await preview.openPath('home')
  await preview.showText(t('properties.emptyTitle'))
})

captureScreen('home-alerts', async (preview) => {
  await preview.signIn('owner')
  await preview.openPath('alerts')
})
