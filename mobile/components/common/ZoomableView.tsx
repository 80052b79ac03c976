import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler'
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { useAdapters } from '@/context/AdaptersContext'

const MAX_SCALE = 5
const DOUBLE_TAP_SCALE = 2.5
const MIN_SWIPE_DISTANCE = 60

interface ZoomableViewProps extends PropsWithChildren {
  /** Called for a swipe while not zoomed: 1 towards the next item, -1 towards the previous one. */
  onSwipe: (step: number) => void
}

/** Zooms its content by pinch or double tap, and pans it while zoomed. */
const ZoomableView = ({ onSwipe, children }: ZoomableViewProps) => {
  const size = useSharedValue({ width: 0, height: 0 })
  const scale = useSharedValue(1)
  const offsetX = useSharedValue(0)
  const offsetY = useSharedValue(0)
  const swipeDistance = useSharedValue(0)
  const nextDirection = useAdapters().device.isRightToLeft() ? 1 : -1

  const clampOffset = (offset: number, length: number) => {
    'worklet'
    const maxOffset = (length * (scale.get() - 1)) / 2
    return clamp(offset, -maxOffset, maxOffset)
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const factor = clamp(scale.get() * scaleChange, 1, MAX_SCALE) / scale.get()
      const { width, height } = size.get()
      scale.set(scale.get() * factor)
      // These offsets keep the point between the fingers stationary.
      offsetX.set(clampOffset(offsetX.get() * factor + (focalX - width / 2) * (1 - factor), width))
      offsetY.set(clampOffset(offsetY.get() * factor + (focalY - height / 2) * (1 - factor), height))
      swipeDistance.set(0)
    },
  })
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      if (scale.get() > 1) {
        offsetX.set(clampOffset(offsetX.get() + changeX, size.get().width))
        offsetY.set(clampOffset(offsetY.get() + changeY, size.get().height))
      } else {
        swipeDistance.set(swipeDistance.get() + changeX)
      }
    },
    onDeactivate: () => {
      if (Math.abs(swipeDistance.get()) > MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, Math.sign(swipeDistance.get()) * nextDirection)
      }
      swipeDistance.set(withTiming(0))
    },
  })
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: ({ x, y }) => {
      const isZoomed = scale.get() > 1
      if (!isZoomed) {
        offsetX.set((x - size.get().width / 2) * (1 - DOUBLE_TAP_SCALE))
        offsetY.set((y - size.get().height / 2) * (1 - DOUBLE_TAP_SCALE))
      }
      scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE))
    },
  })
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap)

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), size.get().width) + swipeDistance.get() },
      { translateY: clampOffset(offsetY.get(), size.get().height) },
      { scale: scale.get() },
    ],
  }))

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => size.set(nativeEvent.layout)}
        style={styles.fill}
      >
        <Animated.View style={[styles.fill, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
})

export default ZoomableView
