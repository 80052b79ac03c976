import { useRef, useState } from 'react'
import { type FieldValues, type Path, useFormState } from 'react-hook-form'

import type { AppForm } from '@/hooks/useAppForm'
import { getFieldNames } from '@/hooks/useField'
import { t } from '@/lang/i18n'
import { getErrorDetails, getErrorMessage } from '@/services/apiErrors'

/** What `onSubmit` returns when it has saved nothing yet, because a confirmation or another step follows. */
export const KEEP_DRAFT = 'keepDraft'

export interface FormSubmit {
  submitForm: () => Promise<void>
  isSubmitting: boolean
  /** What to show beside the submit button. */
  errorMessage: string | null
}

/** Validates and submits `form` once at a time. A server error appears under the field of the same name. */
export const useFormSubmit = <Values extends FieldValues>(
  form: AppForm<Values>,
  onSubmit: (values: Values) => unknown,
): FormSubmit => {
  const { errors, isSubmitting } = useFormState({ control: form.control })
  const [requestError, setRequestError] = useState<string | null>(null)
  // A second tap can arrive before `isSubmitting` renders.
  const isLocked = useRef(false)

  const showError = (error: unknown) => {
    const details = getErrorDetails(error).filter(({ attr }) => attr)
    if (details.length === 0) {
      setRequestError(getErrorMessage(error))
    }
    for (const { attr, detail } of details.reverse()) {
      if (attr && getFieldNames(form.control).has(attr)) {
        form.setError(attr as Path<Values>, { message: detail })
      } else {
        setRequestError(detail)
      }
    }
  }

  const submitForm = async () => {
    if (isLocked.current) {
      return
    }
    isLocked.current = true
    setRequestError(null)
    await form.handleSubmit(async (values) => {
      try {
        if ((await onSubmit(values)) !== KEEP_DRAFT) {
          form.clearDraft()
        }
      } catch (error) {
        showError(error)
      }
    })()
    isLocked.current = false
  }

  const fieldError = Object.keys(errors).length > 0 ? t('common.form.checkFields') : null
  return { submitForm, isSubmitting, errorMessage: requestError ?? fieldError }
}
