import AssociationOverview from '@/components/associations/AssociationOverview'
import ListRow from '@/components/common/ListRow'
import PagedList from '@/components/common/PagedList'
import QueryScreen from '@/components/common/QueryScreen'
import Screen from '@/components/common/Screen'
import { propertySource } from '@/components/properties/recordSources'
import { usePropertyEmptyState } from '@/components/properties/usePropertyEmptyState'
import { useProperties, useProperty } from '@/hooks/api/properties'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { useAppNavigation } from '@/navigation/useAppNavigation'

const ChosenAssociation = ({ propertyId }: { propertyId: string }) => (
  <QueryScreen title={t('associations.title')} query={useProperty(propertyId)}>
    {(property) => <AssociationOverview property={property} />}
  </QueryScreen>
)

/** Lists the buildings, or shows the only one. */
const AssociationPicker = () => {
  const navigation = useAppNavigation()
  const properties = useProperties({ is_active: true })
  const emptyState = usePropertyEmptyState()
  const [firstProperty, secondProperty] = properties.data ?? []
  if (firstProperty && !secondProperty) {
    return <AssociationOverview property={firstProperty} />
  }
  return (
    <Screen title={t('associations.title')}>
      <PagedList
        query={properties}
        renderRow={(property) => (
          <ListRow
            {...propertySource.describeRow(property)}
            onPress={() => navigation.push('Association', { propertyId: property.id })}
          />
        )}
        emptyState={{ ...emptyState, message: t('associations.empty') }}
      />
    </Screen>
  )
}

const AssociationScreen = ({ route: { params } }: RouteProps<'Association'>) =>
  params?.propertyId ? <ChosenAssociation propertyId={params.propertyId} /> : <AssociationPicker />

export default AssociationScreen
