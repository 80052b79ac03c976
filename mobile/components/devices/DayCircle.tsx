import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import { formatWeekday } from '@/components/devices/weekdays'
import { useTheme } from '@/theme/ThemeContext'

const SIZE = 40

interface DayCircleProps {
  day: number
  isSelected: boolean
}

const DayCircle = ({ day, isSelected }: DayCircleProps) => {
  const { colors } = useTheme()
  return (
    <View style={[styles.circle, { backgroundColor: isSelected ? colors.primary : colors.neutralFill }]}>
      <AppText
        isCentered
        variant="badge"
        color={isSelected ? 'onPrimary' : 'neutral'}
        maxFontSizeMultiplier={1.4}
      >
        {formatWeekday(day, 'narrow')}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  circle: { flex: 1, maxWidth: SIZE, aspectRatio: 1, borderRadius: SIZE / 2, justifyContent: 'center' },
})

export default DayCircle
