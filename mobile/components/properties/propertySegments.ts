import type { ComponentType } from 'react'

import PropertyFinances from '@/components/accounts/PropertyFinances'
import PropertyDevices from '@/components/devices/PropertyDevices'
import PropertyDocuments from '@/components/documents/PropertyDocuments'
import PropertyUnits from '@/components/properties/PropertyUnits'
import type { TranslationKey } from '@/lang/i18n'
import type { Permission, Property } from '@/services/generated/api.schemas'

export interface PropertySegment {
  title: TranslationKey
  permission: Permission
  /** Renders cards into the property screen's scrolling body. */
  Content: ComponentType<{ property: Property }>
}

export const PROPERTY_SEGMENTS: PropertySegment[] = [
  { title: 'properties.units', permission: 'view_properties', Content: PropertyUnits },
  { title: 'accounts.finances', permission: 'view_finances', Content: PropertyFinances },
  { title: 'documents.title', permission: 'view_leases', Content: PropertyDocuments },
  { title: 'devices.title', permission: 'view_devices', Content: PropertyDevices },
]
