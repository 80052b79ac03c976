import type { FieldValues } from 'react-hook-form'

import SubmitControls from '@/components/forms/SubmitControls'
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
}: SubmitProps<Values>) => (
  <SubmitControls label={submitLabel} isDestructive={isDestructive} submit={useFormSubmit(form, onSubmit)} />
)

export default SubmitButton
