import type { FieldValues } from 'react-hook-form'

import PickerInput from '@/components/forms/PickerInput'
import { useAdapters } from '@/context/AdaptersContext'
import type { FieldProps } from '@/hooks/useField'
import { useFileField } from '@/hooks/useFileField'
import { t } from '@/lang/i18n'

/** Its form value is a LocalFile, or null. */
const FileField = <Values extends FieldValues>(props: FieldProps<Values>) => {
  const { files } = useAdapters()
  const { file, errorMessage, chooseFile, clearFile } = useFileField(props)
  return (
    <PickerInput
      {...props}
      icon="paperclip"
      placeholder={t('common.form.chooseFile')}
      text={file?.name}
      errorMessage={errorMessage}
      onOpen={() => chooseFile(files.pickDocument)}
      onClear={clearFile}
    />
  )
}

export default FileField
