import { useState } from 'react'

import PayerPicker from '@/components/billing/PayerPicker'
import PaymentForm from '@/components/billing/PaymentForm'
import QueryScreen from '@/components/common/QueryScreen'
import { usePayableAccount } from '@/hooks/api/payableAccounts'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import type { BillingAccount } from '@/services/generated/api.schemas'

interface LinkedPaymentFormProps {
  accountId: string
  invoiceId?: string
  amount?: string
}

const LinkedPaymentForm = ({ accountId, invoiceId, amount }: LinkedPaymentFormProps) => (
  <QueryScreen title={t('billing.payment.record')} query={usePayableAccount(accountId)}>
    {(account) => <PaymentForm account={account} invoiceId={invoiceId} initialAmount={amount} />}
  </QueryScreen>
)

const RecordPaymentScreen = ({ route }: RouteProps<'RecordPayment'>) => {
  const [account, setAccount] = useState<BillingAccount | null>(null)
  if (route.params?.accountId) {
    return <LinkedPaymentForm {...route.params} />
  }
  return account ? (
    <PaymentForm account={account} onChangePayer={() => setAccount(null)} />
  ) : (
    <PayerPicker onSelect={setAccount} />
  )
}

export default RecordPaymentScreen
