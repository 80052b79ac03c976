import { expect } from '@playwright/test'
import path from 'node:path'

import { t } from '@/lang/i18n'

import { captureScreen } from '../support/captureScreen'
import type { Preview } from '../support/Preview'

const LEAK = 'Leak under kitchen sink'
const RADIATOR = 'Bedroom radiator is cold'
const WINDOW = 'Cracked living room window'
const BASIN = 'Basin drains slowly'

const openOrder = async (preview: Preview, login: string, title: string) => {
  await preview.signIn(login)
  const { results } = await preview.callApi('/work-orders')
  const order = results.find((row: { title: string }) => row.title === title)
  await preview.openPath(`work-orders/${order.id}`)
  await preview.page.getByRole('heading', { name: t('maintenance.timeline') }).waitFor()
}

// The login, the path and the controls to press.
const SCREENS = {
  list: ['manager', 'maintenance'],
  jobs: ['vendor', 'jobs'],
  requests: ['tenant', 'requests'],
  camera: ['tenant', 'work-orders/new', t('photos.camera')],
  'form-errors': ['manager', 'work-orders/new', t('maintenance.form.send')],
}
for (const [name, [login, screenPath, ...labels]] of Object.entries(SCREENS)) {
  captureScreen(`maintenance-${name}`, async (preview) => {
    await preview.signIn(login)
    await preview.openPath(screenPath)
    for (const label of labels) {
      await preview.pressControl(label)
    }
  })
}

// The login, the order's title and the controls to press.
const ORDER_SCREENS = {
  'order-quoting': ['manager', LEAK],
  'order-stalled': ['manager', 'Stair light flickers'],
  'order-done': ['manager', BASIN],
  'order-closed': ['coowner', 'No hot water'],
  'order-menu': ['manager', WINDOW, t('common.moreActions')],
  'order-ask': ['manager', WINDOW, t('maintenance.actions.request_quotes')],
  'order-sla': ['manager', WINDOW, t('common.moreActions'), t('maintenance.actions.change_sla')],
  'order-close': ['manager', BASIN, t('maintenance.actions.close')],
  'order-comment': ['manager', RADIATOR, t('maintenance.actions.comment')],
  request: ['tenant', RADIATOR],
  job: ['vendor', RADIATOR],
  'job-quote': ['vendor', 'Toilet keeps running', t('maintenance.quotes.send')],
  'job-complete': ['vendor', RADIATOR, t('maintenance.actions.complete')],
}
for (const [name, [login, title, ...labels]] of Object.entries(ORDER_SCREENS)) {
  captureScreen(`maintenance-${name}`, async (preview) => {
    await openOrder(preview, login, title)
    for (const label of labels) {
      await preview.pressControl(label)
    }
  })
}

captureScreen('maintenance-empty', async (preview) => {
  await preview.signUp()
  await preview.openPath('maintenance')
})

captureScreen('maintenance-form', async (preview) => {
  await preview.signIn('tenant')
  await preview.openPath('work-orders/new')
  await preview.pressControl(t('maintenance.form.category'))
  await preview.pressControl(t('maintenance.categories.plumbing'))
  await preview.fillField(t('maintenance.form.description'), 'The pipe behind the washing machine drips.')
  await preview.pressControl(t('photos.camera'))
  await preview.pressControl(t('photos.take'))
  const fileChooser = preview.page.waitForEvent('filechooser')
  await preview.pressControl(t('photos.library'))
  await (await fileChooser).setFiles(path.join(__dirname, '../fixtures/floor.jpg'))
  await preview.showText('2/6')
})

captureScreen('maintenance-viewer', async (preview) => {
  const { page } = preview
  await openOrder(preview, 'manager', LEAK)
  await preview.pressControl(t('photos.position', { number: 2, total: 2 }))
  await page.getByRole('button', { name: t('photos.next') }).hover()

  await page.mouse.move(80, 400)
  await page.mouse.down()
  await page.mouse.move(300, 400, { steps: 8 })
  await page.mouse.up()
  await preview.showText(t('photos.position', { number: 1, total: 2 }))

  const photo = page.locator('[aria-modal] img').last()
  await photo.waitFor()
  const session = await page.context().newCDPSession(page)
  for (const distance of [30, 40, 50, 60, 70, 80]) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [-distance, distance].map((offset) => ({ x: 195 + offset, y: 400 })),
    })
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
  await expect
    .poll(async () => (await photo.boundingBox())?.width)
    .toBeGreaterThan(page.viewportSize()!.width)
})

captureScreen('maintenance-unit', async (preview) => {
  await preview.signIn('manager')
  const { unit } = await preview.findFirstRow('/work-orders?search=radiator')
  await preview.openPath(`units/${unit}`)
  await preview.showText('Repaint the hallway')
})

captureScreen('maintenance-timeline', async (preview) => {
  await openOrder(preview, 'manager', RADIATOR)
  await preview.page.getByRole('listitem').last().scrollIntoViewIfNeeded()
})
