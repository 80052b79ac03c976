import EmailField from '@/components/forms/EmailField'
import FormSheet from '@/components/forms/FormSheet'
import PhoneField from '@/components/forms/PhoneField'
import TextField from '@/components/forms/TextField'
import { useAddMember } from '@/hooks/api/members'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { Member, Role } from '@/services/generated/api.schemas'

interface NewMemberSheetProps {
  role: Role
  onAdded: (member: Member) => void
  onClose: () => void
}

const NewMemberSheet = ({ role, onAdded, onClose }: NewMemberSheetProps) => {
  const addMember = useAddMember()
  const form = useAppForm({
    draftKey: `newMember:${role}`,
    defaultValues: { display_name: '', email: '', phone: '' },
  })
  return (
    <FormSheet
      title={t('properties.people.add')}
      message={t('properties.people.noLogin')}
      form={form}
      submitLabel={t('common.add')}
      onSubmit={async (values) => onAdded(await addMember.mutateAsync({ ...values, role }))}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="display_name"
        label={t('properties.people.name')}
        autoCapitalize="words"
        maxLength={120}
      />
      <EmailField isOptional control={form.control} name="email" label={t('auth.email')} />
      <PhoneField isOptional control={form.control} name="phone" label={t('properties.people.phone')} />
    </FormSheet>
  )
}

export default NewMemberSheet
