import { t } from '@/lang/i18n'

import { captureScreen } from '../support/captureScreen'
import type { Preview } from '../support/Preview'

const openBilling = async (preview: Preview, path = 'billing') => {
  await preview.signIn('owner')
  await preview.openPath(path)
}

/** Opens `path` with `:id` replaced by the id of the first row of `listPath`. */
const openFirstRow = async (preview: Preview, listPath: string, path: string) => {
  await preview.signIn('owner')
  await preview.openPath(path.replace(':id', (await preview.findFirstRow(listPath)).id))
}

captureScreen('billing-invoices', openBilling)

for (const segment of ['payments', 'charges'] as const) {
  captureScreen(`billing-${segment}`, async (preview) => {
    await openBilling(preview)
    await preview.pressControl(t(`billing.${segment}`), 'tab')
  })
}

captureScreen('billing-empty', async (preview) => {
  await preview.signUp()
  await preview.openPath('billing')
})

captureScreen('billing-invoice', (preview) =>
  openFirstRow(preview, '/invoices?status=overdue&search=nadia', 'invoices/:id'),
)

captureScreen('billing-invoice-void', async (preview) => {
  await openFirstRow(preview, '/invoices?status=overdue&search=nadia', 'invoices/:id')
  await preview.pressControl(t('common.moreActions'))
  await preview.pressControl(t('billing.detail.void'))
})

captureScreen('billing-adjustment', (preview) =>
  openFirstRow(preview, '/invoices?status=overdue&search=bakery', 'invoices/:id/adjust'),
)

captureScreen('billing-account', (preview) =>
  openFirstRow(preview, '/billing-accounts?search=nadia', 'billing-accounts/:id'),
)

captureScreen('billing-payment-payer', (preview) => openBilling(preview, 'payments/new'))

captureScreen('billing-payment-form', async (preview) => {
  await openBilling(preview, 'payments/new')
  await preview.pressControl('Nadia Karim')
  await preview.fillField(t('billing.amount'), '1000')
  await preview.showText(t('billing.statuses.partial'))
})

captureScreen('billing-receipt', (preview) =>
  openFirstRow(preview, '/payments?search=nadia', 'payments/:id?isNew=true'),
)

captureScreen('billing-refund', async (preview) => {
  await preview.signUp()
  const property = await preview.callApi('/properties', { name: 'Elm Street', kind: 'residential' })
  const unit = await preview.callApi('/units', { property: property.id, label: '12' })
  const payment = await preview.callApi('/payments', {
    unit: unit.id,
    amount: '250',
    date: '2026-12-01',
    method: 'cash',
  })
  await preview.openPath(`billing-accounts/${payment.billing_account}`)
  await preview.pressControl(t('billing.refund.action'))
})

captureScreen('charges-detail', (preview) =>
  openFirstRow(preview, '/charge-schedules?search=nadia', 'charges/:id'),
)

captureScreen('charges-change', (preview) =>
  openFirstRow(preview, '/charge-schedules?search=nadia', 'charges/:id/change'),
)

captureScreen('charges-new', async (preview) => {
  await openFirstRow(preview, '/properties?search=mill', 'charges/new?propertyId=:id')
  await preview.pressControl(t('charges.occupiedUnits'))
  await preview.fillField(t('charges.amountPerUnit'), '950')
})

captureScreen('charges-new-preview', async (preview) => {
  await openFirstRow(preview, '/units?search=mill+1D', 'charges/new?unitId=:id')
  await preview.fillField(t('billing.amount'), '1000')
  await preview.pressControl(t('charges.lateFee.enable'), 'switch')
  await preview.fillField(t('charges.lateFee.value'), '5')
  await preview.showText(t('charges.preview.title'))
})

captureScreen('charges-raise-rents', async (preview) => {
  await openFirstRow(preview, '/properties?search=mill', 'properties/:id/raise-rents')
  await preview.fillField(t('charges.increase.percent'), '3')
})

captureScreen('charges-property-late-fee', async (preview) => {
  await openFirstRow(preview, '/properties?search=mill', 'properties/:id')
  await preview.pressControl(t('common.moreActions'))
  await preview.pressControl(t('charges.lateFee.setForAll'))
})
