import { t } from '@/lang/i18n'

import { captureScreen } from '../support/captureScreen'
import type { Preview } from '../support/Preview'

const openPlan = async (preview: Preview, label: string) => {
  await preview.signIn('developer')
  const plan = await preview.findFirstRow(`/payment-plans?search=${label}`)
  await preview.openPath(`payment-plans/${plan.id}`)
}

// The segment and the controls to press.
const LIST_SCREENS = {
  list: [t('sales.segments.sales')],
  available: [t('sales.segments.sales'), t('sales.available')],
  milestones: [t('sales.segments.milestones')],
  'milestone-complete': [t('sales.segments.milestones'), 'Completion', t('sales.milestones.complete')],
  templates: [t('sales.segments.templates')],
  form: [t('sales.segments.sales'), t('sales.available'), 'Tower B 1104', 'Off-plan 10/40/50'],
}
for (const [name, [segment, ...labels]] of Object.entries(LIST_SCREENS)) {
  captureScreen(`sales-${name}`, async (preview) => {
    await preview.signIn('developer')
    await preview.openPath('payment-plans')
    await preview.pressControl(segment, 'tab')
    for (const label of labels) {
      await preview.pressControl(label)
    }
  })
}

// The unit's label and the controls to press.
const PLAN_SCREENS = {
  plan: ['1204'],
  'plan-overdue': ['303'],
  'plan-cancelled': ['1102'],
  'plan-handover': ['302', t('sales.handOver')],
  'plan-edit': ['1204', t('sales.edit')],
  'plan-cancel': ['1204', t('common.moreActions'), t('sales.cancellation.title')],
}
for (const [name, [unitLabel, ...labels]] of Object.entries(PLAN_SCREENS)) {
  captureScreen(`sales-${name}`, async (preview) => {
    await openPlan(preview, unitLabel)
    for (const label of labels) {
      await preview.pressControl(label)
    }
  })
}

captureScreen('sales-dues', async (preview) => {
  await preview.signIn('buyer')
  await preview.openPath('dues')
  await preview.showText(t('sales.plan'))
})

captureScreen('sales-empty', async (preview) => {
  await preview.signUp('developer')
  await preview.openPath('payment-plans')
})
