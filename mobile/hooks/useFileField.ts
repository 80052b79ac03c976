import { useState } from 'react'
import type { FieldValues } from 'react-hook-form'

import type { LocalFile } from '@/adapters/files'
import { useAdapters } from '@/context/AdaptersContext'
import { type FieldProps, useField } from '@/hooks/useField'
import { t } from '@/lang/i18n'
import { getErrorMessage } from '@/services/apiErrors'
import { checkUploadSize } from '@/services/uploadLimit'

interface FileFieldState {
  file: LocalFile | null
  errorMessage: string | undefined
  /** Keeps the present file when the picker is cancelled, or when its file is too large. */
  chooseFile: (openPicker: () => Promise<LocalFile | null>) => Promise<void>
  clearFile: () => void
}

export const useFileField = <Values extends FieldValues>(props: FieldProps<Values>): FileFieldState => {
  const { files } = useAdapters()
  const { value, setValue, errorMessage } = useField<Values, LocalFile | null>(props, {
    requiredMessage: t('common.form.requiredChoice'),
  })
  const [selectionError, setSelectionError] = useState<string>()

  const setFile = (file: LocalFile | null) => {
    setSelectionError(undefined)
    setValue(file)
  }

  const chooseFile = async (openPicker: () => Promise<LocalFile | null>) => {
    try {
      const file = await openPicker()
      if (file) {
        await checkUploadSize(files, file)
        setFile(file)
      }
    } catch (error) {
      setSelectionError(getErrorMessage(error))
    }
  }

  return {
    file: value,
    errorMessage: selectionError ?? errorMessage,
    chooseFile,
    clearFile: () => setFile(null),
  }
}
