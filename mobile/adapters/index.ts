import type { ComponentType } from 'react'

import DatePicker, { type DatePickerProps } from '@/adapters/DatePicker'
import { device, type DeviceAdapter } from '@/adapters/device'
import { files, type FilesAdapter } from '@/adapters/files'
import { links, type LinksAdapter } from '@/adapters/links'
import { type KeyValueStore, secureStore } from '@/adapters/secureStore'
import { sharing, type SharingAdapter } from '@/adapters/sharing'

/** Everything that the app needs from the phone and from outside services. */
export interface Adapters {
  serverUrl: string
  DatePicker: ComponentType<DatePickerProps>
  device: DeviceAdapter
  files: FilesAdapter
  links: LinksAdapter
  secureStore: KeyValueStore
  sharing: SharingAdapter
}

export const phoneAdapters: Omit<Adapters, 'serverUrl'> = {
  DatePicker,
  device,
  files,
  links,
  secureStore,
  sharing,
}
