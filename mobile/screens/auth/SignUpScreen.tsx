import AuthLayout from '@/components/auth/AuthLayout'
import InvitationNotice from '@/components/auth/InvitationNotice'
import EmailField from '@/components/forms/EmailField'
import PasswordField from '@/components/forms/PasswordField'
import SubmitButton from '@/components/forms/SubmitButton'
import TextField from '@/components/forms/TextField'
import { useRegister } from '@/hooks/api/auth'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'

const SignUpScreen = ({ navigation }: RouteProps<'SignUp'>) => {
  const register = useRegister()
  const form = useAppForm({ draftKey: null, defaultValues: { display_name: '', email: '', password: '' } })

  return (
    <AuthLayout
      alternative={{
        question: t('auth.haveAccount'),
        label: t('auth.signIn'),
        onPress: () => navigation.popTo('SignIn'),
      }}
    >
      <InvitationNotice />
      <TextField
        control={form.control}
        name="display_name"
        label={t('auth.name')}
        autoComplete="name"
        autoCapitalize="words"
        maxLength={120}
      />
      <EmailField control={form.control} name="email" label={t('auth.email')} autoComplete="email" />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
      />
      <SubmitButton form={form} submitLabel={t('auth.submitAccount')} onSubmit={register.mutateAsync} />
    </AuthLayout>
  )
}

export default SignUpScreen
