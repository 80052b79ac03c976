import { useEffect, useImperativeHandle, useState } from 'react'
import { Image, StyleSheet } from 'react-native'

import type { CameraPreviewProps } from '@/adapters/CameraPreview'
import { requireValue } from '@/utils/requireValue'

// The colour and SVG path of a wall, a floor, a pipe, its joint, a drop and a puddle.
const SHAPES = [
  ['#d9cbb3', 'M0 0h600v900H0z'],
  ['#a98a5f', 'M0 700h600v200H0z'],
  ['#f4f5f6', 'M0 300h600v70H0z'],
  ['#aab4bd', 'M265 285h70v100h-70z'],
  ['#5aa9e6', 'M300 440l20 44a22 22 0 1 1-40 0z'],
  ['#5aa9e6', 'M170 780a130 34 0 1 0 260 0a130 34 0 1 0-260 0z'],
] as const

const drawPicture = (): string => {
  const canvas = Object.assign(document.createElement('canvas'), { width: 600, height: 900 })
  const context = requireValue(canvas.getContext('2d'), 'canvas context')
  for (const [color, path] of SHAPES) {
    context.fillStyle = color
    context.fill(new Path2D(path))
  }
  return canvas.toDataURL()
}

/** Shows and captures a drawn picture. */
const BrowserCameraPreview = ({ ref, onReady }: CameraPreviewProps) => {
  const [uri] = useState(drawPicture)
  useImperativeHandle(ref, () => ({ takePhoto: async () => uri }))
  useEffect(onReady, [onReady])
  return <Image source={{ uri }} style={StyleSheet.absoluteFill} />
}

export default BrowserCameraPreview
