import type { LocalFile } from '@/adapters/files'
import { getPayableAmount } from '@/components/billing/billingLabels'
import TransferFields from '@/components/billing/TransferFields'
import Notice from '@/components/common/Notice'
import QueryScreen from '@/components/common/QueryScreen'
import AttachmentField from '@/components/forms/AttachmentField'
import FormScreen from '@/components/forms/FormScreen'
import MoneyField from '@/components/forms/MoneyField'
import { useBillingAccount } from '@/hooks/api/billingAccounts'
import { useOwnAccounts, useReportPayment } from '@/hooks/api/dues'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { QUEUED } from '@/offline/queuedWrite'
import type { BillingAccount, PaymentMethod } from '@/services/generated/api.schemas'
import { getToday } from '@/utils/dates'
import { formatMoney } from '@/utils/money'
import { showToast } from '@/utils/toast'
import { getUnitName } from '@/utils/unitNames'

const ReportPaymentForm = ({ account }: { account: BillingAccount }) => {
  const navigation = useAppNavigation()
  const sendReport = useReportPayment()
  const today = getToday(account.time_zone)
  const defaultValues = {
    amount: getPayableAmount(account),
    method: 'bank' as PaymentMethod,
    date: today,
    reference: '',
    proof: null as LocalFile | null,
  }
  const form = useAppForm({ draftKey: `paymentReport:${account.id}`, defaultValues })

  const submitReport = async (values: typeof defaultValues) => {
    const title = t('billing.payment.queued', { amount: formatMoney(values.amount, account.currency) })
    const result = await sendReport(
      { billing_account: account.id, ...values },
      {
        form,
        title,
        subtitle: getUnitName(account),
        icon: 'check-decagram-outline',
        recordIds: [account.id],
      },
    )
    if (result !== QUEUED) {
      showToast(t('dues.report.sent'))
    }
    navigation.goBack()
  }
  return (
    <FormScreen
      title={t('dues.havePaid')}
      subtitle={getUnitName(account)}
      form={form}
      submitLabel={t('dues.report.send')}
      onSubmit={submitReport}
    >
      <MoneyField
        isLarge
        control={form.control}
        name="amount"
        label={t('billing.amount')}
        currency={account.currency}
      />
      <TransferFields control={form.control} maximumDate={today} />
      <AttachmentField
        isOptional
        control={form.control}
        name="proof"
        label={t('dues.report.proof')}
        hint={t('dues.report.proofHint')}
      />
      <Notice message={t('dues.report.pending')} />
    </FormScreen>
  )
}

const ReportPaymentScreen = ({ route }: RouteProps<'ReportPayment'>) => {
  const { accountId } = route.params
  const query = useBillingAccount(accountId)
  const listedAccount = useOwnAccounts().data?.find(({ id }) => id === accountId)
  return (
    <QueryScreen title={t('dues.havePaid')} query={{ ...query, data: query.data ?? listedAccount }}>
      {(account) => <ReportPaymentForm account={account} />}
    </QueryScreen>
  )
}

export default ReportPaymentScreen
