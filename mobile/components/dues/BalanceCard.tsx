import { useState } from 'react'

import { describeBalance, getAccountBadge } from '@/components/billing/billingLabels'
import Button from '@/components/common/Button'
import Card from '@/components/common/Card'
import Columns from '@/components/common/Columns'
import Headline from '@/components/common/Headline'
import PaySheet from '@/components/dues/PaySheet'
import PendingWrites from '@/components/offline/PendingWrites'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { BillingAccount, Invoice } from '@/services/generated/api.schemas'
import { formatMoney, isPositive, sumAmounts } from '@/utils/money'
import { joinDetails } from '@/utils/text'
import { getUnitName } from '@/utils/unitNames'

interface BalanceCardProps {
  account: BillingAccount
  /** The account's invoices that are due. */
  invoices: Invoice[]
  hasUnitName: boolean
}

const explainBalance = (account: BillingAccount, invoices: Invoice[]): string => {
  if (!isPositive(account.balance_due)) {
    return isPositive(account.credit_amount) ? describeBalance(account) : t('dues.nothingDue')
  }
  const [firstInvoice] = invoices
  const reason =
    invoices.length > 1 ? t('dues.invoiceCount', { count: invoices.length }) : (firstInvoice?.title ?? '')
  const feeAmount = sumAmounts(invoices.map((invoice) => invoice.late_fee_amount))
  return isPositive(feeAmount)
    ? t('dues.withLateFees', { reason, amount: formatMoney(feeAmount, account.currency) })
    : reason
}

const BalanceCard = ({ account, invoices, hasUnitName }: BalanceCardProps) => {
  const navigation = useAppNavigation()
  const [isPaying, setIsPaying] = useState(false)

  const openReportForm = () => {
    setIsPaying(false)
    navigation.navigate('ReportPayment', { accountId: account.id })
  }
  return (
    <>
      <Card>
        <Headline
          label={joinDetails(t('dues.youOwe'), hasUnitName && getUnitName(account))}
          value={formatMoney(account.balance_due, account.currency)}
          badge={getAccountBadge(account)}
          caption={explainBalance(account, invoices)}
        />
        <Columns minColumnWidth={110}>
          <Button label={t('dues.pay')} onPress={() => setIsPaying(true)} />
          <Button variant="outlined" label={t('dues.havePaid')} onPress={openReportForm} />
        </Columns>
      </Card>
      <PendingWrites recordId={account.id} />
      {isPaying && (
        <PaySheet
          accountId={account.id}
          onReportPayment={openReportForm}
          onClose={() => setIsPaying(false)}
        />
      )}
    </>
  )
}

export default BalanceCard
