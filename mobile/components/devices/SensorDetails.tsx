import Card from '@/components/common/Card'
import DetailRow from '@/components/common/DetailRow'
import Headline from '@/components/common/Headline'
import Notice from '@/components/common/Notice'
import RowCard from '@/components/common/RowCard'
import { describeLastSeen } from '@/components/devices/deviceStatus'
import HistoryCard from '@/components/devices/HistoryCard'
import TankSummary from '@/components/devices/TankSummary'
import { useStatusBadge } from '@/components/devices/useStatusBadge'
import { t } from '@/lang/i18n'
import type { Device } from '@/services/generated/api.schemas'
import { formatPercent, formatQuantity } from '@/utils/numbers'

interface SensorDetailsProps {
  device: Device
}

const SensorDetails = ({ device }: SensorDetailsProps) => {
  const { reading, reading_unit, low_level_percent } = device
  const badge = useStatusBadge(device)
  const isTank = device.sensor_type === 'tank'
  const unit = isTank ? t('devices.sensor.centimetres') : reading_unit
  const figures = [
    ['distance', isTank && reading ? reading.value : null],
    ['emptyDistance', device.empty_distance_cm],
    ['fullDistance', device.full_distance_cm],
    ['lastDay', device.daily_usage],
    ['baseline', device.usage_baseline],
  ] as const

  return (
    <>
      {!device.online && reading && (
        <Notice tone="danger" icon="wifi-off" message={t('devices.control.sensorOffline')} />
      )}
      <Card>
        {isTank ? (
          <TankSummary device={device} />
        ) : (
          <Headline
            label={t('devices.sensor.reading')}
            value={reading ? formatQuantity(reading.value, reading.unit) : '–'}
            caption={device.online ? undefined : describeLastSeen(device)}
            badge={badge}
          />
        )}
      </Card>
      <HistoryCard device={device} />
      <RowCard>
        {figures.map(
          ([name, value]) =>
            value !== null && (
              <DetailRow key={name} label={t(`devices.sensor.${name}`)} value={formatQuantity(value, unit)} />
            ),
        )}
        {low_level_percent !== null && (
          <DetailRow label={t('devices.sensor.lowLevel')} value={formatPercent(low_level_percent)} />
        )}
      </RowCard>
    </>
  )
}

export default SensorDetails
