import type { FieldValues } from 'react-hook-form'
import isEmail from 'validator/lib/isEmail'

import TextField, { type TextFieldProps } from '@/components/forms/TextField'
import { t } from '@/lang/i18n'

const validateEmail = (text: string) => (isEmail(text.trim()) ? undefined : t('common.form.invalidEmail'))

const EmailField = <Values extends FieldValues>(props: TextFieldProps<Values>) => (
  <TextField
    inputMode="email"
    autoCapitalize="none"
    autoCorrect={false}
    validate={validateEmail}
    {...props}
  />
)

export default EmailField
