import { type ReactNode, useState } from 'react'
import { StyleSheet } from 'react-native'
import { KeyboardController } from 'react-native-keyboard-controller'

import AppTextInput, { type AppTextInputProps } from '@/components/common/AppTextInput'
import FieldFrame from '@/components/forms/FieldFrame'

export interface FramedInputProps extends AppTextInputProps {
  label: string
  hint?: string
  errorMessage?: string
  leading?: ReactNode
  trailing?: ReactNode
}

/** A text input in a FieldFrame. Its return key moves to the next input unless `onSubmitEditing` is given. */
const FramedInput = ({
  label,
  hint,
  errorMessage,
  leading,
  trailing,
  style,
  ...inputProps
}: FramedInputProps) => {
  const [isFocused, setIsFocused] = useState(false)
  const returnKeyProps: AppTextInputProps = inputProps.multiline
    ? {}
    : {
        returnKeyType: inputProps.onSubmitEditing ? 'done' : 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => KeyboardController.setFocusTo('next'),
      }

  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage} isFocused={isFocused}>
      {leading}
      <AppTextInput
        aria-label={label}
        {...returnKeyProps}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true)
          inputProps.onFocus?.(event)
        }}
        onBlur={(event) => {
          setIsFocused(false)
          inputProps.onBlur?.(event)
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          inputProps.readOnly && styles.readOnly,
          style,
        ]}
      />
      {trailing}
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
  input: { paddingVertical: 14, paddingEnd: 6 },
  multiline: { minHeight: 100, textAlignVertical: 'top' },
  readOnly: { opacity: 0.5 },
})

export default FramedInput
