import { parseISO } from 'date-fns/parseISO'
import { useState } from 'react'
import type { FieldValues } from 'react-hook-form'

import PickerInput from '@/components/forms/PickerInput'
import { useAdapters } from '@/context/AdaptersContext'
import { type FieldProps, useField } from '@/hooks/useField'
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
}: DateFieldProps<Values>) => {
  const { DatePicker } = useAdapters()
  const { value, setValue, errorMessage } = useField<Values, string>(props)
  const [isOpen, setIsOpen] = useState(false)
  const initialDate = value || minimumDate

  const selectDate = (date: Date) => {
    setIsOpen(false)
    setValue(toIsoDate(date))
  }
  return (
    <>
      <PickerInput
        {...props}
        icon="calendar-blank-outline"
        text={value && formatDate(value)}
        errorMessage={errorMessage}
        onOpen={() => setIsOpen(true)}
        onClear={() => setValue('')}
      />
      {isOpen && (
        <DatePicker
          title={props.label}
          mode="date"
          initialValue={initialDate ? parseISO(initialDate) : new Date()}
          minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
          maximumDate={maximumDate ? parseISO(maximumDate) : undefined}
          onSelect={selectDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}

export default DateField
