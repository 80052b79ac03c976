import Big from 'big.js'

import DetailRow from '@/components/common/DetailRow'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import { findApprovedAmount } from '@/components/maintenance/workOrderLabels'
import { t } from '@/lang/i18n'
import type { WorkOrderDetail } from '@/services/generated/api.schemas'
import { formatMoney, isPositive } from '@/utils/money'

interface WorkOrderCostsProps {
  order: WorkOrderDetail
}

const WorkOrderCosts = ({ order }: WorkOrderCostsProps) => {
  const { cost, currency } = order
  if (!cost) {
    return null
  }
  const quotedAmount = findApprovedAmount(order)
  const difference = Big(cost)
    .minus(quotedAmount ?? cost)
    .toFixed()
  return (
    <>
      <SectionHeader title={t('maintenance.costs.title')} />
      <RowCard>
        {quotedAmount && (
          <DetailRow label={t('maintenance.costs.quoted')} value={formatMoney(quotedAmount, currency)} />
        )}
        {difference !== '0' && (
          <DetailRow
            label={t('maintenance.costs.difference')}
            value={formatMoney(difference, currency)}
            valueColor={isPositive(difference) ? 'danger' : 'success'}
          />
        )}
        <DetailRow isTotal label={t('maintenance.costs.final')} value={formatMoney(cost, currency)} />
      </RowCard>
    </>
  )
}

export default WorkOrderCosts
