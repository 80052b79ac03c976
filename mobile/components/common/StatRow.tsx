import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import LegendItem from '@/components/common/LegendItem'
import { useWrapDetection } from '@/hooks/useWrapDetection'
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
  const { isWrapped, layoutKey, detectWrapping } = useWrapDetection(
    stats.map(({ label, value }) => label + value),
  )
  return (
    <View key={layoutKey} style={isWrapped ? styles.stack : styles.row}>
      {stats.map(({ label, value, valueColor, legendColor }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}, ${value}`}
          onLayout={detectWrapping}
          style={isWrapped && styles.row}
        >
          <LegendItem label={label} color={legendColor} />
          <AppText
            isTabular={isWrapped}
            variant={isLarge && !isWrapped ? 'title' : 'strong'}
            color={valueColor}
            style={isWrapped && styles.endAligned}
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
  endAligned: { marginStart: 'auto' },
})

export default StatRow
