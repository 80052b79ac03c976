import type { RouteTable } from '@/navigation/types'
import DeviceDetailScreen from '@/screens/devices/DeviceDetailScreen'
import DeviceListScreen from '@/screens/devices/DeviceListScreen'
import EditDeviceScheduleScreen from '@/screens/devices/EditDeviceScheduleScreen'
import EditDeviceScreen from '@/screens/devices/EditDeviceScreen'
import NewDeviceScheduleScreen from '@/screens/devices/NewDeviceScheduleScreen'
import NewDeviceScreen from '@/screens/devices/NewDeviceScreen'

export type DeviceParams = {
  Devices: { property?: string } | undefined
  DeviceDetail: { id: string }
  NewDevice: { property?: string } | undefined
  EditDevice: { id: string }
  NewDeviceSchedule: { device?: string; property?: string } | undefined
  EditDeviceSchedule: { id: string }
}

export const deviceRoutes: RouteTable<DeviceParams> = {
  Devices: { component: DeviceListScreen, path: 'devices' },
  DeviceDetail: { component: DeviceDetailScreen, path: 'devices/:id', recordType: 'device' },
  NewDevice: { component: NewDeviceScreen, path: 'devices/new', presentation: 'form' },
  EditDevice: { component: EditDeviceScreen, path: 'devices/:id/edit', presentation: 'form' },
  NewDeviceSchedule: {
    component: NewDeviceScheduleScreen,
    path: 'device-schedules/new',
    presentation: 'form',
  },
  EditDeviceSchedule: {
    component: EditDeviceScheduleScreen,
    path: 'device-schedules/:id',
    presentation: 'form',
  },
}
