import { useState } from 'react'
import type { FieldValues } from 'react-hook-form'

import type { QueryState } from '@/components/common/QueryView'
import OptionSheet from '@/components/forms/OptionSheet'
import PickerInput from '@/components/forms/PickerInput'
import { type FieldProps, useField } from '@/hooks/useField'
import { t } from '@/lang/i18n'
import type { Option } from '@/utils/options'

interface SelectFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: Option[] | QueryState<Option[]>
  placeholder?: string
}

/** Its form value is an option's value, or an empty string. */
const SelectField = <Values extends FieldValues>({ options, ...props }: SelectFieldProps<Values>) => {
  const { value, setValue, errorMessage } = useField<Values, string>(props, {
    requiredMessage: t('common.form.requiredChoice'),
  })
  const [isOpen, setIsOpen] = useState(false)
  const { data, error } = Array.isArray(options) ? { data: options, error: null } : options
  // A currency or time zone code is the best label when its name cannot be loaded.
  const text = data?.find((option) => option.value === value)?.label ?? (error ? value : undefined)
  const isLoadingLabel = !!value && !data && !error
  return (
    <>
      <PickerInput
        {...props}
        text={text}
        placeholder={isLoadingLabel ? t('common.loading') : props.placeholder}
        errorMessage={errorMessage}
        onOpen={() => setIsOpen(true)}
        onClear={() => setValue('')}
      />
      {isOpen && (
        <OptionSheet
          title={props.label}
          options={options}
          value={value}
          onSelect={setValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}

export default SelectField
