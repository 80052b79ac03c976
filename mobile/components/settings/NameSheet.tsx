import FormSheet from '@/components/forms/FormSheet'
import TextField from '@/components/forms/TextField'
import { useSession } from '@/context/SessionContext'
import { useUpdateUser } from '@/hooks/api/account'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'

const NameSheet = ({ onClose }: { onClose: () => void }) => {
  const { display_name } = useSession().user
  const updateUser = useUpdateUser()
  const form = useAppForm({ draftKey: 'userName', defaultValues: { display_name } })
  return (
    <FormSheet
      title={t('auth.name')}
      message={t('settings.nameHint')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={updateUser.mutateAsync}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="display_name"
        label={t('auth.name')}
        autoComplete="name"
        autoCapitalize="words"
        maxLength={120}
      />
    </FormSheet>
  )
}

export default NameSheet
