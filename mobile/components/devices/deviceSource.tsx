import DeviceTile from '@/components/devices/DeviceTile'
import type { RecordSource } from '@/components/forms/RecordSheet'
import { useDevices } from '@/hooks/api/devices'
import { t } from '@/lang/i18n'
import type { DeviceRow, ListDevicesParams } from '@/services/generated/api.schemas'

export const deviceSource: RecordSource<DeviceRow, ListDevicesParams> = {
  useRows: useDevices,
  describeRow: (device) => ({
    title: device.name,
    subtitle: device.property_name,
    leading: <DeviceTile device={device} />,
  }),
  getEmptyState: () => ({ icon: 'pump', title: t('devices.emptyTitle'), message: t('devices.empty') }),
}
