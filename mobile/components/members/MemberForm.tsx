import type { PropsWithChildren } from 'react'

import QueryScreen from '@/components/common/QueryScreen'
import EmailField from '@/components/forms/EmailField'
import FormScreen from '@/components/forms/FormScreen'
import PhoneField from '@/components/forms/PhoneField'
import SelectField from '@/components/forms/SelectField'
import TextField from '@/components/forms/TextField'
import AccessFields from '@/components/members/AccessFields'
import { buildMemberRequest, type MemberValues } from '@/components/members/memberValues'
import { useMembership } from '@/context/MembershipContext'
import { useRoleRules } from '@/hooks/api/members'
import type { AppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import { type AddMemberRequest, Role } from '@/services/generated/api.schemas'

interface MemberFormProps extends PropsWithChildren {
  title: string
  form: AppForm<MemberValues>
  submitLabel: string
  onSubmit: (body: AddMemberRequest) => unknown
}

const MemberForm = ({ title, form, submitLabel, onSubmit, children }: MemberFormProps) => {
  const actor = useMembership()
  const roleOptions = Object.values(Role)
    .filter((role) => role !== 'owner' || actor.role === 'owner')
    .map((role) => ({
      value: role,
      label: t(`portfolios.roles.${role}`),
      description: t(`members.roleDescriptions.${role}`),
    }))

  return (
    <QueryScreen title={title} query={useRoleRules()}>
      {(rules) => (
        <FormScreen
          title={title}
          form={form}
          submitLabel={submitLabel}
          onSubmit={(values) => onSubmit(buildMemberRequest(values, rules, actor))}
        >
          <TextField
            control={form.control}
            name="display_name"
            label={t('members.name')}
            autoCapitalize="words"
            maxLength={120}
          />
          <EmailField isOptional control={form.control} name="email" label={t('auth.email')} />
          <PhoneField isOptional control={form.control} name="phone" label={t('auth.phone')} />
          <SelectField control={form.control} name="role" label={t('members.role')} options={roleOptions} />
          {children}
          <AccessFields form={form} rules={rules} />
        </FormScreen>
      )}
    </QueryScreen>
  )
}

export default MemberForm
