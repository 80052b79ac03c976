import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_WIDTH = 360

/** True when a line holds few characters, because the phone is small or the text is large. */
export const useIsNarrow = (): boolean => {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < MIN_REGULAR_WIDTH
}
