import { useState } from 'react'

import ConfirmDialog from '@/components/common/ConfirmDialog'
import ListRow from '@/components/common/ListRow'
import Sheet from '@/components/common/Sheet'
import Tile from '@/components/common/Tile'
import CompleteMilestoneSheet from '@/components/sales/CompleteMilestoneSheet'
import MilestoneSheet from '@/components/sales/MilestoneSheet'
import { useDeleteMilestone } from '@/hooks/api/sales'
import { t } from '@/lang/i18n'
import type { Milestone } from '@/services/generated/api.schemas'

interface MilestoneActionsProps {
  milestone: Milestone
  onClose: () => void
}

/** A sheet of actions, which the chosen action's own sheet replaces. */
const MilestoneActions = ({ milestone, onClose }: MilestoneActionsProps) => {
  const deletion = useDeleteMilestone()
  const [action, setAction] = useState<'complete' | 'edit' | 'delete' | null>(null)
  switch (action) {
    case 'complete':
      return <CompleteMilestoneSheet milestone={milestone} onClose={onClose} />
    case 'edit':
      return <MilestoneSheet propertyId={milestone.property} milestone={milestone} onClose={onClose} />
    case 'delete':
      return (
        <ConfirmDialog
          isDestructive
          title={milestone.name}
          message={t('sales.milestones.deleteMessage', { name: milestone.name })}
          confirmLabel={t('common.delete')}
          onConfirm={() => deletion.mutateAsync(milestone.id)}
          onClose={onClose}
        />
      )
    case null:
      return (
        <Sheet title={milestone.name} onClose={onClose}>
          {!milestone.completed_date && (
            <ListRow
              title={t('sales.milestones.complete')}
              leading={<Tile icon="flag-checkered" tone="success" />}
              onPress={() => setAction('complete')}
            />
          )}
          <ListRow
            title={t('sales.milestones.edit')}
            leading={<Tile icon="pencil-outline" />}
            onPress={() => setAction('edit')}
          />
          {milestone.buyer_count === 0 && (
            <ListRow
              title={t('common.delete')}
              leading={<Tile icon="trash-can-outline" tone="danger" />}
              onPress={() => setAction('delete')}
            />
          )}
        </Sheet>
      )
  }
}

export default MilestoneActions
