import { formatConsumption } from '@/components/associations/associationLabels'
import DetailRow from '@/components/common/DetailRow'
import ListRow from '@/components/common/ListRow'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import { useCostShare } from '@/hooks/api/associations'
import { t } from '@/lang/i18n'
import type { CostShareDetail } from '@/services/generated/api.schemas'
import { formatMoney, isPositive } from '@/utils/money'
import { formatArea, formatNumber } from '@/utils/numbers'
import { joinDetails } from '@/utils/text'

const describeProportion = ({ weight, allocation: { method, total_weight } }: CostShareDetail): string => {
  if (method === 'equal') {
    return t('associations.calculation.equal', { count: Number(total_weight) })
  }
  const total = method === 'ownership_share' ? formatNumber(total_weight, 6) : formatArea(total_weight)
  return t('associations.partOf', { part: formatNumber(weight, 6), total })
}

/** Explains an invoice that is one unit's part of a shared bill. It renders nothing for other invoices. */
const ShareCalculation = ({ invoiceId }: { invoiceId: string }) => {
  const share = useCostShare(invoiceId).data
  if (!share) {
    return null
  }
  const { allocation, consumption } = share
  const { currency, method, total_consumption, consumption_unit } = allocation
  const totalConsumption = total_consumption && formatConsumption(total_consumption, consumption_unit)
  return (
    <>
      <SectionHeader title={t('associations.calculation.title')} />
      <RowCard>
        <ListRow
          title={t('associations.calculation.total')}
          subtitle={totalConsumption}
          value={formatMoney(allocation.amount, currency)}
          valueColor="textSecondary"
        />
        {!!consumption && !!totalConsumption && (
          <ListRow
            title={t('associations.calculation.metered')}
            subtitle={joinDetails(
              t('associations.partOf', { part: formatNumber(consumption, 3), total: totalConsumption }),
              t('associations.calculation.readings', {
                previous: formatNumber(share.previous_reading ?? 0, 3),
                current: formatNumber(share.current_reading ?? 0, 3),
              }),
            )}
            value={formatMoney(share.metered_amount, currency)}
          />
        )}
        {isPositive(allocation.shared_amount) && (
          <ListRow
            title={
              method === 'meter'
                ? t('associations.calculation.remainder', {
                    amount: formatMoney(allocation.shared_amount, currency),
                  })
                : t(`associations.methods.${method}`)
            }
            subtitle={describeProportion(share)}
            value={formatMoney(share.shared_amount, currency)}
          />
        )}
        <DetailRow
          isTotal
          label={t('associations.calculation.result')}
          value={formatMoney(share.amount, currency)}
        />
      </RowCard>
    </>
  )
}

export default ShareCalculation
