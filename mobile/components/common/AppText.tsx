import { StyleSheet, Text, type TextProps } from 'react-native'

import { useAdapters } from '@/context/AdaptersContext'
import type { ColorName } from '@/theme/colors'
import { useTheme } from '@/theme/ThemeContext'
import { textStyles, type TextVariant } from '@/theme/typography'

const ARABIC_LETTER = /[\u0621-\u064a]/
const RIGHT_TO_LEFT_MARK = '\u200f'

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
  // A line takes its direction from its first letter, which in an Arabic line can belong to a Latin name.
  const needsDirectionMark =
    device.isRightToLeft() && typeof children === 'string' && ARABIC_LETTER.test(children)
  const defaultColor = variant === 'secondary' || variant === 'caption' ? 'textSecondary' : 'text'
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        textStyles[variant],
        { color: colors[color ?? defaultColor] },
        isCentered ? styles.centered : styles.leading,
        isTabular && styles.tabular,
        style,
      ]}
    >
      {needsDirectionMark ? RIGHT_TO_LEFT_MARK + children : children}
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
