import DetailRow from '@/components/common/DetailRow'
import ListRow from '@/components/common/ListRow'
import Notice from '@/components/common/Notice'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import ControlCard from '@/components/devices/ControlCard'
import { getAttentionBadge, hasUnconfirmedCommand } from '@/components/devices/deviceStatus'
import DeviceTile from '@/components/devices/DeviceTile'
import MaintenanceLock from '@/components/devices/MaintenanceLock'
import PhoneOfflineNotice from '@/components/devices/PhoneOfflineNotice'
import RecentCommands from '@/components/devices/RecentCommands'
import ScheduleSection from '@/components/devices/ScheduleSection'
import { usePermission } from '@/context/MembershipContext'
import { t, type TranslationKey } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { Device } from '@/services/generated/api.schemas'
import { formatPercent, formatQuantity } from '@/utils/numbers'

interface ControlDetailsProps {
  device: Device
}

const findWarning = (device: Device): TranslationKey | null => {
  if (device.has_unconfirmed_stop) {
    return 'devices.control.stopNotConfirmed'
  }
  if (!device.online && device.last_seen) {
    return 'devices.control.deviceOffline'
  }
  return hasUnconfirmedCommand(device) ? 'devices.control.notConfirmed' : null
}

const ControlDetails = ({ device }: ControlDetailsProps) => {
  const navigation = useAppNavigation()
  const canControl = usePermission('control_devices')
  const { tank_device: tank, max_run_minutes } = device
  const warning = findWarning(device)

  return (
    <>
      <PhoneOfflineNotice />
      {warning && <Notice tone="danger" message={t(warning)} />}
      {tank && !tank.online && <Notice tone="warning" message={t('devices.control.tankOffline')} />}
      <ControlCard device={device} />
      {canControl && <MaintenanceLock device={device} />}
      {(tank || max_run_minutes !== null) && (
        <>
          <SectionHeader title={t('devices.safety.title')} />
          <RowCard>
            {tank && (
              <ListRow
                title={tank.name}
                subtitle={t('devices.safety.tank')}
                leading={<DeviceTile device={tank} />}
                value={tank.level_percent === null ? undefined : formatPercent(tank.level_percent)}
                badge={getAttentionBadge(tank)}
                onPress={() => navigation.push('DeviceDetail', { id: tank.id })}
              />
            )}
            {max_run_minutes !== null && (
              <DetailRow
                label={t('devices.safety.maxRunTime')}
                value={formatQuantity(max_run_minutes, t('devices.safety.minutes'))}
              />
            )}
          </RowCard>
        </>
      )}
      <ScheduleSection filter={{ device: device.id }} />
      <RecentCommands deviceId={device.id} />
    </>
  )
}

export default ControlDetails
