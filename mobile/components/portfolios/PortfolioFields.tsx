import type { Control, FieldValues } from 'react-hook-form'

import CurrencyField from '@/components/forms/CurrencyField'
import TextField from '@/components/forms/TextField'
import TimeZoneField from '@/components/forms/TimeZoneField'
import { t } from '@/lang/i18n'

interface PortfolioValues extends FieldValues {
  name: string
  base_currency: string
  time_zone?: string
}

interface PortfolioFieldsProps<Values extends PortfolioValues> {
  control: Control<Values>
  isCurrencyLocked?: boolean
  timeZoneHint?: string
}

const PortfolioFields = <Values extends PortfolioValues>({
  isCurrencyLocked,
  timeZoneHint,
  ...props
}: PortfolioFieldsProps<Values>) => {
  // Control is invariant in its values, so a form with further fields needs the cast.
  const control = props.control as unknown as Control<PortfolioValues>
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('portfolios.name')}
        autoCapitalize="words"
        maxLength={120}
      />
      <CurrencyField
        control={control}
        name="base_currency"
        label={t('portfolios.baseCurrency')}
        hint={t(isCurrencyLocked ? 'settings.portfolio.currencyLocked' : 'portfolios.baseCurrencyHint')}
        isDisabled={isCurrencyLocked}
      />
      <TimeZoneField
        control={control}
        name="time_zone"
        label={t('portfolios.timeZone')}
        hint={timeZoneHint}
      />
    </>
  )
}

export default PortfolioFields
