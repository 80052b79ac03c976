import type { FieldValues } from 'react-hook-form'

import Button from '@/components/common/Button'
import Notice from '@/components/common/Notice'
import type { AppForm } from '@/hooks/useAppForm'
import { useFormSubmit } from '@/hooks/useFormSubmit'

export interface SubmitProps<Values extends FieldValues> {
  form: AppForm<Values>
  submitLabel: string
  isDestructive?: boolean
  /** A rejection is shown under the field that it names, or above the button. */
  onSubmit: (values: Values) => unknown
}

const SubmitButton = <Values extends FieldValues>({
  form,
  submitLabel,
  isDestructive,
  onSubmit,
}: SubmitProps<Values>) => {
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, onSubmit)
  return (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button
        label={submitLabel}
        isDestructive={isDestructive}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  )
}

export default SubmitButton
