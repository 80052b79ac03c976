import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Card from '@/components/common/Card'
import QueryView from '@/components/common/QueryView'
import SectionHeader from '@/components/common/SectionHeader'
import SegmentedControl from '@/components/common/SegmentedControl'
import Skeleton from '@/components/common/Skeleton'
import StatRow from '@/components/common/StatRow'
import HistoryChart from '@/components/devices/HistoryChart'
import { useSensorHistory } from '@/hooks/api/devices'
import { t } from '@/lang/i18n'
import {
  type Device,
  type DeviceHistory,
  GetDeviceHistoryPeriod,
  type SensorType,
} from '@/services/generated/api.schemas'
import { formatDateParts } from '@/utils/dates'
import { formatPercent, formatQuantity } from '@/utils/numbers'
import { buildOptions } from '@/utils/options'

const AXIS_VALUES: Record<SensorType, number[]> = { tank: [0, 100], meter: [0], generic: [] }
const TIME_FORMAT = { hour: '2-digit', minute: '2-digit' } as const
const DATE_FORMAT = { day: 'numeric', month: 'short' } as const

interface HistoryCardProps {
  device: Device
}

const buildStats = (device: Device, { points }: DeviceHistory) => {
  const values = points.map(({ value }) => value)
  const total = values.reduce((sum, value) => sum + value, 0)
  const figures = [
    device.sensor_type === 'meter' ? (['total', total] as const) : (['lowest', Math.min(...values)] as const),
    ['average', total / values.length] as const,
    ['highest', Math.max(...values)] as const,
  ]
  return figures.map(([name, value]) => ({
    label: t(`devices.history.${name}`),
    value: device.sensor_type === 'tank' ? formatPercent(value) : formatQuantity(value, device.reading_unit),
  }))
}

const HistoryCard = ({ device }: HistoryCardProps) => {
  const [period, setPeriod] = useState<GetDeviceHistoryPeriod>(
    device.sensor_type === 'meter' ? 'week' : 'day',
  )
  const historyQuery = useSensorHistory(device.id, period)
  const formatInstant = (instant: string) =>
    formatDateParts(instant, {
      ...(period === 'day' ? TIME_FORMAT : DATE_FORMAT),
      timeZone: device.time_zone,
    })

  return (
    <>
      <SectionHeader title={t('devices.history.title')} />
      <Card>
        <SegmentedControl
          options={buildOptions(GetDeviceHistoryPeriod, (value) => t(`devices.history.periods.${value}`))}
          value={period}
          onChange={setPeriod}
        />
        <QueryView query={historyQuery} skeleton={<Skeleton rowCount={3} />}>
          {(history) =>
            history.points.length === 0 ? (
              <View style={styles.empty}>
                <AppText isCentered color="textSecondary">
                  {t('devices.history.empty')}
                </AppText>
              </View>
            ) : (
              <>
                <HistoryChart
                  history={history}
                  variant={device.sensor_type === 'meter' ? 'bars' : 'line'}
                  axisValues={AXIS_VALUES[device.sensor_type ?? 'generic']}
                  formatInstant={formatInstant}
                />
                <StatRow stats={buildStats(device, history)} />
              </>
            )
          }
        </QueryView>
      </Card>
    </>
  )
}

const styles = StyleSheet.create({
  empty: { paddingVertical: 40 },
})

export default HistoryCard
