import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Badge from '@/components/common/Badge'
import AreaLine from '@/components/devices/AreaLine'
import ChartCanvas from '@/components/devices/ChartCanvas'
import { describeLastSeen } from '@/components/devices/deviceStatus'
import TankPicture from '@/components/devices/TankPicture'
import { useStatusBadge } from '@/components/devices/useStatusBadge'
import { t } from '@/lang/i18n'
import type { DeviceRow } from '@/services/generated/api.schemas'
import { formatNumber, formatPercent } from '@/utils/numbers'
import { joinDetails } from '@/utils/text'

const SPARKLINE_HEIGHT = 44
const SPARKLINE_INSET = 5

interface TankSummaryProps {
  device: DeviceRow
  propertyName?: string
}

const TankSummary = ({ device, propertyName }: TankSummaryProps) => {
  const { level_percent, volume_litres, capacity_litres, recent_levels } = device
  const badge = useStatusBadge(device)
  const volumeText =
    volume_litres !== null &&
    capacity_litres !== null &&
    t('devices.sensor.volume', {
      volume: formatNumber(volume_litres),
      capacity: formatNumber(capacity_litres),
    })

  const buildPoints = (width: number) =>
    recent_levels.map((level, index) => ({
      x: (index / (recent_levels.length - 1)) * width,
      y: SPARKLINE_INSET + (SPARKLINE_HEIGHT - 2 * SPARKLINE_INSET) * (1 - level / 100),
    }))

  return (
    <View style={styles.summary}>
      <TankPicture levelPercent={level_percent ?? 0} waterColor={device.online ? 'primary' : 'outline'} />
      <View style={styles.fill}>
        <View style={styles.titleRow}>
          <AppText variant="strong" numberOfLines={2} style={styles.fill}>
            {device.name}
          </AppText>
          {badge && <Badge {...badge} />}
        </View>
        <AppText variant="headline">{level_percent === null ? '–' : formatPercent(level_percent)}</AppText>
        <AppText variant="secondary">
          {joinDetails(device.online ? volumeText : describeLastSeen(device), propertyName)}
        </AppText>
        {recent_levels.length > 1 && (
          <ChartCanvas height={SPARKLINE_HEIGHT}>
            {(width) => <AreaLine points={buildPoints(width)} baselineY={SPARKLINE_HEIGHT} />}
          </ChartCanvas>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
})

export default TankSummary
