import type { FieldValues } from 'react-hook-form'

import SelectField from '@/components/forms/SelectField'
import { useTimeZoneOptions } from '@/hooks/api/reference'
import type { FieldProps } from '@/hooks/useField'

const TimeZoneField = <Values extends FieldValues>(props: FieldProps<Values>) => (
  <SelectField {...props} options={useTimeZoneOptions()} />
)

export default TimeZoneField
