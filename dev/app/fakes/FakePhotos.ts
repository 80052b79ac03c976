import { useEffect, useImperativeHandle } from 'react'

import type { CameraPreviewProps } from '@/adapters/CameraPreview'
import type { LocalFile } from '@/adapters/files'
import type { PhotosAdapter } from '@/adapters/photos'
import { requireValue } from '@/utils/requireValue'

export class FakePhotos implements PhotosAdapter {
  isCameraPermitted = true
  /** What the camera captures. */
  cameraPhoto: LocalFile | null = null
  /** What the library picker returns. Like some Android pickers, it ignores the selection limit. */
  libraryPhotos: LocalFile[] = []
  isCacheCleared = false

  clearCache = async () => void (this.isCacheCleared = true)

  requestCameraPermission = async () => this.isCameraPermitted

  pickPhotos = async () => this.libraryPhotos.map(({ uri }) => uri)

  resizePhoto = async (uri: string) => {
    const files = [this.cameraPhoto, ...this.libraryPhotos]
    const image = files.find((file) => file?.uri === uri && file.mimeType.startsWith('image/'))
    return requireValue(image, `image at ${uri}`)
  }
}

export const createFakeCameraPreview = (photos: FakePhotos) => {
  const FakeCameraPreview = ({ ref, onReady }: CameraPreviewProps) => {
    useImperativeHandle(ref, () => ({
      takePhoto: async () => requireValue(photos.cameraPhoto, 'cameraPhoto').uri,
    }))
    useEffect(onReady, [onReady])
    return null
  }
  return FakeCameraPreview
}
