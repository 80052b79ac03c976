import { describeInAndOut, findChangeBadge, isLoss } from '@/components/accounts/profitLabels'
import { getReportMoney } from '@/components/accounts/reportMoney'
import { type ProfitProps, useOpenLedger } from '@/components/accounts/useOpenLedger'
import BarChart from '@/components/common/BarChart'
import Card from '@/components/common/Card'
import Headline from '@/components/common/Headline'
import StatRow from '@/components/common/StatRow'
import Touchable from '@/components/common/Touchable'
import { t } from '@/lang/i18n'
import { formatDateParts, formatMonthAndYear } from '@/utils/dates'
import { joinDetails } from '@/utils/text'

const ProfitCard = (props: ProfitProps) => {
  const { report } = props
  const openLedger = useOpenLedger(props)
  const money = getReportMoney(report)
  const hasAmounts = report.months.some(({ income, expense }) => Number(income) || Number(expense))
  return (
    <Card>
      <Touchable onPress={() => openLedger({})}>
        <Headline
          label={t(isLoss(report) ? 'accounts.loss' : 'accounts.profit')}
          value={money.formatHeadline(report.profit)}
          valueColor={isLoss(report) ? 'danger' : undefined}
          badge={findChangeBadge(report)}
        />
      </Touchable>
      {hasAmounts && (
        <BarChart
          seriesColors={['primary', 'chartDue']}
          groups={report.months.map(({ start_date, end_date, ...totals }) => ({
            key: start_date,
            label: formatDateParts(start_date, { month: 'short' }),
            values: [totals.income, totals.expense].map((amount) => Number(money.convertAmount(amount))),
            summary: joinDetails(formatMonthAndYear(start_date), describeInAndOut(totals, money)),
            onPress: () => openLedger({ start_date, end_date }),
          }))}
        />
      )}
      <StatRow
        stats={[
          {
            label: t('accounts.names.income'),
            value: money.formatHeadline(report.income),
            legendColor: 'primary',
          },
          {
            label: t('accounts.names.expense'),
            value: money.formatHeadline(report.expense),
            legendColor: 'chartDue',
          },
        ]}
      />
    </Card>
  )
}

export default ProfitCard
