import { Camera } from 'expo-camera'
import { Image } from 'expo-image'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { launchImageLibraryAsync } from 'expo-image-picker'

import type { LocalFile } from '@/adapters/files'

export interface PhotosAdapter {
  /** Prompts if the system still allows that, and resolves to whether the camera may be used. */
  requestCameraPermission: () => Promise<boolean>
  /** Resolves to the chosen URIs, or none when the user cancels. The system picker needs no permission. */
  pickPhotos: (maxCount: number) => Promise<string[]>
  /** Returns a JPEG small enough to upload. It rejects when `uri` is not an image. */
  resizePhoto: (uri: string) => Promise<LocalFile>
  /** Deletes the downloaded photos that are kept for offline viewing. */
  clearCache: () => Promise<unknown>
}

const MAX_SIDE_PIXELS = 1600
const JPEG_QUALITY = 0.8

export const photos: PhotosAdapter = {
  requestCameraPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  pickPhotos: async (maxCount) => {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    })
    return assets?.map(({ uri }) => uri) ?? []
  },
  resizePhoto: async (uri) => {
    const context = ImageManipulator.manipulate(uri, {
      maxWidth: MAX_SIDE_PIXELS,
      maxHeight: MAX_SIDE_PIXELS,
    })
    const image = await context.renderAsync()
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    // The bitmaps are native memory, which garbage collection would free much later.
    context.release()
    image.release()
    return { uri: result.uri, name: 'photo.jpg', mimeType: 'image/jpeg' }
  },
  clearCache: () => Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]),
}
