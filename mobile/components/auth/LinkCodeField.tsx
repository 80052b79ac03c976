import type { FieldValues } from 'react-hook-form'

import TextField, { type TextFieldProps } from '@/components/forms/TextField'
import { t } from '@/lang/i18n'

/** Takes the code of an e-mailed or shared link, or the whole link. */
const LinkCodeField = <Values extends FieldValues>(props: Omit<TextFieldProps<Values>, 'label'>) => (
  <TextField
    label={t('auth.linkCode')}
    autoCapitalize="characters"
    autoCorrect={false}
    autoComplete="off"
    {...props}
  />
)

export default LinkCodeField
