import type { FieldValues } from 'react-hook-form'

import TextField, { type TextFieldProps } from '@/components/forms/TextField'
import { t } from '@/lang/i18n'

const PhoneCodeField = <Values extends FieldValues>(props: Omit<TextFieldProps<Values>, 'label'>) => (
  <TextField
    autoFocus
    label={t('auth.sixDigitCode')}
    inputMode="numeric"
    autoComplete="one-time-code"
    maxLength={6}
    {...props}
  />
)

export default PhoneCodeField
