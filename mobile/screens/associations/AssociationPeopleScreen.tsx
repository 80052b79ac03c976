import { useState } from 'react'

import UnitPeopleSheet from '@/components/associations/UnitPeopleSheet'
import ListRow from '@/components/common/ListRow'
import PagedList from '@/components/common/PagedList'
import Screen from '@/components/common/Screen'
import SearchBar from '@/components/common/SearchBar'
import Tile from '@/components/common/Tile'
import { unitSource } from '@/components/properties/recordSources'
import { useUnits } from '@/hooks/api/units'
import { useSearch } from '@/hooks/useSearch'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import type { Unit } from '@/services/generated/api.schemas'
import { joinDetails } from '@/utils/text'
import { getUnitName } from '@/utils/unitNames'

const AssociationPeopleScreen = ({ route }: RouteProps<'AssociationPeople'>) => {
  const search = useSearch()
  const units = useUnits({ property: route.params.propertyId, search: search.query })
  const [selectedUnit, setSelectedUnit] = useState<Unit | null>(null)
  return (
    <Screen title={t('associations.setup.people')}>
      <PagedList
        query={units}
        header={<SearchBar search={search} />}
        renderRow={(unit) => (
          <ListRow
            title={unit.owner_name ?? t('associations.setup.noOwner')}
            subtitle={joinDetails(
              getUnitName(unit),
              unit.tenant_name && t('associations.setup.tenantName', { name: unit.tenant_name }),
            )}
            leading={<Tile label={unit.label} tone={unit.owner_member ? 'neutral' : 'warning'} />}
            onPress={() => setSelectedUnit(unit)}
          />
        )}
        isFiltered={!!search.query}
        emptyState={unitSource.getEmptyState()}
      />
      {selectedUnit && <UnitPeopleSheet unit={selectedUnit} onClose={() => setSelectedUnit(null)} />}
    </Screen>
  )
}

export default AssociationPeopleScreen
