import { useState } from 'react'
import type { FieldValues } from 'react-hook-form'

import PickerInput from '@/components/forms/PickerInput'
import RecordSheet, { type RecordSource } from '@/components/forms/RecordSheet'
import { type FieldProps, useField } from '@/hooks/useField'
import { t } from '@/lang/i18n'

export interface RecordFieldProps<Values extends FieldValues, Row, Params> extends FieldProps<Values> {
  source: RecordSource<Row, Params>
  params: NoInfer<Params>
  placeholder?: string
}

/** Its form value is the chosen record, or null. */
const RecordField = <Values extends FieldValues, Row extends { id: string }, Params>({
  source,
  params,
  onChange,
  ...props
}: RecordFieldProps<Values, Row, Params> & { onChange?: (row: Row | null) => void }) => {
  const { value, setValue, errorMessage } = useField<Values, Row | null>(props, {
    requiredMessage: t('common.form.requiredChoice'),
  })
  const [isOpen, setIsOpen] = useState(false)

  const selectRow = (row: Row | null) => {
    setIsOpen(false)
    setValue(row)
    onChange?.(row)
  }
  return (
    <>
      <PickerInput
        {...props}
        text={value ? source.describeRow(value).title : undefined}
        errorMessage={errorMessage}
        onOpen={() => setIsOpen(true)}
        onClear={() => selectRow(null)}
      />
      {isOpen && (
        <RecordSheet
          title={props.label}
          source={source}
          params={params}
          selectedIds={value ? [value.id] : []}
          onSelect={selectRow}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}

export default RecordField
