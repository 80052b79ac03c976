import QueryScreen from '@/components/common/QueryScreen'
import Screen from '@/components/common/Screen'
import ScrollBody from '@/components/common/ScrollBody'
import PendingWrites from '@/components/offline/PendingWrites'
import UnitActions from '@/components/properties/UnitActions'
import { UNIT_SECTIONS } from '@/components/properties/unitSections'
import { useMembership, usePermission } from '@/context/MembershipContext'
import { useUnit } from '@/hooks/api/units'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { formatArea } from '@/utils/numbers'
import { joinDetails } from '@/utils/text'
import { getUnitName } from '@/utils/unitNames'

const UnitDetailScreen = ({ route }: RouteProps<'UnitDetail'>) => {
  const membership = useMembership()
  const canManage = usePermission('manage_properties')
  const sections = UNIT_SECTIONS.filter(({ permissions }) =>
    permissions.some((permission) => membership.permissions.includes(permission)),
  )

  return (
    <QueryScreen title={t('properties.unit')} query={useUnit(route.params.id)}>
      {(unit) => (
        <Screen
          title={getUnitName(unit)}
          subtitle={joinDetails(
            t(`properties.unitStatuses.${unit.status}`),
            unit.area_sqm && formatArea(unit.area_sqm),
          )}
          actions={canManage && <UnitActions unit={unit} />}
        >
          <ScrollBody>
            <PendingWrites recordId={unit.id} />
            {sections.map(({ Content }, index) => (
              <Content key={index} unit={unit} />
            ))}
          </ScrollBody>
        </Screen>
      )}
    </QueryScreen>
  )
}

export default UnitDetailScreen
