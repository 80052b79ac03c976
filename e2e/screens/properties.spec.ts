import { t } from '@/lang/i18n'

import { captureScreen } from '../support/captureScreen'
import type { Preview } from '../support/Preview'

const openProperty = async (preview: Preview, subpath = '') => {
  await preview.signIn('owner')
  await preview.openPath(`properties/${(await preview.findFirstRow('/properties?search=mill')).id}${subpath}`)
}

const openUnit = async (preview: Preview, search: string, subpath = '') => {
  await preview.signIn('owner')
  await preview.openPath(`units/${(await preview.findFirstRow(`/units?search=${search}`)).id}${subpath}`)
}

captureScreen('properties-list', async (preview) => {
  await preview.signIn('owner')
  await preview.openPath('properties')
})

captureScreen('properties-new', async (preview) => {
  await preview.signIn('owner')
  await preview.openPath('properties/new')
})

captureScreen('properties-detail', openProperty)

captureScreen('properties-detail-list', async (preview) => {
  await openProperty(preview)
  await preview.pressControl(t('units.showList'))
})

captureScreen('properties-detail-empty', async (preview) => {
  await preview.signUp()
  const { id } = await preview.callApi('/properties', { name: 'Elm Street 12', kind: 'residential' })
  await preview.openPath(`properties/${id}`)
})

captureScreen('properties-menu', async (preview) => {
  await openProperty(preview)
  await preview.pressControl(t('common.moreActions'))
})

captureScreen('properties-delete-blocked', async (preview) => {
  await openProperty(preview)
  await preview.pressControl(t('common.moreActions'))
  await preview.pressControl(t('properties.changes.delete'))
  await preview.pressControl(t('properties.changes.delete'))
})

captureScreen('properties-add-units', async (preview) => {
  await openProperty(preview, '/units/bulk')
  await preview.fillField(t('units.bulk.lastFloor'), '10')
  await preview.fillField(t('units.bulk.firstFloor'), '6')
  await preview.showText('10D')
})

captureScreen('properties-new-unit', (preview) => openProperty(preview, '/units/new'))

captureScreen('units-detail', (preview) => openUnit(preview, 'nadia'))

captureScreen('units-vacant', (preview) => openUnit(preview, 'mill+1D'))

captureScreen('units-ledger', (preview) => openUnit(preview, 'nadia', '/ledger'))

captureScreen('units-change-tenant', async (preview) => {
  await openUnit(preview, 'mei+lin')
  await preview.pressControl(t('common.moreActions'))
  await preview.pressControl(t('units.changePayer.tenant'))
})

captureScreen('units-new-tenant', async (preview) => {
  await openUnit(preview, 'mill+1D')
  await preview.pressControl(t('units.addPayer.tenant'))
  await preview.pressControl(t('units.payerRoles.tenant'))
  await preview.pressControl(t('properties.people.add'))
})
