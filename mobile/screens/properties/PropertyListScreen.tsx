import FloatingButton from '@/components/common/FloatingButton'
import ListRow from '@/components/common/ListRow'
import PagedList from '@/components/common/PagedList'
import Screen from '@/components/common/Screen'
import SearchBar from '@/components/common/SearchBar'
import { propertySource } from '@/components/properties/recordSources'
import { useMembership, usePermission } from '@/context/MembershipContext'
import { useProperties } from '@/hooks/api/properties'
import { useSearch } from '@/hooks/useSearch'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'

const PropertyListScreen = ({ navigation }: RouteProps<'Properties'>) => {
  const membership = useMembership()
  const canManage = usePermission('manage_properties')
  const search = useSearch()
  const properties = useProperties({ search: search.query })

  return (
    <Screen title={t('navigation.properties')} subtitle={membership.portfolio_name}>
      <PagedList
        query={properties}
        header={<SearchBar search={search} placeholder={t('properties.searchPlaceholder')} />}
        renderRow={(property) => (
          <ListRow
            {...propertySource.describeRow(property)}
            onPress={() => navigation.navigate('EditProperty', { id: property.id })}
          />
        )}
        isFiltered={!!search.query}
        emptyState={propertySource.getEmptyState()}
      />
      {canManage && (
        <FloatingButton label={t('properties.add')} onPress={() => navigation.navigate('NewProperty')} />
      )}
    </Screen>
  )
}

export default PropertyListScreen
