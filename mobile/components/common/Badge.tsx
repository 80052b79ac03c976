import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import type { Tone } from '@/theme/colors'
import { useTheme } from '@/theme/ThemeContext'

export interface BadgeProps {
  label: string
  tone: Tone
}

const Badge = ({ label, tone }: BadgeProps) => {
  const { colors } = useTheme()
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Fill`] }]}>
      <AppText variant="badge" color={tone} maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 9, paddingVertical: 3, borderRadius: 12 },
})

export default Badge
