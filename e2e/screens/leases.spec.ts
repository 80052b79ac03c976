import { t } from '@/lang/i18n'

import { captureScreen } from '../support/captureScreen'
import type { Preview } from '../support/Preview'

const openAs = async (preview: Preview, login: string, path: string, listPath?: string) => {
  await preview.signIn(login)
  await preview.openPath(listPath ? path.replace(':id', (await preview.findFirstRow(listPath)).id) : path)
}

const openLease = (preview: Preview, status: string, path = 'leases/:id') =>
  openAs(preview, 'owner', path, `/leases?status=${status}`)

/** Fills the builder up to the step at `lastIndex`, for a home in England in a new portfolio. */
const fillBuilder = async (preview: Preview, lastIndex: number) => {
  await preview.signUp()
  const property = await preview.callApi('/properties', {
    name: 'Elm House',
    kind: 'residential',
    currency: 'GBP',
    jurisdiction: 'GB-ENG',
  })
  const tenant = await preview.callApi('/members', { display_name: 'Priya Shah', role: 'tenant' })
  const unit = await preview.callApi('/units', {
    property: property.id,
    label: '2A',
    tenant_member: tenant.id,
  })
  const [clause] = await preview.callApi('/clauses/starter-set', {})
  await preview.openPath(`leases/new?unitId=${unit.id}`)
  const steps = [
    async () => {
      await preview.pressControl(t('leases.builder.addTenant'))
      await preview.fillField(t('leases.builder.otherTenant', { number: 2 }), 'Dev Shah')
    },
    () => preview.page.getByText(t('leases.builder.months', { count: 12 })).click(),
    async () => {
      await preview.fillField(t('charges.kinds.rent'), '1300')
      await preview.fillField(t('leases.deposit'), '2600')
      await preview.showText(t('leases.rules.source'))
    },
    async () => {
      await preview.pressControl(t('charges.lateFee.enable'), 'switch')
      await preview.fillField(t('charges.lateFee.value'), '5')
      await preview.showText(t('leases.rules.source'))
    },
    () => preview.pressControl(clause.title),
    () => preview.showText(t('leases.builder.steps.preview')),
  ]
  for (const [index, fillStep] of steps.slice(0, lastIndex + 1).entries()) {
    if (index > 0) {
      await preview.pressControl(t('leases.builder.next'))
    }
    await fillStep()
  }
}

for (const [index, name] of ['parties', 'dates', 'rent', 'late-fee', 'clauses', 'preview'].entries()) {
  captureScreen(`leases-builder-${index + 1}-${name}`, (preview) => fillBuilder(preview, index))
}

captureScreen('leases-list', (preview) => openAs(preview, 'owner', 'leases'))

captureScreen('leases-empty', async (preview) => {
  await preview.signUp()
  await preview.openPath('leases')
})

for (const status of ['draft', 'expiring', 'ended']) {
  captureScreen(`leases-detail-${status}`, (preview) => openLease(preview, status))
}

captureScreen('leases-activate', async (preview) => {
  await openLease(preview, 'draft', 'leases/:id/activate')
  await preview.showText(t('billing.statuses.scheduled'))
})

for (const action of ['renew', 'end'] as const) {
  captureScreen(`leases-${action}`, async (preview) => {
    await openLease(preview, 'expiring')
    await preview.pressControl(t(`leases.${action}.action`))
  })
}

captureScreen('leases-settlement', async (preview) => {
  await openLease(preview, 'expired', 'leases/:id/settle')
  await preview.pressControl(t('leases.settlement.addDeduction'))
  await preview.fillField(t('charges.kind'), 'Carpet cleaning')
  await preview.fillField(t('billing.amount'), '120')
  await preview.showText('Carpet cleaning')
})

captureScreen('leases-clause-library', (preview) => openAs(preview, 'owner', 'clauses'))

captureScreen('leases-unit', async (preview) => {
  await openAs(preview, 'owner', 'units/:id', '/units?search=nadia')
  await preview.showText(t('leases.add'))
})

captureScreen('leases-tenant-dues', async (preview) => {
  await openAs(preview, 'tenant', 'dues')
  await preview.showText(t('leases.yours'))
  await preview.showText(t('documents.yours'))
})

captureScreen('leases-tenant', (preview) => openAs(preview, 'tenant', 'leases/:id', '/leases'))

captureScreen('leases-documents', async (preview) => {
  await openAs(preview, 'owner', 'leases')
  await preview.pressControl(t('documents.title'), 'tab')
})

captureScreen('leases-documents-property', async (preview) => {
  await openAs(preview, 'owner', 'properties/:id', '/properties?search=mill')
  await preview.pressControl(t('documents.title'), 'tab')
})

captureScreen('leases-document', (preview) =>
  openAs(preview, 'owner', 'documents/:id', '/documents?search=gas'),
)

captureScreen('leases-document-form', (preview) =>
  openAs(preview, 'owner', 'documents/new?unitId=:id', '/units?search=nadia'),
)
