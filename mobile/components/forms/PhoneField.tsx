import type { FieldValues } from 'react-hook-form'
import isLength from 'validator/lib/isLength'
import whitelist from 'validator/lib/whitelist'

import TextField, { type TextFieldProps } from '@/components/forms/TextField'
import { t } from '@/lang/i18n'

// Only the shape is checked here, since a contact may be a landline. The server knows each country's numbers.
const validatePhone = (text: string) =>
  text.trim().startsWith('+') && isLength(whitelist(text, '0-9'), { min: 7, max: 16 })
    ? undefined
    : t('common.form.invalidPhone')

const PhoneField = <Values extends FieldValues>(props: TextFieldProps<Values>) => (
  <TextField inputMode="tel" validate={validatePhone} {...props} />
)

export default PhoneField
