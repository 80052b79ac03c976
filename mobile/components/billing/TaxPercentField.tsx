import type { FieldValues } from 'react-hook-form'

import NumberField from '@/components/forms/NumberField'
import type { FieldProps } from '@/hooks/useField'
import { t } from '@/lang/i18n'

const TaxPercentField = <Values extends FieldValues>(props: Omit<FieldProps<Values>, 'label'>) => (
  <NumberField
    {...props}
    isOptional
    label={t('charges.tax')}
    decimalPlaces={4}
    range="nonNegative"
    suffix="%"
  />
)

export default TaxPercentField
