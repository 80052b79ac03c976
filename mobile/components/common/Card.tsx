import { StyleSheet, View, type ViewProps } from 'react-native'

import { CARD_RADIUS } from '@/theme/layout'
import { useTheme } from '@/theme/ThemeContext'

const Card = ({ style, ...props }: ViewProps) => {
  const { colors } = useTheme()
  return (
    <View
      {...props}
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.divider }, style]}
    />
  )
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 16, borderWidth: 1, borderRadius: CARD_RADIUS, overflow: 'hidden' },
})

export default Card
