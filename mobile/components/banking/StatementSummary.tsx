import { describeTransaction } from '@/components/banking/bankLabels'
import AppText from '@/components/common/AppText'
import Card from '@/components/common/Card'
import ListRow from '@/components/common/ListRow'
import Notice from '@/components/common/Notice'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import StatRow from '@/components/common/StatRow'
import { t } from '@/lang/i18n'
import type { BankImportPreview } from '@/services/generated/api.schemas'
import { formatDate, formatShortDate } from '@/utils/dates'
import { formatMoney } from '@/utils/money'
import { joinDetails } from '@/utils/text'

interface StatementSummaryProps {
  preview: BankImportPreview
}

const StatementSummary = ({ preview }: StatementSummaryProps) => {
  const { first_date, last_date, duplicate_count } = preview
  if (preview.line_count === 0) {
    return preview.blocking_message ? null : <Notice message={t('imports.nothingNew')} />
  }
  return (
    <>
      <Card>
        <AppText variant="secondary" color="textSecondary">
          {joinDetails(
            t('banking.lineCount', { count: preview.line_count }),
            first_date &&
              last_date &&
              t('banking.dateRange', { first: formatDate(first_date), last: formatDate(last_date) }),
          )}
        </AppText>
        {preview.totals.map(({ currency, credit_total, debit_total }) => (
          <StatRow
            key={currency}
            isLarge
            stats={[
              {
                label: t('banking.moneyIn'),
                value: formatMoney(credit_total, currency),
                valueColor: 'success',
              },
              { label: t('banking.moneyOut'), value: formatMoney(debit_total, currency) },
            ]}
          />
        ))}
      </Card>
      {preview.has_balance_mismatch && <Notice tone="warning" message={t('banking.balanceMismatch')} />}
      {duplicate_count > 0 && <Notice message={t('banking.duplicates', { count: duplicate_count })} />}
      <SectionHeader title={t('imports.firstRows')} />
      <RowCard>
        {preview.sample_lines.map((line, index) => (
          <ListRow
            key={index}
            {...describeTransaction(line)}
            valueCaption={line.date ? formatShortDate(line.date) : undefined}
          />
        ))}
      </RowCard>
    </>
  )
}

export default StatementSummary
