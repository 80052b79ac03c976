import CurrentPasswordField from '@/components/auth/CurrentPasswordField'
import FormSheet from '@/components/forms/FormSheet'
import { useDeleteUser } from '@/hooks/api/account'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import { showToast } from '@/utils/toast'

const DeleteAccountSheet = ({ onClose }: { onClose: () => void }) => {
  const deleteUser = useDeleteUser()
  const form = useAppForm({ draftKey: null, defaultValues: { password: '' } })
  return (
    <FormSheet
      isDestructive
      title={t('settings.deleteAccount')}
      message={t('settings.deleteAccountMessage')}
      form={form}
      submitLabel={t('settings.deleteAccount')}
      onSubmit={(values) =>
        deleteUser.mutateAsync(values).then(() => showToast(t('settings.accountDeleted')))
      }
      onClose={onClose}
    >
      <CurrentPasswordField control={form.control} name="password" />
    </FormSheet>
  )
}

export default DeleteAccountSheet
