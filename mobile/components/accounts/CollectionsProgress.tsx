import type { ReportMoney } from '@/components/accounts/reportMoney'
import ProgressSummary from '@/components/common/ProgressSummary'
import { t } from '@/lang/i18n'

export const COLLECTION_PARTS = [
  { field: 'paid_amount', label: 'home.paid', color: 'chartPaid' },
  { field: 'due_amount', label: 'home.due', color: 'chartDue' },
  { field: 'forecast_amount', label: 'home.forecast', color: 'chartForecast' },
] as const

interface CollectionsProgressProps {
  totals: Record<(typeof COLLECTION_PARTS)[number]['field'], string>
  money: ReportMoney
}

const CollectionsProgress = ({ totals, money }: CollectionsProgressProps) => (
  <ProgressSummary
    currency={money.currency}
    parts={COLLECTION_PARTS.map(({ field, label, color }) => ({
      label: t(label),
      amount: money.convertAmount(totals[field]),
      color,
    }))}
  />
)

export default CollectionsProgress
