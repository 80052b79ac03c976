import { useWatch } from 'react-hook-form'
import { StyleSheet } from 'react-native'

import { getPayableAmount } from '@/components/billing/billingLabels'
import PayerRow from '@/components/billing/PayerRow'
import PaymentPreview from '@/components/billing/PaymentPreview'
import TransferFields from '@/components/billing/TransferFields'
import Badge from '@/components/common/Badge'
import RowCard from '@/components/common/RowCard'
import Touchable from '@/components/common/Touchable'
import ExchangeRateField from '@/components/forms/ExchangeRateField'
import FormScreen from '@/components/forms/FormScreen'
import MoneyField from '@/components/forms/MoneyField'
import SwitchField from '@/components/forms/SwitchField'
import TextField from '@/components/forms/TextField'
import PendingWrites from '@/components/offline/PendingWrites'
import { QUEUED_PAYMENTS_ID, useRecordPayment } from '@/hooks/api/payments'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { QUEUED } from '@/offline/queuedWrite'
import type { BillingAccount, PaymentMethod } from '@/services/generated/api.schemas'
import { TOUCH_TARGET } from '@/theme/layout'
import { getToday } from '@/utils/dates'
import { formatMoney, isPositive } from '@/utils/money'
import { isDecimal } from '@/utils/numbers'
import { getUnitName } from '@/utils/unitNames'

interface PaymentFormProps {
  account: BillingAccount
  /** The invoice that the payment settles first. */
  invoiceId?: string
  initialAmount?: string
  onChangePayer?: () => void
}

const PaymentForm = ({ account, invoiceId, initialAmount, onChangePayer }: PaymentFormProps) => {
  const { currency } = account
  const navigation = useAppNavigation()
  const recordPayment = useRecordPayment()
  const today = getToday(account.time_zone)
  const fullAmount = getPayableAmount(account)
  const defaultValues = {
    amount: initialAmount ?? fullAmount,
    method: 'bank' as PaymentMethod,
    date: today,
    reference: '',
    paid_by_name: '',
    fx_rate: '',
    email_receipt: account.can_email,
  }
  const form = useAppForm({ draftKey: `payment:${invoiceId ?? account.id}`, defaultValues })
  const { control } = form
  const [amount, date, method] = useWatch({ control, name: ['amount', 'date', 'method'] })
  const hasAmount = isDecimal(amount) && isPositive(amount)
  const target = { unit: account.unit, billing_account: account.id, invoice: invoiceId }

  const submitPayment = async (values: typeof defaultValues) => {
    const payment = await recordPayment(
      { ...target, ...values, fx_rate: values.fx_rate || null },
      {
        form,
        title: t('billing.payment.queued', { amount: formatMoney(values.amount, currency) }),
        subtitle: getUnitName(account),
        icon: 'cash-plus',
        recordIds: [...Object.values(target), QUEUED_PAYMENTS_ID],
        editRoute: { name: 'RecordPayment', params: { accountId: account.id, invoiceId } },
      },
    )
    if (payment === QUEUED) {
      navigation.goBack()
    } else {
      navigation.replace('PaymentDetail', { id: payment.id, isNew: true })
    }
  }

  return (
    <FormScreen
      title={t('billing.payment.record')}
      form={form}
      submitLabel={
        hasAmount
          ? t('billing.payment.recordAmount', { amount: formatMoney(amount, currency) })
          : t('billing.payment.record')
      }
      onSubmit={submitPayment}
    >
      <RowCard>
        <PayerRow account={account} onPress={onChangePayer} />
      </RowCard>
      {!form.editedWriteId && <PendingWrites recordId={account.id} />}
      <MoneyField
        isLarge
        control={control}
        name="amount"
        label={t('billing.amount')}
        currency={currency}
        trailing={
          !!fullAmount &&
          amount !== fullAmount && (
            <Touchable
              onPress={() => form.setValue('amount', fullAmount, { shouldValidate: true })}
              style={styles.shortcut}
            >
              <Badge tone="info" label={t('billing.payment.payInFull')} />
            </Touchable>
          )
        }
      />
      <TransferFields control={control} maximumDate={today} />
      {hasAmount && <PaymentPreview payment={{ ...target, amount, date, method }} />}
      {account.can_email && (
        <SwitchField control={control} name="email_receipt" label={t('billing.payment.emailReceipt')} />
      )}
      <ExchangeRateField control={control} name="fx_rate" currency={currency} />
      <TextField
        isOptional
        control={control}
        name="paid_by_name"
        label={t('billing.payment.paidBy')}
        hint={t('billing.payment.paidByHint')}
        autoCapitalize="words"
        maxLength={120}
      />
    </FormScreen>
  )
}

const styles = StyleSheet.create({
  shortcut: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingEnd: 8 },
})

export default PaymentForm
