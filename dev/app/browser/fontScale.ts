import { Dimensions, type ScaledSize } from 'react-native'

/** React Native for Web always reports a `fontScale` of 1. The screenshots set another in `data-font-scale`. */
export const reportFontScale = () =>
  Dimensions.addEventListener('change', ({ window }: { window: ScaledSize }) => {
    window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1)
  })
