import { useState } from 'react'
import type { FieldValues } from 'react-hook-form'

import IconButton from '@/components/common/IconButton'
import TextField, { type TextFieldProps } from '@/components/forms/TextField'
import { t } from '@/lang/i18n'

const PasswordField = <Values extends FieldValues>(props: TextFieldProps<Values>) => {
  const [isVisible, setIsVisible] = useState(false)
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'common.form.hidePassword' : 'common.form.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  )
}

export default PasswordField
