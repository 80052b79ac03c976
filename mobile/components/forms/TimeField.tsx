import { lightFormat } from 'date-fns/lightFormat'
import type { FieldValues } from 'react-hook-form'

import DatePickerField from '@/components/forms/DatePickerField'
import type { FieldProps } from '@/hooks/useField'
import { formatTimeOfDay, parseTimeOfDay } from '@/utils/timeOfDay'

/** Its form value is an HH:mm string, or an empty string. */
const TimeField = <Values extends FieldValues>(props: FieldProps<Values>) => (
  <DatePickerField
    {...props}
    mode="time"
    parseValue={parseTimeOfDay}
    serializeDate={(date) => lightFormat(date, 'HH:mm')}
    formatValue={formatTimeOfDay}
  />
)

export default TimeField
