import AuthLayout from '@/components/auth/AuthLayout'
import Button from '@/components/common/Button'
import EmailField from '@/components/forms/EmailField'
import SubmitControls from '@/components/forms/SubmitControls'
import { useRequestPasswordReset } from '@/hooks/api/auth'
import { useAppForm } from '@/hooks/useAppForm'
import { useFormSubmit } from '@/hooks/useFormSubmit'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'

const ForgotPasswordScreen = ({ navigation, route }: RouteProps<'ForgotPassword'>) => {
  const requestReset = useRequestPasswordReset()
  const form = useAppForm({ draftKey: null, defaultValues: { email: route.params?.email ?? '' } })
  const submit = useFormSubmit(form, async (values) => {
    await requestReset.mutateAsync(values)
    navigation.navigate('ResetPassword', values)
  })

  return (
    <AuthLayout
      title={t('auth.forgotPassword')}
      message={t('auth.reset.intro')}
      alternative={{
        question: t('auth.reset.remembered'),
        label: t('auth.signIn'),
        onPress: navigation.goBack,
      }}
    >
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        autoComplete="email"
        onSubmitEditing={submit.submitForm}
      />
      <SubmitControls label={t('auth.sendLink')} submit={submit} />
      <Button
        variant="text"
        label={t('auth.reset.haveCode')}
        onPress={() => navigation.navigate('ResetPassword')}
      />
    </AuthLayout>
  )
}

export default ForgotPasswordScreen
