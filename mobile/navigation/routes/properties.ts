import type { RouteTable } from '@/navigation/types'
import EditPropertyScreen from '@/screens/properties/EditPropertyScreen'
import NewPropertyScreen from '@/screens/properties/NewPropertyScreen'
import PropertyListScreen from '@/screens/properties/PropertyListScreen'

export type PropertyParams = {
  Properties: undefined
  NewProperty: undefined
  EditProperty: { id: string }
}

export const propertyRoutes: RouteTable<PropertyParams> = {
  Properties: { component: PropertyListScreen, path: 'properties' },
  NewProperty: { component: NewPropertyScreen, path: 'properties/new', presentation: 'form' },
  EditProperty: { component: EditPropertyScreen, path: 'properties/:id/edit', presentation: 'form' },
}
