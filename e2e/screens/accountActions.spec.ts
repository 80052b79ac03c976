import { t } from '@/lang/i18n'

import { captureScreen } from '../support/captureScreen'
import type { Preview } from '../support/Preview'

const openAccountMenu = async (preview: Preview) => {
  await preview.signIn('owner')
  const account = await preview.findFirstRow('/billing-accounts?search=nadia')
  await preview.openPath(`billing-accounts/${account.id}`)
  await preview.pressControl(t('common.moreActions'))
}

captureScreen('account-actions-menu', openAccountMenu)

captureScreen('account-actions-write-off', async (preview) => {
  await openAccountMenu(preview)
  await preview.pressControl(t('leases.settlement.writeOff'))
})

captureScreen('account-actions-deposit-refund', async (preview) => {
  await openAccountMenu(preview)
  await preview.pressControl(t('billing.deposit.refund'))
})
