import { Appearance } from 'react-native'

export type AppearanceMode = 'auto' | 'light' | 'dark'

export interface AppearanceAdapter {
  /** Applies `mode` to the system's own views, such as pickers and share sheets. */
  applyMode: (mode: AppearanceMode) => void
}

export const appearance: AppearanceAdapter = { applyMode: (mode) => Appearance.setColorScheme(mode) }
