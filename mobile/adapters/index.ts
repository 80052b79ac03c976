import type { ComponentType } from 'react'

import { appearance, type AppearanceAdapter } from '@/adapters/appearance'
import { biometrics, type BiometricsAdapter } from '@/adapters/biometrics'
import CameraPreview, { type CameraPreviewProps } from '@/adapters/CameraPreview'
import DatePicker, { type DatePickerProps } from '@/adapters/DatePicker'
import { device, type DeviceAdapter } from '@/adapters/device'
import { encryption, type EncryptionAdapter } from '@/adapters/encryption'
import { files, type FilesAdapter } from '@/adapters/files'
import { fileStorage, type FileStorageAdapter } from '@/adapters/fileStorage'
import { links, type LinksAdapter } from '@/adapters/links'
import { network, type NetworkAdapter } from '@/adapters/network'
import { photos, type PhotosAdapter } from '@/adapters/photos'
import { push, type PushAdapter } from '@/adapters/push'
import { type KeyValueStore, secureStore } from '@/adapters/secureStore'
import { sharing, type SharingAdapter } from '@/adapters/sharing'
import { storage, type StorageAdapter } from '@/adapters/storage'
import { subscriptions, type SubscriptionsAdapter } from '@/adapters/subscriptions'

/** Everything that the app needs from the phone and from outside services. */
export interface Adapters {
  serverUrl: string
  appearance: AppearanceAdapter
  biometrics: BiometricsAdapter
  CameraPreview: ComponentType<CameraPreviewProps>
  DatePicker: ComponentType<DatePickerProps>
  device: DeviceAdapter
  encryption: EncryptionAdapter
  files: FilesAdapter
  fileStorage: FileStorageAdapter
  links: LinksAdapter
  network: NetworkAdapter
  photos: PhotosAdapter
  push: PushAdapter
  secureStore: KeyValueStore
  sharing: SharingAdapter
  storage: StorageAdapter
  subscriptions: SubscriptionsAdapter
}

export const phoneAdapters: Omit<Adapters, 'serverUrl'> = {
  appearance,
  biometrics,
  CameraPreview,
  DatePicker,
  device,
  encryption,
  files,
  fileStorage,
  links,
  network,
  photos,
  push,
  secureStore,
  sharing,
  storage,
  subscriptions,
}
