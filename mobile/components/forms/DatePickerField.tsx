import { useState } from 'react'
import type { FieldValues } from 'react-hook-form'

import type { DatePickerProps } from '@/adapters/DatePicker'
import PickerInput from '@/components/forms/PickerInput'
import { useAdapters } from '@/context/AdaptersContext'
import { type FieldProps, useField } from '@/hooks/useField'

interface DatePickerFieldProps<Values extends FieldValues>
  extends FieldProps<Values>, Pick<DatePickerProps, 'mode' | 'minimumDate' | 'maximumDate'> {
  placeholder?: string
  parseValue: (value: string) => Date
  serializeDate: (date: Date) => string
  formatValue: (value: string) => string
}

/** The base of DateField and TimeField: a string value that is chosen in the system's picker. */
const DatePickerField = <Values extends FieldValues>({
  mode,
  minimumDate,
  maximumDate,
  parseValue,
  serializeDate,
  formatValue,
  ...props
}: DatePickerFieldProps<Values>) => {
  const { DatePicker } = useAdapters()
  const { value, setValue, errorMessage } = useField<Values, string>(props)
  const [isOpen, setIsOpen] = useState(false)

  const selectDate = (date: Date) => {
    setIsOpen(false)
    setValue(serializeDate(date))
  }

  return (
    <>
      <PickerInput
        {...props}
        icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        text={value && formatValue(value)}
        errorMessage={errorMessage}
        onOpen={() => setIsOpen(true)}
        onClear={() => setValue('')}
      />
      {isOpen && (
        <DatePicker
          title={props.label}
          mode={mode}
          initialValue={value ? parseValue(value) : (minimumDate ?? new Date())}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={selectDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}

export default DatePickerField
