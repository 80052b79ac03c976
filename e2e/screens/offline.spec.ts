import { t } from '@/lang/i18n'

import { captureScreen } from '../support/captureScreen'
import type { Preview } from '../support/Preview'

const TOAST_DURATION_MS = 3_200

const disconnectApp = async (preview: Preview) => {
  await preview.signIn('owner')
  const { id } = await preview.findFirstRow('/memberships')
  const lastAccountPage = preview.page.waitForResponse(
    async (response) =>
      response.url().includes('/billing-accounts') &&
      response.request().headers()['x-membership-id'] === id &&
      (await response.json()).next === null,
    { timeout: 0 },
  )
  await preview.openPath('')
  await lastAccountPage
  await preview.showText(t('billing.payment.record'))
  // No queued payment may reach the seeded data.
  await preview.failRequests('/payments', 'offline')
  await preview.page.context().setOffline(true)
}

const openPayment = async (preview: Preview, payerIndex: number) => {
  await preview.pressControl(t('billing.payment.record'))
  await preview.showText(t('billing.payment.whoPaid'))
  await preview.page.getByRole('button', { name: / · / }).nth(payerIndex).click()
}

const queuePayments = async (preview: Preview, count: number) => {
  for (let index = 0; index < count; index++) {
    await openPayment(preview, index)
    await preview.pressControl(new RegExp(`^${t('billing.payment.recordAmount', { amount: '.*\\d.*' })}$`))
  }
  await preview.page.waitForTimeout(TOAST_DURATION_MS)
}

captureScreen('offline-home', async (preview) => {
  await disconnectApp(preview)
  await queuePayments(preview, 1)
})

captureScreen('offline-payers', async (preview) => {
  await disconnectApp(preview)
  await queuePayments(preview, 1)
  await preview.pressControl(t('billing.payment.record'))
})

captureScreen('offline-payment', async (preview) => {
  await disconnectApp(preview)
  await queuePayments(preview, 1)
  await openPayment(preview, 0)
})

const showRejectedWrite = async (preview: Preview) => {
  const { page } = preview
  await disconnectApp(preview)
  await queuePayments(preview, 3)
  const json = { errors: [{ code: 'permission_denied', detail: t('common.states.denied'), attr: null }] }
  await page.route(
    '**/api/v1/payments',
    (route) => route.fulfill({ status: 403, json, headers: { 'Access-Control-Allow-Origin': '*' } }),
    { times: 1 },
  )
  await preview.pressControl(t('offline.banner.queuedCount', { count: 3 }))
  await preview.pressControl(t('offline.sendNow'))
  await preview.showText(t('offline.editAndRetry'))
  await page.waitForTimeout(2 * TOAST_DURATION_MS)
}

captureScreen('offline-queue', showRejectedWrite)

captureScreen('offline-queue-discard', async (preview) => {
  await disconnectApp(preview)
  await queuePayments(preview, 1)
  await preview.pressControl(t('offline.banner.queuedCount', { count: 1 }))
  await preview.pressControl(new RegExp(`${t('offline.statuses.queued')}$`))
})

captureScreen('offline-queue-empty', async (preview) => {
  await preview.signIn('owner')
  await preview.openPath('queue')
})

captureScreen('offline-sign-out', async (preview) => {
  await disconnectApp(preview)
  await queuePayments(preview, 1)
  await preview.page.getByLabel(t('navigation.more'), { exact: true }).click()
  await preview.pressControl(t('auth.signOut'))
})
