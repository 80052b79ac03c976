import { useState } from 'react'
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native'

interface WrapDetection {
  isWrapped: boolean
  /** The row's `key`, so that its items are measured again when the window or the texts change. */
  layoutKey: string
  /** The `onLayout` of each item. */
  detectWrapping: (event: LayoutChangeEvent) => void
}

/** Detects that the items of a wrapping row, which show `texts`, need more than one line. */
export const useWrapDetection = (texts: string[]): WrapDetection => {
  const { width, fontScale } = useWindowDimensions()
  const layoutKey = [width, fontScale, ...texts].join()
  const [wrappedLayoutKey, setWrappedLayoutKey] = useState<string>()

  const detectWrapping = ({ nativeEvent }: LayoutChangeEvent) => {
    if (nativeEvent.layout.y > 0) {
      setWrappedLayoutKey(layoutKey)
    }
  }
  return { isWrapped: wrappedLayoutKey === layoutKey, layoutKey, detectWrapping }
}
