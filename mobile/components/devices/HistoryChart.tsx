import { StyleSheet, View } from 'react-native'
import { Line, Rect } from 'react-native-svg'

import AppText from '@/components/common/AppText'
import AreaLine from '@/components/devices/AreaLine'
import ChartCanvas from '@/components/devices/ChartCanvas'
import { splitAtGaps } from '@/components/devices/splitAtGaps'
import type { DeviceHistory } from '@/services/generated/api.schemas'
import { useTheme } from '@/theme/ThemeContext'
import { calculateTicks } from '@/utils/chartTicks'
import { formatNumber } from '@/utils/numbers'

const HEIGHT = 170
const PLOT_TOP = 8
const PLOT_BOTTOM = 146
const CHARACTER_WIDTH = 7
const LABEL_GAP = 8
const DAY_MS = 24 * 60 * 60_000
const LABEL_HEIGHT = 16
const TIME_LABEL_FRACTIONS = [0, 0.5, 1]

interface HistoryChartProps {
  history: DeviceHistory
  variant: 'line' | 'bars'
  /** Values that the vertical axis always includes. */
  axisValues: number[]
  formatInstant: (instant: string) => string
}

const HistoryChart = ({ history, variant, axisValues, formatInstant }: HistoryChartProps) => {
  const { colors } = useTheme()
  const ticks = calculateTicks([...axisValues, ...history.points.map(({ value }) => value)])
  const [minValue, maxValue] = [Math.min(...ticks), Math.max(...ticks)]
  const plotLeft =
    Math.max(...ticks.map((tick) => formatNumber(tick, 3).length)) * CHARACTER_WIDTH + LABEL_GAP
  const startTime = Date.parse(history.start_at)
  const durationMs = Date.parse(history.end_at) - startTime
  const getY = (value: number) =>
    PLOT_BOTTOM - ((value - minValue) / (maxValue - minValue)) * (PLOT_BOTTOM - PLOT_TOP)

  const renderChart = (width: number) => {
    const plotWidth = width - plotLeft
    const slotWidth = ((history.interval_seconds * 1000) / durationMs) * plotWidth
    const getX = (instant: string) => plotLeft + ((Date.parse(instant) - startTime) / durationMs) * plotWidth
    return (
      <>
        {ticks.map((tick) => (
          <Line key={tick} x1={plotLeft} x2={width} y1={getY(tick)} y2={getY(tick)} stroke={colors.divider} />
        ))}
        {variant === 'bars'
          ? history.points.map(({ start_at, value }) => (
              <Rect
                key={start_at}
                x={getX(start_at) + slotWidth * 0.15}
                y={getY(value)}
                width={slotWidth * 0.7}
                height={PLOT_BOTTOM - getY(value)}
                rx={2}
                fill={colors.primary}
              />
            ))
          : splitAtGaps(history).map((points) => (
              <AreaLine
                key={points[0]?.start_at}
                points={points.map(({ start_at, value }) => ({ x: getX(start_at), y: getY(value) }))}
                baselineY={PLOT_BOTTOM}
              />
            ))}
      </>
    )
  }

  // `end_at` is exclusive, so the last label of a range of days names the day before it.
  const labelledMs = durationMs > DAY_MS ? durationMs - 1 : durationMs
  return (
    <View aria-hidden>
      <ChartCanvas height={HEIGHT}>{renderChart}</ChartCanvas>
      {ticks.map((tick) => (
        <View key={tick} style={[styles.tickLabel, { top: getY(tick) - LABEL_HEIGHT / 2 }]}>
          <AppText variant="caption" allowFontScaling={false}>
            {formatNumber(tick, 3)}
          </AppText>
        </View>
      ))}
      <View style={[styles.timeLabels, { marginStart: plotLeft }]}>
        {TIME_LABEL_FRACTIONS.map((fraction) => (
          <AppText key={fraction} variant="caption" allowFontScaling={false}>
            {formatInstant(new Date(startTime + labelledMs * fraction).toISOString())}
          </AppText>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  tickLabel: { position: 'absolute', start: 0 },
  timeLabels: { marginTop: -LABEL_HEIGHT, flexDirection: 'row', justifyContent: 'space-between' },
})

export default HistoryChart
