import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg from 'react-native-svg'

import { useAdapters } from '@/context/AdaptersContext'

interface ChartCanvasProps {
  height: number
  children: (width: number) => ReactNode
}

/**
 * An SVG as wide as its parent. It is mirrored in a right-to-left layout, so it must hold no text.
 * Screen readers skip it, so the caller also gives its figures as text.
 */
const ChartCanvas = ({ height, children }: ChartCanvasProps) => {
  const [width, setWidth] = useState(0)
  const scaleX = useAdapters().device.isRightToLeft() ? -1 : 1
  return (
    <View
      aria-hidden
      style={{ height, transform: [{ scaleX }] }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {children(width)}
        </Svg>
      )}
    </View>
  )
}

export default ChartCanvas
