import { useState } from 'react'
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native'

import AppText from '@/components/common/AppText'
import LegendItem from '@/components/common/LegendItem'
import type { ColorName } from '@/theme/colors'

export interface Stat {
  label: string
  value: string
  valueColor?: ColorName
  legendColor?: ColorName
}

interface StatRowProps {
  stats: Stat[]
  isLarge?: boolean
}

/** A few labelled figures side by side, or one per line when they do not fit. */
const StatRow = ({ stats, isLarge }: StatRowProps) => {
  const { width, fontScale } = useWindowDimensions()
  const layoutKey = [width, fontScale, ...stats.map(({ label, value }) => label + value)].join()
  const [wrappedLayoutKey, setWrappedLayoutKey] = useState<string>()
  const isStacked = wrappedLayoutKey === layoutKey

  const detectWrapping = ({ nativeEvent }: LayoutChangeEvent) => {
    if (nativeEvent.layout.y > 0) {
      setWrappedLayoutKey(layoutKey)
    }
  }

  return (
    <View key={layoutKey} style={isStacked ? styles.stack : styles.row}>
      {stats.map(({ label, value, valueColor, legendColor }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}, ${value}`}
          onLayout={detectWrapping}
          style={isStacked && styles.row}
        >
          <LegendItem label={label} color={legendColor} />
          <AppText
            isTabular={isStacked}
            variant={isLarge && !isStacked ? 'title' : 'strong'}
            color={valueColor}
          >
            {value}
          </AppText>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
  stack: { gap: 6 },
})

export default StatRow
