import { useState } from 'react'

import { describeLateFeeRule } from '@/components/billing/billingLabels'
import EndChargeSheet from '@/components/billing/EndChargeSheet'
import InvoiceRow from '@/components/billing/InvoiceRow'
import PayerCard from '@/components/billing/PayerCard'
import Button from '@/components/common/Button'
import Card from '@/components/common/Card'
import Columns from '@/components/common/Columns'
import DetailRow from '@/components/common/DetailRow'
import Headline from '@/components/common/Headline'
import PagedList from '@/components/common/PagedList'
import QueryScreen from '@/components/common/QueryScreen'
import RowCard from '@/components/common/RowCard'
import Screen from '@/components/common/Screen'
import LeaseLinks from '@/components/leases/LeaseLinks'
import { usePermission } from '@/context/MembershipContext'
import { useCharge } from '@/hooks/api/charges'
import { useInvoices } from '@/hooks/api/invoices'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import type { ChargeSchedule } from '@/services/generated/api.schemas'
import { formatDate } from '@/utils/dates'
import { formatMoney, isPositive } from '@/utils/money'
import { formatPercent } from '@/utils/numbers'
import { getUnitName } from '@/utils/unitNames'

const ChargeDetailScreen = ({ navigation, route }: RouteProps<'ChargeDetail'>) => {
  const { id } = route.params
  const canManage = usePermission('manage_billing')
  const canViewLeases = usePermission('view_leases')
  const invoices = useInvoices({ schedule: id, ordering: 'newest_due_first' })
  const [isEnding, setIsEnding] = useState(false)

  const renderSummary = (charge: ChargeSchedule) => {
    const { currency, next_amount, next_change_date, end_date } = charge
    return (
      <>
        <Card>
          <Headline
            label={t(`charges.frequencies.${charge.frequency}`)}
            value={formatMoney(charge.amount, currency)}
            caption={
              next_amount && next_change_date
                ? t('charges.nextChange', {
                    amount: formatMoney(next_amount, currency),
                    date: formatDate(next_change_date),
                  })
                : undefined
            }
            badge={
              charge.is_active
                ? { label: t('charges.active'), tone: 'success' }
                : { label: t('charges.ended'), tone: 'neutral' }
            }
          />
          {canManage && charge.is_active && (
            <Columns minColumnWidth={110}>
              <Button
                isCompact
                label={t('charges.change')}
                onPress={() => navigation.navigate('ChangeCharge', { id })}
              />
              {!charge.is_lease_controlled && (
                <Button
                  isCompact
                  variant="outlined"
                  label={t('charges.end')}
                  onPress={() => setIsEnding(true)}
                />
              )}
            </Columns>
          )}
        </Card>
        <PayerCard record={charge} />
        {charge.is_lease_controlled && canViewLeases && (
          <LeaseLinks title={t('leases.lease')} filter={{ schedule: id }} />
        )}
        <RowCard>
          <DetailRow
            label={t('charges.dueDay')}
            value={t('charges.dayOfMonth', { day: charge.day_of_period })}
          />
          <DetailRow label={t('charges.startDate')} value={formatDate(charge.start_date)} />
          {end_date && <DetailRow label={t('charges.endDate')} value={formatDate(end_date)} />}
          {isPositive(charge.tax_percent) && (
            <DetailRow label={t('charges.tax')} value={formatPercent(charge.tax_percent, 4)} />
          )}
          <DetailRow
            label={t('billing.detail.lateFee')}
            value={describeLateFeeRule(charge.late_fee_rule, currency)}
          />
        </RowCard>
      </>
    )
  }

  return (
    <QueryScreen title={t('charges.title')} query={useCharge(id)}>
      {(charge) => (
        <Screen title={charge.title} subtitle={getUnitName(charge)}>
          <PagedList
            query={invoices}
            header={renderSummary(charge)}
            renderRow={(invoice) => <InvoiceRow invoice={invoice} />}
            getSection={() => ({ title: t('billing.invoices') })}
            emptyState={{
              icon: 'receipt-text-outline',
              title: t('billing.noInvoicesTitle'),
              message: t('billing.noInvoices'),
            }}
          />
          {isEnding && <EndChargeSheet charge={charge} onClose={() => setIsEnding(false)} />}
        </Screen>
      )}
    </QueryScreen>
  )
}

export default ChargeDetailScreen
