import { lightFormat } from 'date-fns/lightFormat'
import { useState } from 'react'
import type { FieldValues } from 'react-hook-form'

import PickerInput from '@/components/forms/PickerInput'
import { useAdapters } from '@/context/AdaptersContext'
import { type FieldProps, useField } from '@/hooks/useField'
import { formatTimeOfDay, parseTimeOfDay } from '@/utils/timeOfDay'

/** Its form value is an HH:mm string, or an empty string. */
const TimeField = <Values extends FieldValues>(props: FieldProps<Values>) => {
  const { DatePicker } = useAdapters()
  const { value, setValue, errorMessage } = useField<Values, string>(props)
  const [isOpen, setIsOpen] = useState(false)

  const selectTime = (date: Date) => {
    setIsOpen(false)
    setValue(lightFormat(date, 'HH:mm'))
  }

  return (
    <>
      <PickerInput
        {...props}
        icon="clock-outline"
        text={value && formatTimeOfDay(value)}
        errorMessage={errorMessage}
        onOpen={() => setIsOpen(true)}
        onClear={() => setValue('')}
      />
      {isOpen && (
        <DatePicker
          title={props.label}
          mode="time"
          initialValue={value ? parseTimeOfDay(value) : new Date()}
          onSelect={selectTime}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}

export default TimeField
