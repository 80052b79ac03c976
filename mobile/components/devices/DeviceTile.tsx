import type { IconName } from '@/components/common/Icon'
import Tile from '@/components/common/Tile'
import { type DeviceType, getDeviceType } from '@/components/devices/deviceStatus'
import type { DeviceRow } from '@/services/generated/api.schemas'

const ICONS: Record<DeviceType, IconName> = {
  pump: 'pump',
  light: 'lightbulb-outline',
  lift: 'elevator-passenger-outline',
  tank: 'storage-tank-outline',
  meter: 'counter',
  generic: 'gauge',
}

interface DeviceTileProps {
  device: DeviceRow
}

const DeviceTile = ({ device }: DeviceTileProps) =>
  device.online ? (
    <Tile icon={ICONS[getDeviceType(device)]} tone={device.kind === 'light' ? 'warning' : 'info'} />
  ) : (
    <Tile icon="wifi-off" tone="neutral" />
  )

export default DeviceTile
