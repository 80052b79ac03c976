import { t } from '@/lang/i18n'

import { captureScreen } from '../support/captureScreen'
import type { Preview } from '../support/Preview'

const openAssociation = async (preview: Preview, labels: (string | RegExp)[]) => {
  await preview.signIn('treasurer')
  await preview.openPath('association')
  for (const label of labels) {
    await preview.pressControl(label)
  }
}

// The controls to press.
const SCREENS = {
  overview: [],
  shares: [t('associations.setup.shares')],
  people: [t('associations.setup.people'), /Cedar Park 1B/],
  fund: [t('home.view')],
  'fund-settings': [t('home.view'), t('associations.fund.settings')],
  bill: ['Water'],
  'bill-form': ['Water', t('common.moreActions'), t('associations.bills.next')],
}
for (const [name, labels] of Object.entries(SCREENS)) {
  captureScreen(`association-${name}`, (preview) => openAssociation(preview, labels))
}

captureScreen('association-budget-form', async (preview) => {
  await openAssociation(preview, [t('associations.budget.add')])
  await preview.showText(t('associations.unitParts'))
})

captureScreen('association-budget', async (preview) => {
  await preview.signIn('treasurer')
  await preview.openPath(`budgets/${(await preview.findFirstRow('/budgets')).id}`)
})

captureScreen('association-calculation', async (preview) => {
  await preview.signIn('unitowner')
  await preview.openPath(
    `invoices/${(await preview.findFirstRow('/invoices?kind=utility&status=overdue')).id}`,
  )
  await preview.showText(t('associations.calculation.result'))
})

captureScreen('association-empty', async (preview) => {
  await preview.signUp('association')
  await preview.callApi('/properties', { name: 'Elm House', kind: 'residential' })
  await preview.openPath('association')
})
