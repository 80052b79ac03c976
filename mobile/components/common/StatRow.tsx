import { StyleSheet, View } from 'react-native'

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

/** A few labelled figures side by side. */
const StatRow = ({ stats, isLarge }: StatRowProps) => (
  <View style={styles.row}>
    {stats.map(({ label, value, valueColor, legendColor }) => (
      <View key={label} accessible aria-label={`${label}, ${value}`}>
        <LegendItem label={label} color={legendColor} />
        <AppText variant={isLarge ? 'title' : 'strong'} color={valueColor}>
          {value}
        </AppText>
      </View>
    ))}
  </View>
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12, rowGap: 8 },
})

export default StatRow
