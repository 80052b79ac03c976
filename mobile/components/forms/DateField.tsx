import { parseISO } from 'date-fns/parseISO'
import type { FieldValues } from 'react-hook-form'

import DatePickerField from '@/components/forms/DatePickerField'
import type { FieldProps } from '@/hooks/useField'
import { formatDate, toIsoDate } from '@/utils/dates'

interface DateFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  minimumDate?: string
  maximumDate?: string
  placeholder?: string
}

/** Its form value is a YYYY-MM-DD string, or an empty string. */
const DateField = <Values extends FieldValues>({
  minimumDate,
  maximumDate,
  ...props
}: DateFieldProps<Values>) => (
  <DatePickerField
    {...props}
    mode="date"
    minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
    maximumDate={maximumDate ? parseISO(maximumDate) : undefined}
    parseValue={parseISO}
    serializeDate={toIsoDate}
    formatValue={formatDate}
  />
)

export default DateField
