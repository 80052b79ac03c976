import { useState } from 'react'

import CollectionsProgress, { COLLECTION_PARTS } from '@/components/accounts/CollectionsProgress'
import CurrencyNotices from '@/components/accounts/CurrencyNotices'
import { getReportMoney } from '@/components/accounts/reportMoney'
import AppText from '@/components/common/AppText'
import BarChart from '@/components/common/BarChart'
import Card from '@/components/common/Card'
import Headline from '@/components/common/Headline'
import ListRow from '@/components/common/ListRow'
import QueryView from '@/components/common/QueryView'
import RowCard from '@/components/common/RowCard'
import Screen from '@/components/common/Screen'
import ScrollBody from '@/components/common/ScrollBody'
import SectionHeader from '@/components/common/SectionHeader'
import SegmentedControl from '@/components/common/SegmentedControl'
import { useMembership } from '@/context/MembershipContext'
import { useCollectionsReport } from '@/hooks/api/accounts'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import type { CollectionsReport, MonthCollections } from '@/services/generated/api.schemas'
import { getMonthRange } from '@/utils/dateRanges'
import { formatDateParts, formatMonthAndYear, getToday } from '@/utils/dates'
import { isPositive } from '@/utils/money'
import { joinDetails } from '@/utils/text'

const renderReport = (report: CollectionsReport) => {
  const money = getReportMoney(report)
  const describeMonth = (month: MonthCollections) =>
    joinDetails(
      ...COLLECTION_PARTS.map(
        ({ field, label }) => isPositive(month[field]) && `${t(label)} ${money.formatHeadline(month[field])}`,
      ),
    )
  return (
    <>
      <Card>
        <Headline label={t('accounts.collections.total')} value={money.formatHeadline(report.total_amount)} />
        {isPositive(report.total_amount) && (
          <BarChart
            isStacked
            seriesColors={COLLECTION_PARTS.map(({ color }) => color)}
            groups={report.months.map((month) => ({
              key: month.month,
              label: formatDateParts(month.month, { month: 'short' }),
              values: COLLECTION_PARTS.map(({ field }) => Number(money.convertAmount(month[field]))),
              summary: joinDetails(formatMonthAndYear(month.month), describeMonth(month)),
            }))}
          />
        )}
        <CollectionsProgress totals={report} money={money} />
      </Card>
      <CurrencyNotices report={report} />
      <SectionHeader title={t('accounts.byMonth')} />
      <RowCard>
        {report.months.map((month) => (
          <ListRow
            key={month.month}
            title={formatMonthAndYear(month.month)}
            subtitle={describeMonth(month)}
            value={money.formatAmount(month.total_amount)}
          />
        ))}
      </RowCard>
      <AppText variant="caption">{t('accounts.collections.basis')}</AppText>
    </>
  )
}

const CollectionsReportScreen = ({ route }: RouteProps<'CollectionsReport'>) => {
  const today = getToday(useMembership().time_zone)
  const [direction, setDirection] = useState<'past' | 'future'>('future')
  const range = direction === 'past' ? getMonthRange(today, -11, 0) : getMonthRange(today, 0, 11)
  return (
    <Screen title={t('accounts.collections.title')} subtitle={route.params?.subject ?? t('properties.all')}>
      <ScrollBody>
        <SegmentedControl
          options={[
            { value: 'past', label: t('reports.presets.last12Months') },
            { value: 'future', label: t('accounts.collections.next12Months') },
          ]}
          value={direction}
          onChange={setDirection}
        />
        <QueryView query={useCollectionsReport({ ...range, property: route.params?.property })}>
          {renderReport}
        </QueryView>
      </ScrollBody>
    </Screen>
  )
}

export default CollectionsReportScreen
