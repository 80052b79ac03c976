import { CameraView } from 'expo-camera'
import { type Ref, useImperativeHandle, useRef } from 'react'
import { StyleSheet } from 'react-native'

import { requireValue } from '@/utils/requireValue'

export interface CameraHandle {
  /** Resolves to the URI of a full-size photo. Call it only after `onReady`. */
  takePhoto: () => Promise<string>
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>
  isTorchOn: boolean
  onReady: () => void
  onError: () => void
}

/** The back camera's live picture, which fills its parent. */
const CameraPreview = ({ ref, isTorchOn, onReady, onError }: CameraPreviewProps) => {
  const camera = useRef<CameraView>(null)
  useImperativeHandle(ref, () => ({
    takePhoto: async () => (await requireValue(camera.current, 'camera').takePictureAsync()).uri,
  }))
  return (
    <CameraView
      ref={camera}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  )
}

export default CameraPreview
