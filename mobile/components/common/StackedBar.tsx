import { StyleSheet, View } from 'react-native'

import type { ColorName } from '@/theme/colors'
import { useTheme } from '@/theme/ThemeContext'

interface StackedBarProps {
  segments: { weight: number; color: ColorName }[]
  /** The chart's content in words. */
  summary: string
}

const StackedBar = ({ segments, summary }: StackedBarProps) => {
  const { colors } = useTheme()
  const visibleSegments = segments.filter(({ weight }) => weight > 0)
  const totalWeight = visibleSegments.reduce((total, { weight }) => total + weight, 0)
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={[styles.bar, totalWeight === 0 && { backgroundColor: colors.neutralFill }]}
    >
      {visibleSegments.map(({ weight, color }, index) => (
        <View
          key={index}
          style={[styles.segment, { flexGrow: weight / totalWeight, backgroundColor: colors[color] }]}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { height: 10, flexDirection: 'row', gap: 3, borderRadius: 5 },
  segment: { flexBasis: 6, borderRadius: 5 },
})

export default StackedBar
