import Button from '@/components/common/Button'
import Notice from '@/components/common/Notice'
import type { FormSubmit } from '@/hooks/useFormSubmit'

interface SubmitControlsProps {
  label: string
  submit: FormSubmit
  isDestructive?: boolean
}

/** A form's error and its button. Use it instead of SubmitButton when a return key also needs `submit`. */
const SubmitControls = ({ submit, ...buttonProps }: SubmitControlsProps) => (
  <>
    {submit.errorMessage && <Notice tone="danger" message={submit.errorMessage} />}
    <Button {...buttonProps} isLoading={submit.isSubmitting} onPress={submit.submitForm} />
  </>
)

export default SubmitControls
