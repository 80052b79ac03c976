import type { FieldValues } from 'react-hook-form'

import PasswordField from '@/components/forms/PasswordField'
import type { TextFieldProps } from '@/components/forms/TextField'
import { t } from '@/lang/i18n'

const CurrentPasswordField = <Values extends FieldValues>(props: Omit<TextFieldProps<Values>, 'label'>) => (
  <PasswordField label={t('auth.password')} autoComplete="current-password" {...props} />
)

export default CurrentPasswordField
