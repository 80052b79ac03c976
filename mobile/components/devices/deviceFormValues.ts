import { type DeviceType, getDeviceType } from '@/components/devices/deviceStatus'
import type {
  Device,
  DeviceProtocol,
  DeviceRow,
  Property,
  RegisterDeviceRequest,
} from '@/services/generated/api.schemas'
import { requireValue } from '@/utils/requireValue'

const DEFAULT_LOW_LEVEL_PERCENT = 20

export interface DeviceFormValues {
  property: Property | null
  type: DeviceType
  name: string
  protocol: DeviceProtocol
  mqtt_channel: string
  max_run_minutes: string
  tank: DeviceRow | null
  empty_distance_cm: string
  full_distance_cm: string
  capacity_litres: string
  low_level_percent: string
  reading_unit: string
  usage_baseline: string
}

const toText = (value?: number | null): string => String(value ?? '')

const toNumber = (text: string): number | null => (text === '' ? null : Number(text))

export const buildFormValues = (device?: Device, property?: Property): DeviceFormValues => ({
  property: property ?? null,
  type: device ? getDeviceType(device) : 'pump',
  name: device?.name ?? '',
  protocol: device?.protocol ?? 'http',
  mqtt_channel: device?.mqtt_channel ?? '',
  max_run_minutes: toText(device?.max_run_minutes),
  tank: device?.tank_device ?? null,
  empty_distance_cm: toText(device?.empty_distance_cm),
  full_distance_cm: toText(device?.full_distance_cm),
  capacity_litres: toText(device?.capacity_litres),
  low_level_percent: toText(device ? device.low_level_percent : DEFAULT_LOW_LEVEL_PERCENT),
  reading_unit: device?.reading_unit ?? '',
  usage_baseline: toText(device?.usage_baseline),
})

/** Returns only the settings that apply to the chosen type. */
export const buildSettings = ({ type, name, protocol, ...values }: DeviceFormValues) => ({
  name,
  protocol,
  mqtt_channel: protocol === 'http' ? '' : values.mqtt_channel,
  ...(type === 'pump' && {
    max_run_minutes: toNumber(values.max_run_minutes),
    tank: values.tank?.id ?? null,
  }),
  ...(type === 'tank' && {
    empty_distance_cm: toNumber(values.empty_distance_cm),
    full_distance_cm: toNumber(values.full_distance_cm),
    capacity_litres: toNumber(values.capacity_litres),
    low_level_percent: toNumber(values.low_level_percent),
  }),
  ...((type === 'meter' || type === 'generic') && { reading_unit: values.reading_unit }),
  ...(type === 'meter' && { usage_baseline: toNumber(values.usage_baseline) }),
})

export const buildRegistration = (values: DeviceFormValues): RegisterDeviceRequest => {
  const { type, property } = values
  const fields = { ...buildSettings(values), property: requireValue(property, 'property').id }
  return type === 'pump' || type === 'light' || type === 'lift'
    ? { ...fields, kind: type }
    : { ...fields, kind: 'sensor', sensor_type: type }
}
