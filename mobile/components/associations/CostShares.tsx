import { describeWeight, formatConsumption } from '@/components/associations/associationLabels'
import { getStatusBadge } from '@/components/billing/billingLabels'
import RowSection from '@/components/common/RowSection'
import { t } from '@/lang/i18n'
import { useOpenRecord } from '@/navigation/useOpenRecord'
import type { CostShare, SplitMethod } from '@/services/generated/api.schemas'
import { formatMoney } from '@/utils/money'

interface CostSharesProps {
  shares: CostShare[]
  method: SplitMethod
  currency: string
  consumptionUnit: string
}

const CostShares = ({ shares, method, currency, consumptionUnit }: CostSharesProps) => {
  const openRecord = useOpenRecord()
  return (
    <RowSection
      title={t('associations.unitParts')}
      visibleCount={20}
      rows={shares.map(({ unit, unit_label, weight, consumption, amount, invoice, status }) => ({
        id: unit,
        title: unit_label,
        subtitle: consumption
          ? formatConsumption(consumption, consumptionUnit)
          : describeWeight(weight, method),
        value: formatMoney(amount, currency),
        badge: status ? getStatusBadge(status) : undefined,
        onPress: invoice ? openRecord('invoice', invoice) : undefined,
      }))}
    />
  )
}

export default CostShares
