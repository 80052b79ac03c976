import type { IconName } from '@/components/common/Icon'
import Tile from '@/components/common/Tile'
import type { RecordSource } from '@/components/forms/RecordSheet'
import { useProperties } from '@/hooks/api/properties'
import { useUnits } from '@/hooks/api/units'
import { t } from '@/lang/i18n'
import type {
  ListPropertiesParams,
  ListUnitsParams,
  Property,
  PropertyKind,
  Unit,
} from '@/services/generated/api.schemas'
import { getUnitName } from '@/utils/unitNames'

export const PROPERTY_ICONS: Record<PropertyKind, IconName> = {
  residential: 'office-building-outline',
  commercial: 'storefront-outline',
  mixed: 'city-variant-outline',
}

export const propertySource: RecordSource<Property, ListPropertiesParams> = {
  useRows: useProperties,
  describeRow: (property) => ({
    title: property.name,
    subtitle: property.address_text,
    leading: <Tile icon={PROPERTY_ICONS[property.kind]} />,
  }),
  getEmptyState: () => ({ title: t('properties.noneTitle'), message: t('properties.none') }),
}

export const unitSource: RecordSource<Unit, ListUnitsParams> = {
  useRows: useUnits,
  describeRow: (unit) => ({
    title: getUnitName(unit),
    subtitle: unit.tenant_name ?? unit.owner_name ?? t(`properties.unitStatuses.${unit.status}`),
    leading: <Tile label={unit.label} />,
  }),
  getEmptyState: () => ({
    icon: 'door',
    title: t('properties.noUnitsTitle'),
    message: t('properties.noUnits'),
  }),
}
