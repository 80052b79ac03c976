import type { StateViewProps } from '@/components/common/StateView'
import { propertySource } from '@/components/properties/recordSources'
import { usePermission } from '@/context/MembershipContext'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'

export const usePropertyEmptyState = (): StateViewProps => {
  const navigation = useAppNavigation()
  if (!usePermission('manage_properties')) {
    return propertySource.getEmptyState()
  }
  return {
    title: t('properties.emptyTitle'),
    message: t('properties.empty'),
    actions: [
      { label: t('properties.add'), icon: 'plus', onPress: () => navigation.navigate('NewProperty') },
      {
        label: t('imports.units.title'),
        icon: 'file-table-outline',
        onPress: () => navigation.navigate('NewUnitImport'),
      },
    ],
  }
}
