import { t } from '@/lang/i18n'

import { captureScreen } from '../support/captureScreen'
import type { Preview } from '../support/Preview'

const STATEMENT = `Date,Payer,Description,Amount,Currency
2026-06-01,Nadia Karim,Rent June flat 3B,1000.00,EUR
2026-06-02,Quay Bakery,Shop rent,1722.00,EUR
2026-06-15,City Water,Direct debit 40417,-212.40,EUR`
const RENT_ROLL = `Property,Unit,Tenant,Lease start,Rent,Deposit,Balance
Mill Court,1A,Tomás Ferreira,2025-03-01,1000,2000,630
Mill Court,1B,Mei Lin,2024-09-15,950,1900,-50
Mill Court,2A,,,,,
Total,,,,1950,3900,580`

const chooseFile = async (preview: Preview, kind: 'bank' | 'unit', content: string) => {
  await preview.signUp()
  await preview.openPath(`${kind}-imports/new`)
  const fileChooser = preview.page.waitForEvent('filechooser')
  await preview.pressControl(t(kind === 'bank' ? 'banking.statement' : 'imports.units.file'))
  const response = preview.page.waitForResponse(/preview$/)
  await (await fileChooser).setFiles({ name: 'June.csv', mimeType: 'text/csv', buffer: Buffer.from(content) })
  await response
  await preview.page.locator('[aria-busy="true"]').first().waitFor({ state: 'hidden' })
}

const openLine = async (preview: Preview, query: string, suffix = '') => {
  await preview.signIn('owner')
  await preview.openPath(`bank-lines/${(await preview.findFirstRow(`/bank-lines?${query}`)).id}${suffix}`)
}

captureScreen('imports-bank-segment', async (preview) => {
  await preview.signIn('owner')
  await preview.openPath('billing')
  await preview.pressControl(t('banking.title'), 'tab')
})

captureScreen('imports-bank-empty', async (preview) => {
  await preview.signUp()
  await preview.openPath('bank-lines')
})

captureScreen('imports-bank-statements', async (preview) => {
  await preview.signIn('owner')
  await preview.openPath('bank-imports')
})

captureScreen('imports-bank-statement', async (preview) => {
  await preview.signIn('owner')
  await preview.openPath(`bank-imports/${(await preview.findFirstRow('/bank-imports')).id}`)
})

captureScreen('imports-bank-likely-matches', async (preview) => {
  await preview.signIn('owner')
  await preview.openPath(`bank-imports/${(await preview.findFirstRow('/bank-imports')).id}/likely-matches`)
})

captureScreen('imports-bank-preview', (preview) => chooseFile(preview, 'bank', STATEMENT))
captureScreen('imports-bank-questions', (preview) =>
  chooseFile(preview, 'bank', 'Date;Amount\n03/04/2026;1,234'),
)
captureScreen('imports-bank-columns', (preview) =>
  chooseFile(preview, 'bank', STATEMENT.replace(/.*/, 'Päivä,Maksaja,Viesti,Määrä,Valuutta')),
)
captureScreen('imports-bank-refused', (preview) => chooseFile(preview, 'bank', '%PDF-1.7'))

captureScreen('imports-line-suggestion', (preview) => openLine(preview, 'search=sorry'))
captureScreen('imports-line-recorded', (preview) => openLine(preview, 'group=to_review&search=rent+rf'))
captureScreen('imports-line-matched', (preview) => openLine(preview, 'search=advance'))
captureScreen('imports-line-split', (preview) => openLine(preview, 'search=claim', '/split'))
captureScreen('imports-line-expense', async (preview) => {
  await openLine(preview, 'search=water')
  await preview.pressControl(t('banking.book.expense'))
})

captureScreen('imports-units-start', async (preview) => {
  await preview.signUp()
  await preview.openPath('unit-imports/new')
})

captureScreen('imports-units-preview', (preview) => chooseFile(preview, 'unit', RENT_ROLL))
captureScreen('imports-units-errors', (preview) =>
  chooseFile(preview, 'unit', 'Unit,Tenant,Rent\n1A,Mei Lin,95O\n1A,Ana Costa,900'),
)

captureScreen('imports-units-completed', async (preview) => {
  await chooseFile(preview, 'unit', RENT_ROLL)
  await preview.pressControl(t('imports.units.submit', { count: 3 }))
  await preview.showText(t('imports.units.nobodyInvited'))
})

for (const status of ['running', 'failed']) {
  captureScreen(`imports-units-${status}`, async (preview) => {
    const json = {
      status,
      file_name: 'Units.xlsx',
      total_count: 2400,
      processed_count: 1500,
      error_message: t('common.states.error'),
    }
    await preview.signIn('owner')
    await preview.page.route('**/api/v1/unit-imports/*', (route) =>
      route.fulfill({ json, headers: { 'Access-Control-Allow-Origin': '*' } }),
    )
    await preview.openPath(`unit-imports/${crypto.randomUUID()}`)
  })
}
