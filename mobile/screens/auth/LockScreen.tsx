import { useMutation } from '@tanstack/react-query'
import { useEffect } from 'react'

import AuthLayout from '@/components/auth/AuthLayout'
import CurrentPasswordField from '@/components/auth/CurrentPasswordField'
import Button from '@/components/common/Button'
import SubmitControls from '@/components/forms/SubmitControls'
import { useAdapters } from '@/context/AdaptersContext'
import { useSession } from '@/context/SessionContext'
import { useCheckPassword } from '@/hooks/api/account'
import { useSignOut } from '@/hooks/api/auth'
import { useAppForm } from '@/hooks/useAppForm'
import { useFormSubmit } from '@/hooks/useFormSubmit'
import { t } from '@/lang/i18n'
import { showErrorToast } from '@/utils/toast'

interface LockScreenProps {
  onUnlock: () => void
}

const LockScreen = ({ onUnlock }: LockScreenProps) => {
  const { biometrics } = useAdapters()
  const { user } = useSession()
  const checkPassword = useCheckPassword()
  const form = useAppForm({ draftKey: null, defaultValues: { password: '' } })
  const submit = useFormSubmit(form, (values) => checkPassword.mutateAsync(values).then(onUnlock))
  const { mutate: checkBiometrics } = useMutation({
    mutationFn: () => biometrics.authenticate(t('auth.lock.title'), t('auth.lock.usePassword')),
    onSuccess: (isMatch) => isMatch && onUnlock(),
    onError: showErrorToast,
  })

  useEffect(() => checkBiometrics(), [checkBiometrics])

  return (
    <AuthLayout
      title={t('auth.lock.title')}
      message={user.email}
      alternative={{ question: t('auth.forgotPassword'), label: t('auth.signOut'), onPress: useSignOut() }}
    >
      <CurrentPasswordField control={form.control} name="password" onSubmitEditing={submit.submitForm} />
      <SubmitControls label={t('auth.lock.unlock')} submit={submit} />
      <Button
        variant="outlined"
        icon="fingerprint"
        label={t('auth.lock.useBiometrics')}
        onPress={checkBiometrics}
      />
    </AuthLayout>
  )
}

export default LockScreen
