import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import {
  chooseDate,
  chooseOption,
  expectText,
  fillField,
  pressButton,
  pressTab,
  toggleSwitch,
} from '@/__tests__/support/interactions'
import { renderApp } from '@/__tests__/support/renderApp'
import type { DeviceKind, DeviceReportRequest } from '@/services/generated/api.schemas'
import { listDeviceSchedules } from '@/services/generated/device-schedules'
import { listDevices, registerDevice, sendDeviceReport } from '@/services/generated/devices'

import { authorizeAs, createOwner, createRentedUnit, launchApp } from '../support/accounts'
import { ProxiedPhone } from '../support/ProxiedPhone'
import { runServerCommand } from '../support/server'

const sendReport = async (id: string, deviceKey: string | null, report: DeviceReportRequest) =>
  (await sendDeviceReport(id, report, { headers: { Authorization: `Device ${deviceKey}` } })).pending_commands

const createOnlineDevice = async (kind: DeviceKind, name: string) => {
  const owner = await createOwner()
  const { property } = await createRentedUnit(owner)
  const { id, device_key } = await registerDevice({ property, kind, name }, authorizeAs(owner))
  const reportState = (on: boolean, command?: string) =>
    sendReport(id, device_key, { state: { on }, command })
  await reportState(false)
  return { owner, id, reportState }
}

it('shows a device as offline, with an alert, after 10 minutes of silence', async () => {
  const { owner, id } = await createOnlineDevice('pump', 'Roof pump')
  await launchApp(owner)
  await pressTab('More')
  await pressButton('Devices')
  await expectText('1 of 1 online')

  await act(() => runServerCommand('backdate_device', id, '10'))

  await expectText('Offline')
  await pressTab('Home')
  await pressButton('Roof pump is offline')
  await expectText(/^This device is not reporting/)
})

it('shows a command as pending until the device reports', async () => {
  const { owner, reportState } = await createOnlineDevice('pump', 'Roof pump')
  await launchApp(owner, 'devices')
  await pressButton('Roof pump')

  await pressButton('Turn on')
  await expectText('Recent commands')
  await expectText('Turning on…')
  await act(async () => reportState(true, (await reportState(false))[0].id))

  await expectText('Confirmed')
})

it('sends no lift command before the confirmation', async () => {
  const { owner, reportState } = await createOnlineDevice('lift', 'Lift A')
  await launchApp(owner, 'devices')

  await toggleSwitch('Lift A')

  await expectText('Put Lift A into service?')
  expect(await act(() => reportState(false))).toEqual([])
})

it('disables control while the phone is offline', async () => {
  const { owner } = await createOnlineDevice('pump', 'Roof pump')
  const phone = await ProxiedPhone.create(owner)
  phone.initialUrl = 'lintel://devices'
  await renderApp(phone)
  await screen.findByRole('switch', { name: 'Roof pump', disabled: false })

  await act(() => phone.setAirplaneMode(true))

  await waitFor(() => expect(screen.getByRole('switch', { name: 'Roof pump' })).toBeDisabled())
})

it('registers a tank and shows its level as soon as it reports with the copied key', async () => {
  const owner = await createOwner()
  const { property } = await createRentedUnit(owner)
  const phone = await launchApp(owner, `devices/new?property=${property}`)

  await chooseOption('Kind of device', 'Tank level sensor')
  await fillField('Device name', 'Roof tank')
  await fillField('Distance when empty', '200')
  await fillField('Distance when full', '30')
  await pressButton('Add device')
  await pressButton('Device key')
  await pressButton('Done')
  await expectText('Waiting for its first report')
  await act(async () => {
    const [tank] = (await listDevices({}, authorizeAs(owner))).results
    await sendReport(tank.id, phone.copiedTexts[0], { reading: { value: 115 } })
  })

  await expectText('50%')
})

it('saves a schedule with its days, time and action', async () => {
  const { owner, id } = await createOnlineDevice('light', 'Stair lights')
  await launchApp(owner, `devices/${id}`)

  await pressButton('Add')
  await chooseDate('Time', '17:30')
  await fireEvent.press(screen.getByRole('checkbox', { name: 'Sunday' }))
  await pressButton('Save')

  await expectText('Stair lights on')
  expect((await act(() => listDeviceSchedules({}, authorizeAs(owner)))).results).toMatchObject([
    { days: [1, 2, 3, 4, 5, 6], time: '17:30', action: 'on' },
  ])
})
