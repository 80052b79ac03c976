import StackedBar from '@/components/common/StackedBar'
import StatRow from '@/components/common/StatRow'
import type { ColorName } from '@/theme/colors'
import { formatShortMoney } from '@/utils/money'

interface ProgressSummaryProps {
  parts: { label: string; amount: string; color: ColorName }[]
  currency: string
}

/** Amounts that make up a whole, as a bar above its legend. */
const ProgressSummary = ({ parts, currency }: ProgressSummaryProps) => {
  const stats = parts.map(({ label, amount, color }) => ({
    label,
    value: formatShortMoney(amount, currency),
    legendColor: color,
  }))
  return (
    <>
      <StackedBar
        segments={parts.map(({ amount, color }) => ({ weight: Number(amount), color }))}
        summary={stats.map(({ label, value }) => `${label} ${value}`).join(', ')}
      />
      <StatRow stats={stats} />
    </>
  )
}

export default ProgressSummary
