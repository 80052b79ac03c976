import { useWatch } from 'react-hook-form'

import FormSheet from '@/components/forms/FormSheet'
import RecordField from '@/components/forms/RecordField'
import { propertySource } from '@/components/properties/recordSources'
import { useInviteResidents, useUninvitedCount } from '@/hooks/api/invitations'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { Property, Role } from '@/services/generated/api.schemas'
import { formatNumber } from '@/utils/numbers'
import { showToast } from '@/utils/toast'

interface InviteResidentsSheetProps {
  role: Role
  onClose: () => void
}

const InviteResidentsSheet = ({ role, onClose }: InviteResidentsSheetProps) => {
  const inviteResidents = useInviteResidents()
  const form = useAppForm<{ property: Property | null }>({
    draftKey: `inviteResidents:${role}`,
    defaultValues: { property: null },
  })
  const body = { role, property: useWatch({ control: form.control, name: 'property' })?.id }
  const count = useUninvitedCount(body).data?.member_count
  return (
    <FormSheet
      title={t('members.invitation.sendEmail')}
      message={t('members.invitation.bulkMessage')}
      form={form}
      submitLabel={count === undefined ? t('billing.email.send') : t('messages.composer.confirm', { count })}
      onSubmit={async () => {
        const { member_count } = await inviteResidents.mutateAsync(body)
        showToast(t('members.invitation.sentCount', { total: formatNumber(member_count) }))
      }}
      onClose={onClose}
    >
      <RecordField
        isOptional
        control={form.control}
        name="property"
        label={t('properties.property')}
        placeholder={t('properties.all')}
        source={propertySource}
        params={{}}
      />
    </FormSheet>
  )
}

export default InviteResidentsSheet
