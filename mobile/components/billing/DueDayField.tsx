import type { FieldValues } from 'react-hook-form'

import SelectField from '@/components/forms/SelectField'
import type { FieldProps } from '@/hooks/useField'
import { t } from '@/lang/i18n'
import { buildOptions } from '@/utils/options'

// The days that every month has.
const DUE_DAYS = Array.from({ length: 28 }, (_, index) => String(index + 1))

const DueDayField = <Values extends FieldValues>(props: Omit<FieldProps<Values>, 'label'>) => (
  <SelectField
    {...props}
    label={t('charges.dueDay')}
    options={buildOptions(DUE_DAYS, (day) => t('charges.dayOfMonth', { day }))}
  />
)

export default DueDayField
