import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import { useFonts } from 'expo-font'
import { StatusBar } from 'expo-status-bar'
import { createContext, type PropsWithChildren, use } from 'react'
import { useColorScheme } from 'react-native'

import { type Colors, darkColors, lightColors } from '@/theme/colors'
import { FONT_ASSETS } from '@/theme/typography'

interface Theme {
  colors: Colors
  isDark: boolean
}

const LIGHT_THEME: Theme = { colors: lightColors, isDark: false }
const DARK_THEME: Theme = { colors: darkColors, isDark: true }

const ThemeContext = createContext(LIGHT_THEME)

export const ThemeProvider = ({ children }: PropsWithChildren) => {
  const colorScheme = useColorScheme()
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...MaterialCommunityIcons.font })

  if (!areFontsLoaded && !fontError) {
    return null
  }
  return (
    <ThemeContext value={colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
      <StatusBar style="light" />
      {children}
    </ThemeContext>
  )
}

export const useTheme = (): Theme => use(ThemeContext)
