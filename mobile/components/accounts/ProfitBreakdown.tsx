import { Fragment } from 'react'

import { describeInAndOut, getProfitValue } from '@/components/accounts/profitLabels'
import { getReportMoney } from '@/components/accounts/reportMoney'
import { type ProfitProps, useOpenLedger } from '@/components/accounts/useOpenLedger'
import ListRow from '@/components/common/ListRow'
import RowCard from '@/components/common/RowCard'
import RowSection from '@/components/common/RowSection'
import SectionHeader from '@/components/common/SectionHeader'
import { t } from '@/lang/i18n'
import { formatDateRange } from '@/utils/dateRanges'

/** A report's figures by category and by month. Each opens its ledger entries. */
const ProfitBreakdown = (props: ProfitProps) => {
  const { report } = props
  const openLedger = useOpenLedger(props)
  const money = getReportMoney(report)

  const describeAmounts = (amount: string, previousAmount: string) => ({
    value: money.formatAmount(amount),
    subtitle: t('accounts.previous', { amount: money.formatAmount(previousAmount) }),
  })

  const renderAccount = (account: 'income' | 'expense') => {
    const title = t(`accounts.names.${account}`)
    const categories = report.categories.filter((row) => row.account === account)
    return (
      categories.length > 0 && (
        <Fragment key={account}>
          <SectionHeader title={title} />
          <RowCard>
            {categories.map(({ category, name, amount, previous_amount }) => (
              <ListRow
                key={category}
                title={name}
                {...describeAmounts(amount, previous_amount)}
                onPress={() => openLedger({ account, category }, name)}
              />
            ))}
            {categories.length > 1 && (
              <ListRow
                title={t('billing.total')}
                valueColor="primary"
                {...describeAmounts(report[account], report.previous[account])}
                onPress={() => openLedger({ account }, title)}
              />
            )}
          </RowCard>
        </Fragment>
      )
    )
  }

  return (
    <>
      {renderAccount('income')}
      {renderAccount('expense')}
      {Number(report.tax_amount) !== 0 && (
        <RowCard>
          <ListRow
            title={t('accounts.names.tax')}
            subtitle={t('accounts.notProfit')}
            value={money.formatAmount(report.tax_amount)}
            onPress={() => openLedger({ account: 'tax' }, t('accounts.names.tax'))}
          />
        </RowCard>
      )}
      {report.months.length > 1 && (
        <RowSection
          title={t('accounts.byMonth')}
          rows={[...report.months].reverse().map(({ start_date, end_date, ...totals }) => ({
            id: start_date,
            title: formatDateRange({ start_date, end_date }),
            subtitle: describeInAndOut(totals, money),
            ...getProfitValue(totals, money),
            onPress: () => openLedger({ start_date, end_date }),
          }))}
        />
      )}
    </>
  )
}

export default ProfitBreakdown
