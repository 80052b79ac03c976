import AuthLayout from '@/components/auth/AuthLayout'
import LinkCodeField from '@/components/auth/LinkCodeField'
import NewPasswordField from '@/components/auth/NewPasswordField'
import SubmitControls from '@/components/forms/SubmitControls'
import { useResetPassword } from '@/hooks/api/auth'
import { useAppForm } from '@/hooks/useAppForm'
import { useFormSubmit } from '@/hooks/useFormSubmit'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { showToast } from '@/utils/toast'

const ResetPasswordScreen = ({ navigation, route }: RouteProps<'ResetPassword'>) => {
  const { code = '', email } = route.params ?? {}
  const resetPassword = useResetPassword()
  const form = useAppForm({ draftKey: null, defaultValues: { code, new_password: '' } })
  const submit = useFormSubmit(form, async (values) => {
    await resetPassword.mutateAsync(values, { onSuccess: () => navigation.popToTop() })
    showToast(t('auth.passwordChanged'))
  })

  return (
    <AuthLayout
      title={t('auth.reset.title')}
      message={email && t('auth.reset.sent', { email })}
      alternative={{
        question: t('auth.reset.remembered'),
        label: t('common.cancel'),
        onPress: () => navigation.popToTop(),
      }}
    >
      {code === '' && <LinkCodeField control={form.control} name="code" />}
      <NewPasswordField control={form.control} name="new_password" onSubmitEditing={submit.submitForm} />
      <SubmitControls label={t('auth.changePassword')} submit={submit} />
    </AuthLayout>
  )
}

export default ResetPasswordScreen
