import ListRow from '@/components/common/ListRow'
import QueryView from '@/components/common/QueryView'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import Skeleton from '@/components/common/Skeleton'
import Tile from '@/components/common/Tile'
import { usePermission } from '@/context/MembershipContext'
import { useAllUnits } from '@/hooks/api/units'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { Unit } from '@/services/generated/api.schemas'

const SetupSection = ({ propertyId }: { propertyId: string }) => {
  const navigation = useAppNavigation()
  const canManage = usePermission('manage_properties')

  const renderRows = (units: Unit[]) => {
    const unweightedCount = units.filter((unit) => !unit.area_sqm && !unit.ownership_share).length
    const unownedCount = units.filter((unit) => !unit.owner_member).length
    return (
      <RowCard>
        {canManage && (
          <ListRow
            title={t('associations.setup.shares')}
            subtitle={
              unweightedCount
                ? t('associations.setup.sharesMissing', { count: unweightedCount })
                : t('units.count', { count: units.length })
            }
            leading={<Tile icon="chart-pie" tone={unweightedCount ? 'warning' : 'info'} />}
            onPress={() => navigation.navigate('UnitShares', { propertyId })}
          />
        )}
        <ListRow
          title={t('associations.setup.people')}
          subtitle={
            unownedCount
              ? t('associations.setup.ownersMissing', { count: unownedCount })
              : t('associations.setup.peopleHint')
          }
          leading={<Tile icon="account-key-outline" tone={unownedCount ? 'warning' : 'info'} />}
          onPress={() => navigation.push('AssociationPeople', { propertyId })}
        />
      </RowCard>
    )
  }

  return (
    <>
      <SectionHeader title={t('associations.setup.title')} />
      <QueryView query={useAllUnits(propertyId)} skeleton={<Skeleton rowCount={2} />}>
        {renderRows}
      </QueryView>
    </>
  )
}

export default SetupSection
