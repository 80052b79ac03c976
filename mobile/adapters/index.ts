import type { ComponentType } from 'react'

import DatePicker, { type DatePickerProps } from '@/adapters/DatePicker'
import { device, type DeviceAdapter } from '@/adapters/device'
import { encryption, type EncryptionAdapter } from '@/adapters/encryption'
import { files, type FilesAdapter } from '@/adapters/files'
import { fileStorage, type FileStorageAdapter } from '@/adapters/fileStorage'
import { links, type LinksAdapter } from '@/adapters/links'
import { network, type NetworkAdapter } from '@/adapters/network'
import { type KeyValueStore, secureStore } from '@/adapters/secureStore'
import { sharing, type SharingAdapter } from '@/adapters/sharing'
import { storage, type StorageAdapter } from '@/adapters/storage'

/** Everything that the app needs from the phone and from outside services. */
export interface Adapters {
  serverUrl: string
  DatePicker: ComponentType<DatePickerProps>
  device: DeviceAdapter
  encryption: EncryptionAdapter
  files: FilesAdapter
  fileStorage: FileStorageAdapter
  links: LinksAdapter
  network: NetworkAdapter
  secureStore: KeyValueStore
  sharing: SharingAdapter
  storage: StorageAdapter
}

export const phoneAdapters: Omit<Adapters, 'serverUrl'> = {
  DatePicker,
  device,
  encryption,
  files,
  fileStorage,
  links,
  network,
  secureStore,
  sharing,
  storage,
}
