import { View } from 'react-native'

import { describeLateFeeRule } from '@/components/billing/billingLabels'
import AppText from '@/components/common/AppText'
import Card from '@/components/common/Card'
import DetailRow from '@/components/common/DetailRow'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import { useMembership } from '@/context/MembershipContext'
import { t } from '@/lang/i18n'
import type { LeaseDetail } from '@/services/generated/api.schemas'
import { formatDate } from '@/utils/dates'
import { formatMoney, isPositive } from '@/utils/money'
import { formatPercent } from '@/utils/numbers'

interface LeaseTermsProps {
  terms: Pick<
    LeaseDetail,
    | 'landlord_name'
    | 'tenant_name'
    | 'other_tenant_names'
    | 'start_date'
    | 'end_date'
    | 'currency'
    | 'day_of_period'
    | 'tax_percent'
    | 'deposit'
    | 'late_fee_rule'
    | 'clauses'
  >
}

const LeaseTerms = ({ terms }: LeaseTermsProps) => {
  const { portfolio_name } = useMembership()
  const { currency, end_date, clauses } = terms
  return (
    <>
      <SectionHeader title={t('leases.terms')} />
      <RowCard>
        <DetailRow label={t('leases.landlord')} value={terms.landlord_name || portfolio_name} />
        {[terms.tenant_name, ...terms.other_tenant_names].map((name, index) => (
          <DetailRow key={index} label={t('units.payerRoles.tenant')} value={name} />
        ))}
        <DetailRow label={t('charges.startDate')} value={formatDate(terms.start_date)} />
        {(end_date ?? terms.start_date) >= terms.start_date && (
          <DetailRow
            label={t('charges.endDate')}
            value={end_date ? formatDate(end_date) : t('charges.noEnd')}
          />
        )}
        <DetailRow
          label={t('charges.dueDay')}
          value={t('charges.dayOfMonth', { day: terms.day_of_period })}
        />
        {isPositive(terms.tax_percent) && (
          <DetailRow label={t('charges.tax')} value={formatPercent(terms.tax_percent, 4)} />
        )}
        <DetailRow label={t('leases.deposit')} value={formatMoney(terms.deposit, currency)} />
        <DetailRow
          label={t('billing.detail.lateFee')}
          value={describeLateFeeRule(terms.late_fee_rule, currency)}
        />
      </RowCard>
      {clauses.length > 0 && (
        <>
          <SectionHeader title={t('leases.clauses.title')} />
          <Card>
            {clauses.map(({ title, body }, index) => (
              <View key={index}>
                <AppText variant="strong">{title}</AppText>
                <AppText selectable color="textSecondary">
                  {body}
                </AppText>
              </View>
            ))}
          </Card>
        </>
      )}
    </>
  )
}

export default LeaseTerms
