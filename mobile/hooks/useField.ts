import { useEffect } from 'react'
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form'

import { t } from '@/lang/i18n'

/** The props that every form field takes. Name a field as the API does, so that server errors find it. */
export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>
  name: Path<Values>
  label: string
  hint?: string
  isOptional?: boolean
  isDisabled?: boolean
}

interface FieldRules<Value> {
  requiredMessage?: string
  /** Returns an error message for a value that is not blank. */
  validate?: (value: Value) => string | undefined
}

interface Field<Value> {
  value: Value
  setValue: (value: Value) => void
  errorMessage: string | undefined
  /** Receives the input, so that a failed submit can focus it. */
  registerInput: (input: unknown) => void
}

const fieldNamesByControl = new WeakMap<object, Set<string>>()

/** Returns the names of the fields that are mounted, and so can show an error. */
export const getFieldNames = (control: object): Set<string> => {
  const fieldNames = fieldNamesByControl.get(control) ?? new Set()
  fieldNamesByControl.set(control, fieldNames)
  return fieldNames
}

const isBlank = (value: unknown): boolean =>
  Array.isArray(value) ? value.length === 0 : String(value ?? '').trim() === ''

export const useField = <Values extends FieldValues, Value>(
  { control, name, isOptional }: FieldProps<Values>,
  { requiredMessage = t('common.form.required'), validate }: FieldRules<Value> = {},
): Field<Value> => {
  const validateValue = (value: Value) => {
    if (isBlank(value)) {
      return isOptional ? undefined : requiredMessage
    }
    return validate?.(value)
  }
  const { field, fieldState } = useController({ control, name, rules: { validate: validateValue } })

  useEffect(() => {
    getFieldNames(control).add(name)
    return () => void getFieldNames(control).delete(name)
  }, [control, name])

  return {
    value: field.value,
    setValue: field.onChange,
    errorMessage: fieldState.error?.message,
    registerInput: field.ref,
  }
}
