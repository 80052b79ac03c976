import type { FieldValues } from 'react-hook-form'

import SelectField from '@/components/forms/SelectField'
import { useCurrencyOptions } from '@/hooks/api/reference'
import type { FieldProps } from '@/hooks/useField'

const CurrencyField = <Values extends FieldValues>(props: FieldProps<Values>) => (
  <SelectField {...props} options={useCurrencyOptions()} />
)

export default CurrencyField
