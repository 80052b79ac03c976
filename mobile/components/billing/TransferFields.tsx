import type { Control, FieldValues } from 'react-hook-form'

import { buildMethodOptions } from '@/components/billing/billingLabels'
import Columns from '@/components/common/Columns'
import DateField from '@/components/forms/DateField'
import SegmentedField from '@/components/forms/SegmentedField'
import TextField from '@/components/forms/TextField'
import { t } from '@/lang/i18n'
import type { PaymentMethod } from '@/services/generated/api.schemas'

interface TransferValues extends FieldValues {
  method: PaymentMethod
  date: string
  reference: string
}

interface TransferFieldsProps<Values extends TransferValues> {
  control: Control<Values>
  maximumDate: string
}

/** How and when money was paid. */
const TransferFields = <Values extends TransferValues>({
  maximumDate,
  ...props
}: TransferFieldsProps<Values>) => {
  // Control is invariant in its values, so a form with further fields needs the cast.
  const control = props.control as unknown as Control<TransferValues>
  return (
    <>
      <SegmentedField
        control={control}
        name="method"
        label={t('billing.method')}
        options={buildMethodOptions()}
      />
      <Columns>
        <DateField control={control} name="date" label={t('billing.date')} maximumDate={maximumDate} />
        <TextField
          isOptional
          control={control}
          name="reference"
          label={t('billing.reference')}
          autoCorrect={false}
          maxLength={200}
        />
      </Columns>
    </>
  )
}

export default TransferFields
