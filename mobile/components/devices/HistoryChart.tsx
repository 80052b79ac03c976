import { Fragment } from 'react'
import { Line, Rect, Text } from 'react-native-svg'

import AreaLine from '@/components/devices/AreaLine'
import ChartCanvas from '@/components/devices/ChartCanvas'
import { splitAtGaps } from '@/components/devices/chartScales'
import type { DeviceHistory } from '@/services/generated/api.schemas'
import { useTheme } from '@/theme/ThemeContext'
import { FONTS } from '@/theme/typography'
import { calculateTicks } from '@/utils/chartTicks'
import { formatNumber } from '@/utils/numbers'

const HEIGHT = 170
const PLOT_TOP = 8
const PLOT_BOTTOM = 146
const CHARACTER_WIDTH = 7
const LABEL_GAP = 8
const DAY_MS = 24 * 60 * 60_000
const TIME_LABEL_ANCHORS = ['start', 'middle', 'end'] as const

interface HistoryChartProps {
  history: DeviceHistory
  variant: 'line' | 'bars'
  /** Values that the vertical axis always includes. */
  axisValues: number[]
  formatInstant: (instant: string) => string
}

const HistoryChart = ({ history, variant, axisValues, formatInstant }: HistoryChartProps) => {
  const { colors } = useTheme()
  const labelProps = { fill: colors.textSecondary, fontFamily: FONTS.regular, fontSize: 11 }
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
          <Fragment key={tick}>
            <Line x1={plotLeft} x2={width} y1={getY(tick)} y2={getY(tick)} stroke={colors.divider} />
            <Text {...labelProps} x={plotLeft - LABEL_GAP} y={getY(tick) + 4} textAnchor="end">
              {formatNumber(tick, 3)}
            </Text>
          </Fragment>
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
        {TIME_LABEL_ANCHORS.map((anchor, index) => {
          // `end_at` is exclusive, so the last label of a range of days names the day before it.
          const labelledMs = durationMs > DAY_MS ? durationMs - 1 : durationMs
          const instant = new Date(startTime + (labelledMs * index) / 2).toISOString()
          return (
            <Text key={anchor} {...labelProps} x={getX(instant)} y={HEIGHT - 5} textAnchor={anchor}>
              {formatInstant(instant)}
            </Text>
          )
        })}
      </>
    )
  }

  return <ChartCanvas height={HEIGHT}>{renderChart}</ChartCanvas>
}

export default HistoryChart
