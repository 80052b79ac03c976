import type { StateViewProps } from '@/components/common/StateView'
import { deviceSource } from '@/components/devices/deviceSource'
import { usePermission } from '@/context/MembershipContext'
import { useDeviceSummary } from '@/hooks/api/devices'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { formatNumber } from '@/utils/numbers'

interface DeviceOverview {
  deviceCount: number
  onlineText: string | undefined
  addAction: { label: string; onPress: () => void } | false
  emptyState: StateViewProps
}

/** What a list of the devices of `propertyId`, or of the whole portfolio, shows around its rows. */
export const useDeviceOverview = (propertyId?: string): DeviceOverview => {
  const navigation = useAppNavigation()
  const canManage = usePermission('manage_devices')
  const { device_count = 0, online_count = 0 } = useDeviceSummary(propertyId).data ?? {}
  const counts = { online: formatNumber(online_count), total: formatNumber(device_count) }
  const addAction = canManage && {
    label: t('devices.add'),
    onPress: () => navigation.navigate('NewDevice', { property: propertyId }),
  }
  return {
    deviceCount: device_count,
    onlineText: device_count > 0 ? t('devices.onlineCount', counts) : undefined,
    addAction,
    emptyState: { ...deviceSource.getEmptyState(), actions: [addAction] },
  }
}
