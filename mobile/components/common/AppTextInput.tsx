import type { ComponentProps } from 'react'
import { StyleSheet, TextInput } from 'react-native'

import { useAdapters } from '@/context/AdaptersContext'
import { useTheme } from '@/theme/ThemeContext'
import { FONTS } from '@/theme/typography'

export type AppTextInputProps = ComponentProps<typeof TextInput>

/** A text input in the theme's type and colours, without a frame. */
const AppTextInput = ({ style, ...props }: AppTextInputProps) => {
  const { colors, isDark } = useTheme()
  const { device } = useAdapters()
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      {...props}
      style={[styles.input, { color: colors.text }, device.isRightToLeft() && styles.rightAligned, style]}
    />
  )
}

const styles = StyleSheet.create({
  // Unlike Text, an input does not mirror its alignment.
  rightAligned: { textAlign: 'right' },
  input: { flex: 1, minWidth: 0, alignSelf: 'stretch', padding: 0, ...FONTS.regular, fontSize: 16 },
})

export default AppTextInput
