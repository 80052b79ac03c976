import { expect } from '@playwright/test'

import { t } from '@/lang/i18n'

import { captureScreen } from '../support/captureScreen'
import type { Preview } from '../support/Preview'

const sendReport = async (preview: Preview, id: string, deviceKey: string, report = {}) => {
  const response = await preview.page.request.post(
    `${process.env.TEST_SERVER_URL}/api/v1/devices/${id}/readings`,
    {
      data: report,
      headers: { Authorization: `Device ${deviceKey}` },
    },
  )
  await expect(response).toBeOK()
}

/** Signs in, and sends the heartbeats that the simulator would. Returns the seeded devices by name. */
const signInWithDevices = async (preview: Preview) => {
  await preview.signIn('owner')
  const devices: { id: string; name: string; property: string }[] = (await preview.callApi('/devices'))
    .results
  for (const { id } of devices.filter(({ name }) => name !== 'Roof pump')) {
    await sendReport(preview, id, `simulated-${id}`)
  }
  return Object.fromEntries(devices.map((device) => [device.name, device]))
}

const openSeededDevice = async (preview: Preview, name: string, subpath = '') =>
  preview.openPath(`devices/${(await signInWithDevices(preview))[name].id}${subpath}`)

const signUpWithProperty = async (preview: Preview) => {
  await preview.signUp()
  return (await preview.callApi('/properties', { name: 'Mill Court', kind: 'residential' })).id
}

const openCommandedPump = async (preview: Preview, ageSeconds: number) => {
  const property = await signUpWithProperty(preview)
  const { id, device_key } = await preview.callApi('/devices', { property, kind: 'pump', name: 'Sump pump' })
  await sendReport(preview, id, device_key, { state: { on: true } })
  await preview.callApi(`/devices/${id}/command?age_seconds=${ageSeconds}`, { on: false })
  await preview.openPath(`devices/${id}`)
}

const DETAIL_SCREENS = {
  pump: 'Basement pump',
  light: 'Stair lights',
  tank: 'Roof tank',
  meter: 'Main water meter',
  sensor: 'Boiler room',
  offline: 'Roof pump',
  locked: 'Goods lift',
}

for (const [screenName, deviceName] of Object.entries(DETAIL_SCREENS)) {
  captureScreen(`devices-${screenName}`, async (preview) => {
    await openSeededDevice(preview, deviceName)
    await preview.page.getByRole('heading', { name: deviceName }).waitFor()
  })
}

captureScreen('devices-list', async (preview) => {
  await signInWithDevices(preview)
  await preview.openPath('devices')
})

captureScreen('devices-list-property', async (preview) => {
  await preview.openPath(`devices?property=${(await signInWithDevices(preview))['Roof tank'].property}`)
})

captureScreen('devices-property-segment', async (preview) => {
  await preview.openPath(`properties/${(await signInWithDevices(preview))['Goods lift'].property}`)
  await preview.pressControl(t('devices.title'), 'tab')
})

captureScreen('devices-phone-offline', async (preview) => {
  // A late WebSocket message would mark the app as online again.
  await preview.page.routeWebSocket(/\/events$/, () => undefined)
  await openSeededDevice(preview, 'Basement pump')
  await preview.showText(t('devices.commands.title'))
  await preview.showText(t('devices.schedules.deviceOn', { name: 'Basement pump' }))
  await preview.page.waitForLoadState('networkidle')
  await preview.page.context().setOffline(true)
  await preview.showText(t('devices.control.phoneOffline'))
})

captureScreen('devices-empty', async (preview) => {
  await preview.signUp()
  await preview.openPath('devices')
})

captureScreen('devices-pending', async (preview) => {
  await openCommandedPump(preview, 0)
  await preview.showText(t('devices.status.turningOff'))
})

captureScreen('devices-not-confirmed', async (preview) => {
  await openCommandedPump(preview, 29)
  await preview.showText(t('devices.control.notConfirmed'))
})

captureScreen('devices-lift-confirmation', async (preview) => {
  await openSeededDevice(preview, 'Lift A')
  await preview.pressControl(t('devices.control.turnOff'))
})

captureScreen('devices-edit-pump', (preview) => openSeededDevice(preview, 'Basement pump', '/edit'))

captureScreen('devices-edit-tank', (preview) => openSeededDevice(preview, 'Roof tank', '/edit'))

captureScreen('devices-key', async (preview) => {
  await preview.openPath(`devices/new?property=${await signUpWithProperty(preview)}`)
  await preview.fillField(t('devices.name'), 'Sump pump')
  await preview.pressControl(t('devices.create'))
  await preview.showText(t('devices.connection.keyShownOnce'))
})

captureScreen('devices-schedule', async (preview) => {
  await preview.signIn('owner')
  await preview.openPath(`device-schedules/${(await preview.callApi('/device-schedules')).results[1].id}`)
})
