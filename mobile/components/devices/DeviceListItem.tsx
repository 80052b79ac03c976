import { StyleSheet } from 'react-native'

import ListRow from '@/components/common/ListRow'
import Touchable from '@/components/common/Touchable'
import ControlRow from '@/components/devices/ControlRow'
import { describeLastSeen, getAttentionBadge } from '@/components/devices/deviceStatus'
import DeviceTile from '@/components/devices/DeviceTile'
import TankSummary from '@/components/devices/TankSummary'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { DeviceRow } from '@/services/generated/api.schemas'
import { formatQuantity } from '@/utils/numbers'
import { joinDetails } from '@/utils/text'

interface DeviceListItemProps {
  device: DeviceRow
  hasPropertyName?: boolean
}

const DeviceListItem = ({ device, hasPropertyName }: DeviceListItemProps) => {
  const navigation = useAppNavigation()
  const openDevice = () => navigation.push('DeviceDetail', { id: device.id })
  const propertyName = hasPropertyName ? device.property_name : undefined

  if (device.kind !== 'sensor') {
    // The key keeps a recycled list row from showing another device's command.
    return <ControlRow key={device.id} device={device} propertyName={propertyName} onPress={openDevice} />
  }
  if (device.sensor_type === 'tank') {
    return (
      <Touchable onPress={openDevice} style={styles.tank}>
        <TankSummary device={device} propertyName={propertyName} />
      </Touchable>
    )
  }
  const { reading, daily_usage } = device
  const usageText =
    daily_usage !== null &&
    t('devices.sensor.dailyUsage', { usage: formatQuantity(daily_usage, reading?.unit) })
  return (
    <ListRow
      title={device.name}
      subtitle={joinDetails(device.online ? usageText : describeLastSeen(device), propertyName)}
      leading={<DeviceTile device={device} />}
      value={reading ? formatQuantity(reading.value, reading.unit) : undefined}
      badge={getAttentionBadge(device)}
      onPress={openDevice}
    />
  )
}

const styles = StyleSheet.create({
  tank: { padding: 16 },
})

export default DeviceListItem
