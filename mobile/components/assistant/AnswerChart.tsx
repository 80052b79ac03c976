import { StyleSheet, View } from 'react-native'

import BarChart from '@/components/common/BarChart'
import StackedBar from '@/components/common/StackedBar'
import StatRow from '@/components/common/StatRow'
import type { AssistantChart, AssistantChartColor } from '@/services/generated/api.schemas'
import type { ColorName } from '@/theme/colors'
import { formatDateParts, formatMonthAndYear } from '@/utils/dates'
import { formatNumber } from '@/utils/numbers'
import { joinDetails } from '@/utils/text'

const COLORS: Record<AssistantChartColor, ColorName> = {
  primary: 'primary',
  paid: 'chartPaid',
  due: 'chartDue',
  overdue: 'chartOverdue',
  forecast: 'chartForecast',
}

const AnswerChart = ({ chart: { type, series, months } }: { chart: AssistantChart }) => (
  <View style={styles.chart}>
    {type === 'proportions' ? (
      <StackedBar
        segments={series.map(({ values, color }) => ({ weight: values[0] ?? 0, color: COLORS[color] }))}
        summary={joinDetails(...series.map(({ name, total }) => `${name} ${total}`))}
      />
    ) : (
      <BarChart
        isStacked={type === 'stacked_bars'}
        seriesColors={series.map(({ color }) => COLORS[color])}
        groups={months.map((month, index) => ({
          key: month,
          label: formatDateParts(month, { month: 'short' }),
          values: series.map(({ values }) => values[index] ?? 0),
          summary: joinDetails(
            formatMonthAndYear(month),
            ...series.map(({ name, values }) => `${name} ${formatNumber(values[index] ?? 0)}`),
          ),
        }))}
      />
    )}
    <StatRow
      stats={series.map(({ name, total, color }) => ({
        label: name,
        value: total,
        legendColor: COLORS[color],
      }))}
    />
  </View>
)

const styles = StyleSheet.create({
  chart: { gap: 12, marginTop: 6 },
})

export default AnswerChart
