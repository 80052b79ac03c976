import type { ReactNode } from 'react'

import CurrencyNotices from '@/components/accounts/CurrencyNotices'
import { getReportMoney } from '@/components/accounts/reportMoney'
import { getPayerName } from '@/components/billing/billingLabels'
import Card from '@/components/common/Card'
import Headline from '@/components/common/Headline'
import ListRow from '@/components/common/ListRow'
import PagedList from '@/components/common/PagedList'
import ProgressSummary from '@/components/common/ProgressSummary'
import { getVisibleData } from '@/components/common/QueryView'
import Tile from '@/components/common/Tile'
import { useArrearsReminderAction } from '@/components/messages/useArrearsReminderAction'
import { useMembership } from '@/context/MembershipContext'
import { type ReportScope, useArrears, usePayerArrears } from '@/hooks/api/accounts'
import { t } from '@/lang/i18n'
import { useOpenRecord } from '@/navigation/useOpenRecord'
import type { ArrearsSummary } from '@/services/generated/api.schemas'
import type { ColorName } from '@/theme/colors'
import { countDays, getToday } from '@/utils/dates'
import { formatMoney, isPositive } from '@/utils/money'
import { getUnitName } from '@/utils/unitNames'

const BUCKET_COLORS: ColorName[] = ['chartDue', 'chartOverdue', 'primary']

const renderSummary = (summary: ArrearsSummary) => {
  const money = getReportMoney(summary)
  const buckets = summary.buckets.map(({ min_days: first, max_days: last, amount }, index) => ({
    label: last ? t('accounts.arrears.days', { first, last }) : t('accounts.arrears.olderDays', { first }),
    amount: money.convertAmount(amount),
    color: BUCKET_COLORS[index] ?? 'neutral',
  }))
  return (
    <>
      {isPositive(summary.amount) && (
        <Card>
          <Headline label={t('accounts.arrears.total')} value={money.formatHeadline(summary.amount)} />
          <ProgressSummary
            currency={money.currency}
            parts={buckets.filter(({ amount }) => isPositive(amount))}
          />
        </Card>
      )}
      <CurrencyNotices report={summary} />
    </>
  )
}

const ArrearsList = ({ scope, header }: { scope: ReportScope; header: ReactNode }) => {
  const today = getToday(useMembership().time_zone)
  const openRecord = useOpenRecord()
  const summary = getVisibleData(useArrears(scope))
  const query = usePayerArrears(scope)
  const reminderAction = useArrearsReminderAction(scope.property)
  return (
    <PagedList
      query={query}
      floatingAction={!!query.data?.length && reminderAction}
      header={
        <>
          {header}
          {summary && renderSummary(summary)}
        </>
      }
      renderRow={(row) => (
        <ListRow
          title={getPayerName(row)}
          subtitle={getUnitName(row)}
          leading={<Tile label={row.unit_label} />}
          value={formatMoney(row.amount, row.currency)}
          badge={{
            label: t('billing.daysLate', { count: countDays(row.oldest_due_date, today) }),
            tone: 'danger',
          }}
          onPress={openRecord('billing_account', row.id)}
        />
      )}
      emptyState={{
        icon: 'check-circle-outline',
        tone: 'success',
        title: t('accounts.arrears.emptyTitle'),
        message: t('accounts.arrears.empty'),
      }}
    />
  )
}

export default ArrearsList
