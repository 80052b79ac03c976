import BarChart from '@/components/common/BarChart'
import Card from '@/components/common/Card'
import ListRow from '@/components/common/ListRow'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import { t } from '@/lang/i18n'
import { useOpenRecord } from '@/navigation/useOpenRecord'
import type { Fund, FundMovement } from '@/services/generated/api.schemas'
import { formatDate, formatDateParts, formatMonthAndYear } from '@/utils/dates'
import { formatMoney, isPositive } from '@/utils/money'

interface FundHistoryProps {
  fund: Fund
  movements: FundMovement[]
}

const FundHistory = ({ fund: { months, currency }, movements }: FundHistoryProps) => {
  const openRecord = useOpenRecord()
  return (
    <>
      <SectionHeader title={t('associations.fund.chart')} />
      <Card>
        <BarChart
          seriesColors={['primary']}
          groups={months.map(({ month, balance }) => ({
            key: month,
            label: formatDateParts(month, { month: 'short' }),
            values: [Number(balance)],
            summary: `${formatMonthAndYear(month)}, ${formatMoney(balance, currency)}`,
          }))}
        />
      </Card>
      <SectionHeader title={t('associations.fund.movements')} />
      <RowCard>
        {movements.map(({ date, title, amount, balance, record_type, record_id }, index) => (
          <ListRow
            key={index}
            title={title}
            subtitle={formatDate(date)}
            value={formatMoney(amount, currency)}
            valueColor={isPositive(amount) ? 'success' : undefined}
            valueCaption={formatMoney(balance, currency)}
            onPress={record_type === 'expense' && record_id ? openRecord(record_type, record_id) : undefined}
          />
        ))}
      </RowCard>
    </>
  )
}

export default FundHistory
