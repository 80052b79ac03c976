import { t } from '@/lang/i18n'

import { captureScreen } from '../support/captureScreen'

captureScreen('portfolios-picker', async (preview) => {
  await preview.signIn('owner', null)
  await preview.openPath('')
})

captureScreen('portfolios-picker-empty', async (preview) => {
  await preview.signUp(null)
  await preview.openPath('')
})

captureScreen('portfolios-switch', async (preview) => {
  await preview.signIn('owner')
  await preview.openPath('home')
  await preview.pressControl(`Riverside Holdings, ${t('portfolios.switch')}`)
})

captureScreen('portfolios-new', async (preview) => {
  await preview.signIn('owner')
  await preview.openPath('portfolios/new')
})

captureScreen('portfolios-currency-picker', async (preview) => {
  await preview.signIn('owner')
  await preview.openPath('portfolios/new')
  await preview.pressControl(t('portfolios.baseCurrency'))
})

captureScreen('portfolios-more', async (preview) => {
  await preview.signIn('owner')
  await preview.openPath('more')
})

captureScreen('portfolios-sign-out', async (preview) => {
  await preview.signIn('owner', null)
  await preview.openPath('')
  await preview.pressControl(t('auth.signOut'))
})

captureScreen('portfolios-export', async (preview) => {
  await preview.signIn('owner')
  await preview.openPath('settings')
  await preview.pressControl(t('settings.export.title'))
})
