import { useWatch } from 'react-hook-form'

import CurrencyField from '@/components/forms/CurrencyField'
import DateField from '@/components/forms/DateField'
import FormSheet from '@/components/forms/FormSheet'
import NumberField from '@/components/forms/NumberField'
import { useMembership } from '@/context/MembershipContext'
import { useAddExchangeRate } from '@/hooks/api/accounts'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { ExchangeRateRequest } from '@/services/generated/api.schemas'
import { showToast } from '@/utils/toast'

interface RateSheetProps {
  currency: string
  date: string
  onClose: () => void
}

const RateSheet = ({ onClose, ...defaults }: RateSheetProps) => {
  const { base_currency } = useMembership()
  const addRate = useAddExchangeRate()
  const form = useAppForm({
    draftKey: `rate:${defaults.currency}:${defaults.date}`,
    defaultValues: { ...defaults, rate: '' },
  })
  const { control } = form
  const currency = useWatch({ control, name: 'currency' })

  const saveRate = async (values: ExchangeRateRequest) => {
    await addRate.mutateAsync(values)
    showToast(t('common.saved'))
  }

  return (
    <FormSheet
      form={form}
      title={t('accounts.rates.add')}
      message={t('accounts.rates.message')}
      submitLabel={t('common.save')}
      onSubmit={saveRate}
      onClose={onClose}
    >
      <CurrencyField control={control} name="currency" label={t('properties.currency')} />
      <DateField control={control} name="date" label={t('billing.date')} />
      <NumberField
        control={control}
        name="rate"
        label={t('billing.payment.exchangeRate')}
        hint={currency ? t('accounts.rates.hint', { base: base_currency, currency }) : undefined}
        suffix={base_currency}
        decimalPlaces={16}
      />
    </FormSheet>
  )
}

export default RateSheet
