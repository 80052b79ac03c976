import type { ComponentType } from 'react'
import { View } from 'react-native'

const STORAGE_KEY = 'isRightToLeft'

export const browserLayoutDirection = {
  isRightToLeft: () => localStorage.getItem(STORAGE_KEY) === 'true',
  setRightToLeft: async (isRightToLeft: boolean) => {
    localStorage.setItem(STORAGE_KEY, String(isRightToLeft))
    location.reload()
  },
}

/** react-native-web has no I18nManager, and takes the direction from a `dir` prop. */
export const applyLayoutDirection = (App: ComponentType): ComponentType => {
  const directionProps = { dir: browserLayoutDirection.isRightToLeft() ? 'rtl' : 'ltr' }
  document.dir = directionProps.dir
  const DirectedApp = () => (
    <View {...directionProps} style={{ flex: 1 }}>
      <App />
    </View>
  )
  return DirectedApp
}
