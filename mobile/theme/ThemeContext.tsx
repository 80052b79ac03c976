import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import { useFonts } from 'expo-font'
import { StatusBar } from 'expo-status-bar'
import { createContext, type PropsWithChildren, use, useEffect, useMemo, useState } from 'react'
import { useColorScheme } from 'react-native'

import type { AppearanceMode } from '@/adapters/appearance'
import { useAdapters } from '@/context/AdaptersContext'
import { type Colors, darkColors, lightColors } from '@/theme/colors'
import { INTER_FAMILY } from '@/theme/typography'
import { requireValue } from '@/utils/requireValue'
import { showErrorToast } from '@/utils/toast'

const STORAGE_KEY = 'appearance'

export const APPEARANCE_MODES: AppearanceMode[] = ['auto', 'light', 'dark']

interface Theme {
  colors: Colors
  isDark: boolean
}

interface AppearanceControls {
  mode: AppearanceMode
  saveMode: (mode: AppearanceMode) => void
}

const LIGHT_THEME: Theme = { colors: lightColors, isDark: false }
const DARK_THEME: Theme = { colors: darkColors, isDark: true }

const ThemeContext = createContext(LIGHT_THEME)
const AppearanceContext = createContext<AppearanceControls | null>(null)

/** Returns null until the stored mode is read. */
const useStoredAppearance = (): AppearanceControls | null => {
  const { appearance, secureStore } = useAdapters()
  const [mode, setMode] = useState<AppearanceMode | null>(null)

  useEffect(() => {
    secureStore.getItem(STORAGE_KEY).then(
      (storedMode) => setMode(APPEARANCE_MODES.find((candidate) => candidate === storedMode) ?? 'auto'),
      // The app must start without this preference. SessionProvider reports an unreadable store.
      () => setMode('auto'),
    )
  }, [secureStore])

  useEffect(() => {
    if (mode) {
      appearance.applyMode(mode)
    }
  }, [appearance, mode])

  return useMemo(() => {
    const saveMode = (newMode: AppearanceMode) => {
      setMode(newMode)
      secureStore.setItem(STORAGE_KEY, newMode).catch(showErrorToast)
    }
    return mode && { mode, saveMode }
  }, [mode, secureStore])
}

export const ThemeProvider = ({ children }: PropsWithChildren) => {
  const systemScheme = useColorScheme()
  const controls = useStoredAppearance()
  const [isTextFontLoaded, textFontError] = useFonts([INTER_FAMILY])
  const [isIconFontLoaded, iconFontError] = useFonts(MaterialCommunityIcons.font)
  const areFontsPending = (!isTextFontLoaded && !textFontError) || (!isIconFontLoaded && !iconFontError)

  if (!controls || areFontsPending) {
    return null
  }
  const colorScheme = controls.mode === 'auto' ? systemScheme : controls.mode
  return (
    <AppearanceContext value={controls}>
      <ThemeContext value={colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
        <StatusBar style="light" />
        {children}
      </ThemeContext>
    </AppearanceContext>
  )
}

export const useTheme = (): Theme => use(ThemeContext)

export const useAppearance = (): AppearanceControls =>
  requireValue(use(AppearanceContext), 'AppearanceContext')
