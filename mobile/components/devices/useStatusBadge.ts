import type { BadgeProps } from '@/components/common/Badge'
import { getAttentionBadge } from '@/components/devices/deviceStatus'
import { useIsOnline } from '@/context/OfflineContext'
import { t } from '@/lang/i18n'
import type { DeviceRow } from '@/services/generated/api.schemas'

/** A healthy device is "live" only while the phone is online, since cached state may be out of date. */
export const useStatusBadge = (device: DeviceRow): BadgeProps | undefined => {
  const isPhoneOnline = useIsOnline()
  return (
    getAttentionBadge(device) ??
    (isPhoneOnline ? { label: t('devices.status.live'), tone: 'success' } : undefined)
  )
}
