import { useState } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import type { ColorName } from '@/theme/colors'
import { PRESSED_OPACITY } from '@/theme/layout'
import { useTheme } from '@/theme/ThemeContext'
import { calculateTicks, formatTick } from '@/utils/chartTicks'

const PLOT_HEIGHT = 132
const LABEL_HEIGHT = 16
const LABEL_WIDTH = 56
const MIN_LABEL_SPACING = 34
const CHARACTER_WIDTH = 8

export interface BarGroup {
  key: string
  /** A short axis label, such as "Jul". */
  label: string
  /** One value for each of `seriesColors`. */
  values: number[]
  /** The group's figures in words, for screen readers. */
  summary: string
  onPress?: () => void
}

interface BarChartProps {
  groups: BarGroup[]
  seriesColors: ColorName[]
  /** Draws a group's values on top of each other. They must not be negative. */
  isStacked?: boolean
}

const sumValues = (values: number[]): number => values.reduce((total, value) => total + value, 0)

/** Grouped or stacked bars over a value axis. Put a StatRow below it as the legend. */
const BarChart = ({ groups, seriesColors, isStacked }: BarChartProps) => {
  const { colors } = useTheme()
  const [plotWidth, setPlotWidth] = useState(280)
  const ticks = calculateTicks([
    0,
    ...groups.flatMap(({ values }) => (isStacked ? sumValues(values) : values)),
  ])
  const [minValue, maxValue] = [Math.min(...ticks), Math.max(...ticks)]
  const axisWidth = (Math.max(...ticks.map((tick) => formatTick(tick).length)) + 1) * CHARACTER_WIDTH
  const labelSpacing = Math.max(
    MIN_LABEL_SPACING,
    ...groups.map(({ label }) => Math.min(label.length * CHARACTER_WIDTH, LABEL_WIDTH)),
  )
  const labelInterval = Math.ceil((groups.length * labelSpacing) / plotWidth)
  const getHeight = (value: number) => (value / (maxValue - minValue)) * PLOT_HEIGHT

  const renderBars = (values: number[]) =>
    seriesColors.map((color, index) => {
      const value = values[index] ?? 0
      const baseValue = isStacked ? sumValues(values.slice(0, index)) : Math.min(value, 0)
      const isOutermost = !isStacked || sumValues(values.slice(index + 1)) === 0
      return (
        <View
          key={color}
          style={[
            styles.bar,
            isOutermost && (value < 0 ? styles.roundedBottom : styles.roundedTop),
            {
              backgroundColor: colors[color],
              bottom: getHeight(baseValue - minValue),
              height: getHeight(Math.abs(value)),
            },
          ]}
        />
      )
    })

  const renderGroup = ({ key, label, values, summary, onPress }: BarGroup, groupIndex: number) => (
    <Pressable
      key={key}
      role={onPress ? 'button' : 'img'}
      aria-label={summary}
      onPress={onPress}
      style={({ pressed }) => [styles.group, pressed && onPress && styles.pressed]}
    >
      <View style={styles.columns}>
        {(isStacked ? [renderBars(values)] : renderBars(values)).map((bars, index) => (
          <View key={index} style={styles.column}>
            {bars}
          </View>
        ))}
      </View>
      {groupIndex % labelInterval === 0 && (
        <View pointerEvents="none" style={styles.label}>
          <AppText isCentered variant="caption" numberOfLines={1} allowFontScaling={false}>
            {label}
          </AppText>
        </View>
      )}
    </Pressable>
  )

  return (
    <View style={styles.chart}>
      {ticks.map((tick) => (
        <View
          aria-hidden
          key={tick}
          style={[styles.tick, { top: getHeight(maxValue - tick) - LABEL_HEIGHT / 2 }]}
        >
          <AppText variant="caption" allowFontScaling={false} style={{ width: axisWidth }}>
            {formatTick(tick)}
          </AppText>
          <View style={[styles.gridLine, { backgroundColor: colors.divider }]} />
        </View>
      ))}
      <View
        style={[styles.plot, { marginStart: axisWidth }]}
        onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}
      >
        {groups.map(renderGroup)}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  chart: { marginTop: LABEL_HEIGHT / 2 },
  tick: {
    position: 'absolute',
    start: 0,
    end: 0,
    height: LABEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  gridLine: { flex: 1, height: 1 },
  plot: { flexDirection: 'row', height: PLOT_HEIGHT + LABEL_HEIGHT + 6 },
  group: { flex: 1, alignItems: 'center', justifyContent: 'space-between' },
  pressed: { opacity: PRESSED_OPACITY },
  columns: { width: '72%', height: PLOT_HEIGHT, flexDirection: 'row', justifyContent: 'center', gap: 1 },
  column: { flex: 1, maxWidth: 28 },
  bar: { position: 'absolute', start: 0, end: 0 },
  roundedTop: { borderTopStartRadius: 4, borderTopEndRadius: 4 },
  roundedBottom: { borderBottomStartRadius: 4, borderBottomEndRadius: 4 },
  label: { width: LABEL_WIDTH },
})

export default BarChart
