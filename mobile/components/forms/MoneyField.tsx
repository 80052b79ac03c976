import type { FieldValues } from 'react-hook-form'
import { StyleSheet } from 'react-native'

import AppText from '@/components/common/AppText'
import NumberField, { type NumberFieldProps } from '@/components/forms/NumberField'
import { getDecimalPlaces } from '@/config/currencies'
import { FONTS } from '@/theme/typography'
import { formatMoneyDigits, getCurrencySymbol } from '@/utils/money'

interface MoneyFieldProps<Values extends FieldValues> extends NumberFieldProps<Values> {
  currency: string
  /** For the amount that a form is about. */
  isLarge?: boolean
}

const MoneyField = <Values extends FieldValues>({ currency, isLarge, ...props }: MoneyFieldProps<Values>) => {
  const textProps = isLarge ? { style: styles.large, maxFontSizeMultiplier: 1.2 } : {}
  return (
    <NumberField
      decimalPlaces={getDecimalPlaces(currency)}
      formatValue={(amount) => formatMoneyDigits(amount, currency)}
      leading={
        <AppText
          variant={isLarge ? 'headline' : 'body'}
          color={isLarge ? 'text' : 'textSecondary'}
          {...textProps}
        >
          {getCurrencySymbol(currency)}
        </AppText>
      }
      {...textProps}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  large: { marginEnd: 4, ...FONTS.bold, fontSize: 28 },
})

export default MoneyField
