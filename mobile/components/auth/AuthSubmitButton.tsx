import Button from '@/components/common/Button'
import Notice from '@/components/common/Notice'
import { useFormSubmit } from '@/hooks/useFormSubmit'

interface AuthSubmitButtonProps {
  label: string
  submit: ReturnType<typeof useFormSubmit>
}

/** The button of a form that its last field's return key also submits. */
const AuthSubmitButton = ({ label, submit }: AuthSubmitButtonProps) => (
  <>
    {submit.errorMessage && <Notice tone="danger" message={submit.errorMessage} />}
    <Button label={label} isLoading={submit.isSubmitting} onPress={submit.submitForm} />
  </>
)

export default AuthSubmitButton
