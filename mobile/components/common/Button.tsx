import { ActivityIndicator, StyleSheet } from 'react-native'

import AppText from '@/components/common/AppText'
import Icon, { type IconName } from '@/components/common/Icon'
import Touchable from '@/components/common/Touchable'
import { useIsLargeText } from '@/hooks/useIsLargeText'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import { CONTROL_RADIUS, TOUCH_TARGET } from '@/theme/layout'
import { useTheme } from '@/theme/ThemeContext'

export interface ButtonProps {
  label: string
  onPress: () => unknown
  variant?: 'filled' | 'outlined' | 'text'
  icon?: IconName
  isDestructive?: boolean
  isCompact?: boolean
  isLoading?: boolean
  isDisabled?: boolean
  isFloating?: boolean
}

const Button = ({
  label,
  onPress,
  variant = 'filled',
  icon,
  isDestructive,
  isCompact,
  isLoading,
  isDisabled,
  isFloating,
}: ButtonProps) => {
  const { colors } = useTheme()
  const isNarrow = useIsNarrow()
  // Large text needs the icon's space. A floating button limits its text instead, since it covers content.
  const visibleIcon = useIsLargeText() && !isFloating ? undefined : icon
  const accentColor = isDestructive ? 'danger' : 'primary'
  const contentColor = variant === 'filled' ? 'onPrimary' : accentColor
  const variantStyles = {
    filled: { backgroundColor: colors[accentColor] },
    outlined: { borderWidth: 1, borderColor: colors.outline },
    text: styles.text,
  }
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        isNarrow && !visibleIcon && styles.narrow,
        variantStyles[variant],
      ]}
    >
      {isLoading ? (
        <ActivityIndicator size="small" color={colors[contentColor]} />
      ) : (
        visibleIcon && <Icon name={visibleIcon} size={20} color={contentColor} />
      )}
      <AppText
        isCentered
        variant={isCompact || isNarrow || variant === 'text' ? 'strong' : 'section'}
        color={contentColor}
        maxFontSizeMultiplier={isFloating ? 1.4 : 2}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: CONTROL_RADIUS,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: 12 },
  narrow: { paddingHorizontal: 6, paddingVertical: 4 },
  text: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, paddingHorizontal: 4 },
  label: { flexShrink: 1 },
})

export default Button
