import AuthLayout from '@/components/auth/AuthLayout'
import Button from '@/components/common/Button'
import Notice from '@/components/common/Notice'
import EmailField from '@/components/forms/EmailField'
import PasswordField from '@/components/forms/PasswordField'
import { useSignIn } from '@/hooks/api/auth'
import { useAppForm } from '@/hooks/useAppForm'
import { useFormSubmit } from '@/hooks/useFormSubmit'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'

const SignInScreen = ({ navigation }: RouteProps<'SignIn'>) => {
  const signIn = useSignIn()
  const form = useAppForm({ draftKey: null, defaultValues: { email: '', password: '' } })
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, signIn.mutateAsync)

  return (
    <AuthLayout
      alternative={{
        question: t('auth.newHere'),
        label: t('auth.createAccount'),
        onPress: () => navigation.navigate('SignUp'),
      }}
    >
      <EmailField control={form.control} name="email" label={t('auth.email')} autoComplete="email" />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        onSubmitEditing={submitForm}
      />
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button label={t('auth.signIn')} isLoading={isSubmitting} onPress={submitForm} />
    </AuthLayout>
  )
}

export default SignInScreen
