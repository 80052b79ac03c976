import type { FieldValues } from 'react-hook-form'

import type { LocalFile } from '@/adapters/files'
import PickerInput from '@/components/forms/PickerInput'
import { useAdapters } from '@/context/AdaptersContext'
import { type FieldProps, useField } from '@/hooks/useField'
import { t } from '@/lang/i18n'
import { showErrorToast } from '@/utils/toast'

interface FileFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  mimeTypes?: string[]
}

/** Its form value is a LocalFile, or null. */
const FileField = <Values extends FieldValues>({ mimeTypes, ...props }: FileFieldProps<Values>) => {
  const { files } = useAdapters()
  const { value, setValue, errorMessage } = useField<Values, LocalFile | null>(props, {
    requiredMessage: t('common.form.requiredChoice'),
  })
  const pickFile = () => files.pickDocument(mimeTypes).then((file) => file && setValue(file), showErrorToast)
  return (
    <PickerInput
      {...props}
      icon="paperclip"
      placeholder={t('common.form.chooseFile')}
      text={value?.name}
      errorMessage={errorMessage}
      onOpen={pickFile}
      onClear={() => setValue(null)}
    />
  )
}

export default FileField
