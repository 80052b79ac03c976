import { StyleSheet, Text, type TextProps } from 'react-native'

import { useAdapters } from '@/context/AdaptersContext'
import type { ColorName } from '@/theme/colors'
import { useTheme } from '@/theme/ThemeContext'
import { getMaxFontScale, textStyles, type TextVariant } from '@/theme/typography'
import { addDirectionMarks } from '@/utils/textDirection'

interface AppTextProps extends TextProps {
  variant?: TextVariant
  color?: ColorName
  isCentered?: boolean
  /** Gives digits one width, for amounts in a column. */
  isTabular?: boolean
}

const AppText = ({
  variant = 'body',
  color,
  isCentered,
  isTabular,
  style,
  children,
  ...props
}: AppTextProps) => {
  const { colors } = useTheme()
  const { device } = useAdapters()
  const defaultColor = variant === 'secondary' || variant === 'caption' ? 'textSecondary' : 'text'
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...props}
      style={[
        textStyles[variant],
        { color: colors[color ?? defaultColor] },
        isCentered ? styles.centered : styles.leading,
        isTabular && styles.tabular,
        style,
      ]}
    >
      {device.isRightToLeft() && typeof children === 'string' ? addDirectionMarks(children) : children}
    </Text>
  )
}

const styles = StyleSheet.create({
  // Text follows the direction of the layout, whatever its own script.
  leading: { textAlign: 'start' },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
})

export default AppText
