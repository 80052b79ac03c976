import { t } from '@/lang/i18n'

import { captureScreen } from '../support/captureScreen'
import type { Preview } from '../support/Preview'

const openAccounts = async (preview: Preview, path = 'accounts') => {
  await preview.signIn('owner')
  await preview.openPath(path)
}

const openFirstRecord = async (preview: Preview, resource: string, query: string) => {
  await preview.signIn('owner')
  await preview.openPath(`${resource}/${(await preview.findFirstRow(`/${resource}?${query}`)).id}`)
}

const PATHS = {
  home: 'home',
  profit: 'accounts',
  collections: 'accounts/collections',
  'rent-roll': 'accounts/rent-roll',
  deposits: 'accounts/deposits',
  'expense-new': 'expenses/new',
  recurring: 'expenses/recurring',
  rates: 'exchange-rates',
}

for (const [name, path] of Object.entries(PATHS)) {
  captureScreen(`accounts-${name}`, (preview) => openAccounts(preview, path))
}

for (const segment of ['ledger', 'arrears', 'more'] as const) {
  captureScreen(`accounts-${segment}`, async (preview) => {
    await openAccounts(preview)
    await preview.pressControl(t(`accounts.segments.${segment}`), 'tab')
  })
}

captureScreen('accounts-profit-categories', async (preview) => {
  await openAccounts(preview)
  await preview.showText(t('accounts.notProfit'))
})

captureScreen('accounts-empty', async (preview) => {
  await preview.signUp()
  await preview.openPath('accounts')
})

captureScreen('accounts-statement', async (preview) => {
  await openAccounts(preview)
  await preview.pressControl(t('reports.statement'))
})

captureScreen('accounts-closing', async (preview) => {
  await openAccounts(preview)
  await preview.pressControl(t('accounts.segments.more'), 'tab')
  await preview.pressControl(new RegExp(t('accounts.closing.title')))
})

for (const action of ['add', 'import'] as const) {
  captureScreen(`accounts-rates-${action}`, async (preview) => {
    await openAccounts(preview, 'exchange-rates')
    await preview.showText(t('accounts.rates.missing'))
    await preview.pressControl(t(`accounts.rates.${action}`))
  })
}

captureScreen('accounts-expense', (preview) => openFirstRecord(preview, 'expenses', 'is_recurring=true'))

captureScreen('accounts-property', async (preview) => {
  await openFirstRecord(preview, 'properties', 'search=kings')
  await preview.pressControl(t('accounts.finances'), 'tab')
})

captureScreen('accounts-unit', async (preview) => {
  await openFirstRecord(preview, 'units', 'search=nadia')
  await preview.showText(t('accounts.names.expense'))
})

captureScreen('accounts-search', async (preview) => {
  await openAccounts(preview, 'home')
  await preview.pressControl(t('common.search'))
  await preview.showText(t('search.startTitle'))
  await preview.fillField(t('common.search'), 'nadia')
  await preview.showText(t('search.types.member'))
})
