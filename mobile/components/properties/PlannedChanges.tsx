import { useState } from 'react'

import ConfirmDialog from '@/components/common/ConfirmDialog'
import IconButton from '@/components/common/IconButton'
import ListRow from '@/components/common/ListRow'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import Tile from '@/components/common/Tile'
import { usePermission } from '@/context/MembershipContext'
import { useCancelPayerChange, usePayerChanges } from '@/hooks/api/units'
import { t } from '@/lang/i18n'
import type { ListPayerChangesParams } from '@/services/generated/api.schemas'
import { formatDate } from '@/utils/dates'
import { joinDetails } from '@/utils/text'

interface PlannedChangesProps {
  filter: ListPayerChangesParams
}

/** The changes of tenant or owner whose date has not come yet. */
const PlannedChanges = ({ filter }: PlannedChangesProps) => {
  const canManage = usePermission('manage_properties')
  const changes = usePayerChanges(filter).data ?? []
  const cancelChange = useCancelPayerChange()
  const [selectedId, setSelectedId] = useState<string | null>(null)

  return (
    <>
      {changes.length > 0 && <SectionHeader title={t('units.comingUp')} />}
      <RowCard>
        {changes.map(({ id, member_name, unit_label, payer_role, effective_date }) => (
          <ListRow
            key={id}
            title={
              member_name
                ? t('units.moveIn', { name: member_name, unit: unit_label })
                : t('units.moveOut', { unit: unit_label })
            }
            subtitle={joinDetails(t(`units.payerRoles.${payer_role}`), formatDate(effective_date))}
            leading={<Tile icon="key-variant" />}
            trailing={
              canManage && (
                <IconButton icon="close" label={t('units.cancelChange')} onPress={() => setSelectedId(id)} />
              )
            }
          />
        ))}
      </RowCard>
      {selectedId && (
        <ConfirmDialog
          title={t('units.cancelChange')}
          message={t('units.cancelChangeMessage')}
          confirmLabel={t('units.callOff')}
          onConfirm={() => cancelChange.mutateAsync(selectedId)}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  )
}

export default PlannedChanges
