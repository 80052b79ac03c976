import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Icon, { type IconName } from '@/components/common/Icon'
import Touchable from '@/components/common/Touchable'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import { useTheme } from '@/theme/ThemeContext'

interface ChipProps {
  label: string
  icon?: IconName
  isSelected?: boolean
  onPress: () => void
}

const Chip = ({ label, icon, isSelected, onPress }: ChipProps) => {
  const { colors } = useTheme()
  const isNarrow = useIsNarrow()
  const contentColor = isSelected ? 'onPrimary' : 'text'
  return (
    <Touchable aria-label={label} aria-selected={isSelected} onPress={onPress} style={styles.target}>
      <View
        style={[
          styles.chip,
          isNarrow && styles.narrowChip,
          {
            backgroundColor: isSelected ? colors.primary : colors.surface,
            borderColor: isSelected ? colors.primary : colors.divider,
          },
        ]}
      >
        {icon && <Icon name={icon} size={16} color={contentColor} />}
        <AppText variant="control" color={contentColor} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: 4 },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: 24,
  },
  narrowChip: { gap: 4, paddingHorizontal: 10 },
  label: { flexShrink: 1 },
})

export default Chip
