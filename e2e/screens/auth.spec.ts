import { t } from '@/lang/i18n'

import { captureScreen } from '../support/captureScreen'

captureScreen('auth-sign-in', (preview) => preview.openPath(''))

captureScreen('auth-sign-up-errors', async (preview) => {
  await preview.openPath('sign-up')
  await preview.fillField(t('auth.email'), 'ana@')
  await preview.pressControl(t('auth.submitAccount'))
})
