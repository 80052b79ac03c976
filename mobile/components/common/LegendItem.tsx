import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import type { ColorName } from '@/theme/colors'
import { useTheme } from '@/theme/ThemeContext'

interface LegendItemProps {
  label: string
  color?: ColorName
}

const LegendItem = ({ label, color }: LegendItemProps) => {
  const { colors } = useTheme()
  return (
    <View style={styles.item}>
      {color && <View style={[styles.dot, { backgroundColor: colors[color] }]} />}
      <AppText variant="secondary">{label}</AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: 4 },
})

export default LegendItem
