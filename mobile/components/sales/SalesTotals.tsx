import Card from '@/components/common/Card'
import StatRow from '@/components/common/StatRow'
import SaleProgressCard from '@/components/sales/SaleProgressCard'
import { useSalesSummary } from '@/hooks/api/sales'
import { t } from '@/lang/i18n'
import { formatNumber } from '@/utils/numbers'

interface SalesTotalsProps {
  propertyId?: string
}

const SalesTotals = ({ propertyId }: SalesTotalsProps) => {
  const summary = useSalesSummary(propertyId).data
  if (!summary) {
    return null
  }
  return (
    <>
      {summary.collections.map((collections) => (
        <SaleProgressCard key={collections.currency} collections={collections} />
      ))}
      <Card>
        <StatRow
          isLarge
          stats={[
            { label: t('sales.available'), value: formatNumber(summary.available_count) },
            { label: t('sales.statuses.reserved'), value: formatNumber(summary.reserved_count) },
            { label: t('sales.statuses.sold'), value: formatNumber(summary.sold_count) },
          ]}
        />
      </Card>
    </>
  )
}

export default SalesTotals
