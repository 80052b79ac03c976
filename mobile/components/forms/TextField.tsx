import type { FieldValues } from 'react-hook-form'

import FramedInput, { type FramedInputProps } from '@/components/forms/FramedInput'
import { type FieldProps, useField } from '@/hooks/useField'
import { t } from '@/lang/i18n'

export interface TextFieldProps<Values extends FieldValues> extends FieldProps<Values>, FramedInputProps {
  validate?: (text: string) => string | undefined
}

const TextField = <Values extends FieldValues>(props: TextFieldProps<Values>) => {
  const { control, name, isOptional, isDisabled, validate, ...inputProps } = props
  const { value, setValue, errorMessage, registerInput } = useField(props, { validate })
  return (
    <FramedInput
      ref={registerInput}
      value={value}
      onChangeText={setValue}
      errorMessage={errorMessage}
      readOnly={isDisabled}
      placeholder={isOptional ? t('common.optional') : undefined}
      {...inputProps}
    />
  )
}

export default TextField
