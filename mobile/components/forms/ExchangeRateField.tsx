import type { FieldValues } from 'react-hook-form'

import NumberField from '@/components/forms/NumberField'
import { useMembership } from '@/context/MembershipContext'
import type { FieldProps } from '@/hooks/useField'
import { t } from '@/lang/i18n'

interface ExchangeRateFieldProps<Values extends FieldValues> extends Omit<FieldProps<Values>, 'label'> {
  currency: string
}

/** Overrides the rate table for one amount. It renders nothing when `currency` is the base currency. */
const ExchangeRateField = <Values extends FieldValues>({
  currency,
  ...props
}: ExchangeRateFieldProps<Values>) => {
  const { base_currency } = useMembership()
  return (
    currency !== base_currency && (
      <NumberField
        {...props}
        isOptional
        label={t('billing.payment.exchangeRate')}
        hint={t('billing.payment.exchangeRateHint', { base: base_currency, currency })}
        decimalPlaces={16}
      />
    )
  )
}

export default ExchangeRateField
