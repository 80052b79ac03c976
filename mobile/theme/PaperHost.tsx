import { type PropsWithChildren, useMemo } from 'react'
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper'

import { useTheme } from '@/theme/ThemeContext'

/** Gives Paper's components the app's colours, and hosts its dialogs. */
const PaperHost = ({ children }: PropsWithChildren) => {
  const { colors, isDark } = useTheme()
  const paperTheme = useMemo(() => {
    const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme
    const { primary, onPrimary, background, surface, outline } = colors
    return {
      ...baseTheme,
      colors: {
        ...baseTheme.colors,
        primary,
        onPrimary,
        background,
        surface,
        outline,
        onSurface: colors.text,
        backdrop: colors.scrim,
      },
    }
  }, [colors, isDark])

  return <PaperProvider theme={paperTheme}>{children}</PaperProvider>
}

export default PaperHost
