import { useWindowDimensions } from 'react-native'

const MIN_TWO_COLUMN_WIDTH = 270

/** True when the text is so large for the screen that a name and an amount cannot share a line. */
export const useIsLargeText = (): boolean => {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < MIN_TWO_COLUMN_WIDTH
}
