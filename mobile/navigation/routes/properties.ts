import type { RouteTable } from '@/navigation/types'
import AddUnitsScreen from '@/screens/properties/AddUnitsScreen'
import ChangePayerScreen from '@/screens/properties/ChangePayerScreen'
import EditPropertyScreen from '@/screens/properties/EditPropertyScreen'
import EditUnitScreen from '@/screens/properties/EditUnitScreen'
import NewPropertyScreen from '@/screens/properties/NewPropertyScreen'
import NewUnitScreen from '@/screens/properties/NewUnitScreen'
import PropertyDetailScreen from '@/screens/properties/PropertyDetailScreen'
import PropertyListScreen from '@/screens/properties/PropertyListScreen'
import UnitDetailScreen from '@/screens/properties/UnitDetailScreen'
import type { PayerRole } from '@/services/generated/api.schemas'

export type PropertyParams = {
  Properties: undefined
  NewProperty: undefined
  PropertyDetail: { id: string }
  EditProperty: { id: string }
  AddUnits: { propertyId: string }
  NewUnit: { propertyId: string }
  UnitDetail: { id: string }
  EditUnit: { id: string }
  ChangePayer: { id: string; role: PayerRole }
}

export const propertyRoutes: RouteTable<PropertyParams> = {
  Properties: { component: PropertyListScreen, path: 'properties' },
  NewProperty: { component: NewPropertyScreen, path: 'properties/new', presentation: 'form' },
  PropertyDetail: { component: PropertyDetailScreen, path: 'properties/:id', recordType: 'property' },
  EditProperty: { component: EditPropertyScreen, path: 'properties/:id/edit', presentation: 'form' },
  AddUnits: { component: AddUnitsScreen, path: 'properties/:propertyId/units/bulk', presentation: 'form' },
  NewUnit: { component: NewUnitScreen, path: 'properties/:propertyId/units/new', presentation: 'form' },
  UnitDetail: { component: UnitDetailScreen, path: 'units/:id', recordType: 'unit' },
  EditUnit: { component: EditUnitScreen, path: 'units/:id/edit', presentation: 'form' },
  ChangePayer: { component: ChangePayerScreen, presentation: 'form' },
}
