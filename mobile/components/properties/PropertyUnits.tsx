import { useState } from 'react'

import Button from '@/components/common/Button'
import IconButton from '@/components/common/IconButton'
import ListRow from '@/components/common/ListRow'
import QueryView from '@/components/common/QueryView'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import Skeleton from '@/components/common/Skeleton'
import StateView from '@/components/common/StateView'
import Tile from '@/components/common/Tile'
import UpcomingLeases from '@/components/leases/UpcomingLeases'
import FloorGrid from '@/components/properties/FloorGrid'
import PlannedChanges from '@/components/properties/PlannedChanges'
import { UNIT_STATES } from '@/components/properties/unitStates'
import { usePermission } from '@/context/MembershipContext'
import { useUnitGrid } from '@/hooks/api/properties'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { Property, UnitGridCell } from '@/services/generated/api.schemas'
import { formatMoney, isPositive } from '@/utils/money'

interface PropertyUnitsProps {
  property: Property
}

const PropertyUnits = ({ property }: PropertyUnitsProps) => {
  const navigation = useAppNavigation()
  const canManage = usePermission('manage_properties')
  const canViewLeases = usePermission('view_leases')
  const unitsQuery = useUnitGrid(property.id)
  const [isList, setIsList] = useState(false)
  const params = { propertyId: property.id }

  const openUnit = ({ id }: UnitGridCell) => navigation.push('UnitDetail', { id })
  const renderRow = (unit: UnitGridCell) => (
    <ListRow
      key={unit.id}
      title={unit.tenant_name ?? unit.owner_name ?? unit.label}
      leading={<Tile label={unit.label} />}
      value={
        unit.balance_due && isPositive(unit.balance_due)
          ? formatMoney(unit.balance_due, unit.currency)
          : undefined
      }
      badge={{ label: t(`units.states.${unit.state}`), tone: UNIT_STATES[unit.state].tone }}
      onPress={() => openUnit(unit)}
    />
  )

  return (
    <QueryView query={unitsQuery} skeleton={<Skeleton />}>
      {(units) =>
        units.length === 0 ? (
          <StateView
            title={t('properties.noUnitsTitle')}
            message={t('units.empty')}
            actions={[
              canManage && {
                label: t('units.add'),
                icon: 'plus',
                onPress: () => navigation.navigate('AddUnits', params),
              },
              canManage && {
                label: t('units.addOne'),
                onPress: () => navigation.navigate('NewUnit', params),
              },
            ]}
          />
        ) : (
          <>
            <SectionHeader
              title={
                unitsQuery.hasNextPage ? t('properties.units') : t('units.count', { count: units.length })
              }
              trailing={
                <IconButton
                  icon={isList ? 'view-grid-outline' : 'format-list-bulleted'}
                  label={t(isList ? 'units.showGrid' : 'units.showList')}
                  onPress={() => setIsList(!isList)}
                />
              }
            />
            <RowCard>
              {isList ? units.map(renderRow) : <FloorGrid units={units} onSelect={openUnit} />}
            </RowCard>
            {unitsQuery.hasNextPage && (
              <Button
                variant="outlined"
                label={t('units.showMore')}
                isLoading={unitsQuery.isFetchingNextPage}
                onPress={unitsQuery.fetchNextPage}
              />
            )}
            {canViewLeases && <UpcomingLeases propertyId={property.id} />}
            <PlannedChanges filter={{ property: property.id }} />
          </>
        )
      }
    </QueryView>
  )
}

export default PropertyUnits
