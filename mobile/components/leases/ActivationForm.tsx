import { useWatch } from 'react-hook-form'

import PreviewedInvoiceRow from '@/components/billing/PreviewedInvoiceRow'
import AppText from '@/components/common/AppText'
import Columns from '@/components/common/Columns'
import Notice from '@/components/common/Notice'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import DateField from '@/components/forms/DateField'
import FormScreen from '@/components/forms/FormScreen'
import MoneyField from '@/components/forms/MoneyField'
import SwitchField from '@/components/forms/SwitchField'
import { describeLeaseParties } from '@/components/leases/leaseLabels'
import PreviewView from '@/components/leases/PreviewView'
import { useActivateLease, useActivationPreview } from '@/hooks/api/leases'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { ActivateLeaseRequest, LeaseDetail } from '@/services/generated/api.schemas'
import { countDays, formatDate, getToday } from '@/utils/dates'
import { formatMoney, isPositive } from '@/utils/money'
import { isDecimal } from '@/utils/numbers'
import { showToast } from '@/utils/toast'

// A lease that began longer ago than this is not billed from its start.
const MAX_BACK_BILLING_DAYS = 31

interface ActivationValues {
  billing_start_date: string
  isRunning: boolean
  opening_deposit: string
  opening_arrears: string
  opening_credit: string
}

const buildActivationRequest = (values: ActivationValues): ActivateLeaseRequest => {
  const readAmount = (text: string) => (values.isRunning && isDecimal(text) ? text : '0')
  return {
    billing_start_date: values.billing_start_date || null,
    opening_deposit: readAmount(values.opening_deposit),
    opening_arrears: readAmount(values.opening_arrears),
    opening_credit: readAmount(values.opening_credit),
  }
}

const ActivationForm = ({ lease }: { lease: LeaseDetail }) => {
  const navigation = useAppNavigation()
  const activateLease = useActivateLease(lease.id)
  const { currency } = lease
  const form = useAppForm<ActivationValues>({
    draftKey: `activateLease:${lease.id}`,
    defaultValues: {
      billing_start_date: lease.billing_start_date ?? '',
      isRunning: countDays(lease.start_date, getToday(lease.time_zone)) > MAX_BACK_BILLING_DAYS,
      opening_deposit: lease.deposit,
      opening_arrears: '',
      opening_credit: '',
    },
  })
  const { control } = form
  const isRunning = useWatch({ control, name: 'isRunning' })
  const preview = useActivationPreview(lease.id, useWatch({ control, compute: buildActivationRequest }))
  const balanceProps = { control, currency, isOptional: true, range: 'nonNegative' } as const

  const submitActivation = async (values: ActivationValues) => {
    await activateLease.mutateAsync(buildActivationRequest(values))
    showToast(t('leases.activate.done'))
    navigation.goBack()
  }

  return (
    <FormScreen
      title={t('leases.activate.title')}
      subtitle={describeLeaseParties(lease)}
      form={form}
      submitLabel={t('leases.activate.title')}
      onSubmit={submitActivation}
    >
      <DateField
        isOptional
        control={control}
        name="billing_start_date"
        label={t('leases.activate.billingStart')}
        hint={t('leases.activate.billingStartHint')}
        placeholder={preview.data && formatDate(preview.data.billing_start_date)}
        minimumDate={lease.start_date}
      />
      <SwitchField control={control} name="isRunning" label={t('leases.activate.isRunning')} />
      {isRunning && (
        <>
          <MoneyField {...balanceProps} name="opening_deposit" label={t('leases.depositHeld')} />
          <Columns>
            <MoneyField {...balanceProps} name="opening_arrears" label={t('leases.activate.arrears')} />
            <MoneyField {...balanceProps} name="opening_credit" label={t('leases.activate.credit')} />
          </Columns>
          <AppText variant="secondary">{t('leases.activate.balancesHint')}</AppText>
        </>
      )}
      <SectionHeader title={t('charges.preview.title')} />
      <PreviewView query={preview}>
        {({ invoices, replaced_tenant_name, inherited_balance }) => (
          <>
            <RowCard>
              {invoices.map((invoice, index) => (
                <PreviewedInvoiceRow key={index} invoice={invoice} currency={currency} />
              ))}
            </RowCard>
            <Notice icon="calendar-clock-outline" message={t('leases.activate.laterInvoices')} />
            {!!replaced_tenant_name && (
              <Notice
                tone="warning"
                message={t('leases.activate.replacesTenant', { name: replaced_tenant_name })}
              />
            )}
            {isPositive(inherited_balance) && (
              <Notice
                tone="warning"
                message={t('leases.activate.inheritsBalance', {
                  amount: formatMoney(inherited_balance, currency),
                  name: lease.tenant_name,
                })}
              />
            )}
          </>
        )}
      </PreviewView>
    </FormScreen>
  )
}

export default ActivationForm
