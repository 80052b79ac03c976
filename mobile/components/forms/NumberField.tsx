import Big from 'big.js'
import { useState } from 'react'
import type { FieldValues } from 'react-hook-form'
import { Platform, StyleSheet } from 'react-native'

import AppText from '@/components/common/AppText'
import FramedInput, { type FramedInputProps } from '@/components/forms/FramedInput'
import { useAdapters } from '@/context/AdaptersContext'
import { type FieldProps, useField } from '@/hooks/useField'
import { t } from '@/lang/i18n'
import { isDecimal, parseDecimal } from '@/utils/numbers'

export interface NumberFieldProps<Values extends FieldValues> extends FieldProps<Values>, FramedInputProps {
  decimalPlaces?: number
  range?: 'positive' | 'nonNegative' | 'any'
  /** A unit, such as % or m². */
  suffix?: string
  /** Formats a valid value while the input is not being edited. */
  formatValue?: (value: string) => string
}

// The keypads that have a minus sign.
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'

/** Its form value is a decimal string, or the raw text while that is not a number (see `isDecimal`). */
const NumberField = <Values extends FieldValues>(props: NumberFieldProps<Values>) => {
  const {
    control,
    name,
    isOptional,
    isDisabled,
    decimalPlaces = 0,
    range = 'positive',
    suffix,
    formatValue,
    ...inputProps
  } = props
  const { device } = useAdapters()
  const [{ decimalSeparator }] = useState(device.getLocale)
  const [typedText, setTypedText] = useState('')
  const [isEditing, setIsEditing] = useState(false)
  const [selection, setSelection] = useState<{ start: number; end: number }>()

  const validateNumber = (text: string) => {
    if (!isDecimal(text)) {
      return t('common.form.invalidNumber')
    }
    const number = Big(text)
    if ((range === 'positive' && number.lte(0)) || (range === 'nonNegative' && number.lt(0))) {
      return t('common.form.notPositive')
    }
    if (!number.round(decimalPlaces).eq(number)) {
      return decimalPlaces === 0
        ? t('common.form.wholeNumber')
        : t('common.form.tooManyPlaces', { count: decimalPlaces })
    }
  }
  const { value, setValue, errorMessage, registerInput } = useField(props, { validate: validateNumber })

  const toFormValue = (text: string) => parseDecimal(text, decimalSeparator) ?? text.trim()
  // The form can also set the value, as a default or from a shortcut.
  const editableText = toFormValue(typedText) === value ? typedText : value.replace('.', decimalSeparator)
  const isFormatted = formatValue && !isEditing && !validateNumber(value)

  const startEditing = () => {
    setIsEditing(true)
    if (isFormatted) {
      // Replacing the text discards the native selection, so `selectTextOnFocus` would have no effect.
      setSelection({ start: 0, end: editableText.length })
      requestAnimationFrame(() => setSelection(undefined))
    }
  }

  const changeText = (text: string) => {
    setTypedText(text)
    setValue(toFormValue(text))
  }
  const unsignedKeyboardType = decimalPlaces > 0 ? 'decimal-pad' : 'number-pad'

  return (
    <FramedInput
      ref={registerInput}
      value={isFormatted ? formatValue(value) : editableText}
      selection={selection}
      onFocus={startEditing}
      onBlur={() => setIsEditing(false)}
      onChangeText={changeText}
      errorMessage={errorMessage}
      readOnly={isDisabled}
      keyboardType={range === 'any' ? SIGNED_KEYBOARD_TYPE : unsignedKeyboardType}
      placeholder={isOptional ? t('common.optional') : undefined}
      trailing={
        !!suffix && (
          <AppText color="textSecondary" style={styles.suffix}>
            {suffix}
          </AppText>
        )
      }
      {...inputProps}
    />
  )
}

const styles = StyleSheet.create({
  suffix: { paddingEnd: 10 },
})

export default NumberField
