import type { ComponentProps } from 'react'
import { StyleSheet, TextInput } from 'react-native'

import { useTheme } from '@/theme/ThemeContext'
import { FONTS } from '@/theme/typography'

export type AppTextInputProps = ComponentProps<typeof TextInput>

/** A text input in the theme's type and colours, without a frame. */
const AppTextInput = ({ style, ...props }: AppTextInputProps) => {
  const { colors, isDark } = useTheme()
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      {...props}
      style={[styles.input, { color: colors.text }, style]}
    />
  )
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, alignSelf: 'stretch', padding: 0, fontFamily: FONTS.regular, fontSize: 16 },
})

export default AppTextInput
