import CurrentPasswordField from '@/components/auth/CurrentPasswordField'
import NewPasswordField from '@/components/auth/NewPasswordField'
import FormSheet from '@/components/forms/FormSheet'
import { useChangePassword } from '@/hooks/api/account'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import { showToast } from '@/utils/toast'

const PasswordSheet = ({ onClose }: { onClose: () => void }) => {
  const changePassword = useChangePassword()
  const form = useAppForm({ draftKey: null, defaultValues: { password: '', new_password: '' } })
  return (
    <FormSheet
      title={t('auth.changePassword')}
      message={t('settings.passwordHint')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(values) =>
        changePassword.mutateAsync(values).then(() => showToast(t('auth.passwordChanged')))
      }
      onClose={onClose}
    >
      <CurrentPasswordField control={form.control} name="password" />
      <NewPasswordField control={form.control} name="new_password" />
    </FormSheet>
  )
}

export default PasswordSheet
