import { useState } from 'react'

import ListRow, { type ListRowProps } from '@/components/common/ListRow'
import PagedList from '@/components/common/PagedList'
import Tile from '@/components/common/Tile'
import MilestoneActions from '@/components/sales/MilestoneActions'
import MilestoneSheet from '@/components/sales/MilestoneSheet'
import type { SalesListProps } from '@/components/sales/SalesList'
import { usePermission } from '@/context/MembershipContext'
import { useMilestones } from '@/hooks/api/sales'
import { t } from '@/lang/i18n'
import type { Milestone } from '@/services/generated/api.schemas'
import { formatDate } from '@/utils/dates'
import { formatShortMoney } from '@/utils/money'
import { joinDetails } from '@/utils/text'

const describeMilestone = (milestone: Milestone): ListRowProps => {
  const { completed_date, expected_date } = milestone
  return {
    title: milestone.name,
    subtitle: joinDetails(
      completed_date
        ? t('sales.milestones.completed', { date: formatDate(completed_date) })
        : expected_date && t('sales.milestones.expected', { date: formatDate(expected_date) }),
      t('sales.milestones.buyerCount', { count: milestone.buyer_count }),
      formatShortMoney(milestone.total_amount, milestone.currency),
    ),
    leading: (
      <Tile
        icon={completed_date ? 'flag-checkered' : 'flag-outline'}
        tone={completed_date ? 'success' : 'neutral'}
      />
    ),
  }
}

const MilestoneList = ({ header, propertyId }: SalesListProps) => {
  const canManage = usePermission('manage_billing')
  const [selectedMilestone, setSelectedMilestone] = useState<Milestone | null>(null)
  const [isAdding, setIsAdding] = useState(false)
  return (
    <>
      <PagedList
        query={useMilestones(propertyId)}
        header={header}
        getSection={(milestone) => ({ title: milestone.property_name })}
        renderRow={(milestone) => (
          <ListRow
            {...describeMilestone(milestone)}
            onPress={canManage ? () => setSelectedMilestone(milestone) : undefined}
          />
        )}
        emptyState={{
          icon: 'flag-outline',
          title: t('sales.milestones.emptyTitle'),
          message: t('sales.milestones.empty'),
        }}
        floatingAction={canManage && { label: t('sales.milestones.add'), onPress: () => setIsAdding(true) }}
      />
      {isAdding && <MilestoneSheet propertyId={propertyId} onClose={() => setIsAdding(false)} />}
      {selectedMilestone && (
        <MilestoneActions milestone={selectedMilestone} onClose={() => setSelectedMilestone(null)} />
      )}
    </>
  )
}

export default MilestoneList
