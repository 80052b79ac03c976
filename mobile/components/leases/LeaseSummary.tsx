import Button, { type ButtonProps } from '@/components/common/Button'
import Card from '@/components/common/Card'
import Columns from '@/components/common/Columns'
import Headline from '@/components/common/Headline'
import StackedBar from '@/components/common/StackedBar'
import StatRow from '@/components/common/StatRow'
import { describeLeaseDate, getLeaseBadge } from '@/components/leases/leaseLabels'
import { t } from '@/lang/i18n'
import type { LeaseDetail } from '@/services/generated/api.schemas'
import { countDays } from '@/utils/dates'
import { formatMoney, isPositive } from '@/utils/money'
import { joinDetails } from '@/utils/text'

interface LeaseSummaryProps {
  lease: LeaseDetail
  /** The first is the main action. */
  actions: Pick<ButtonProps, 'label' | 'onPress' | 'isLoading'>[]
}

const LeaseSummary = ({ lease, actions }: LeaseSummaryProps) => {
  const { currency, end_date, remaining_days, deposit_held, balance_due } = lease
  const remainingDays = remaining_days ?? 0
  const daysLeft = lease.is_current && end_date && t('leases.daysLeft', { count: remainingDays })
  return (
    <Card>
      <Headline
        label={t(`charges.frequencies.${lease.frequency}`)}
        value={formatMoney(lease.rent, currency)}
        caption={joinDetails(describeLeaseDate(lease), daysLeft)}
        badge={getLeaseBadge(lease)}
      />
      {!!daysLeft && (
        <StackedBar
          summary={daysLeft}
          segments={[
            { weight: countDays(lease.start_date, end_date) + 1 - remainingDays, color: 'primary' },
            { weight: remainingDays, color: 'neutralFill' },
          ]}
        />
      )}
      {deposit_held !== null && balance_due !== null && (
        <StatRow
          stats={[
            { label: t('leases.depositHeld'), value: formatMoney(deposit_held, currency) },
            {
              label: t('leases.owed'),
              value: formatMoney(balance_due, currency),
              valueColor: isPositive(balance_due) ? 'danger' : undefined,
            },
          ]}
        />
      )}
      <Columns minColumnWidth={110}>
        {actions.map(({ label, onPress, isLoading }, index) => (
          <Button
            key={label}
            isCompact
            variant={index === 0 ? 'filled' : 'outlined'}
            label={label}
            isLoading={isLoading}
            onPress={onPress}
          />
        ))}
      </Columns>
    </Card>
  )
}

export default LeaseSummary
