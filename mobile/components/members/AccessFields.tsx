import { Fragment } from 'react'
import { useWatch } from 'react-hook-form'

import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import SwitchRow from '@/components/common/SwitchRow'
import RecordListField from '@/components/forms/RecordListField'
import SwitchField from '@/components/forms/SwitchField'
import { getChosenPermissions, type MemberValues } from '@/components/members/memberValues'
import { PERMISSION_GROUPS, togglePermission } from '@/components/members/permissions'
import { propertySource } from '@/components/properties/recordSources'
import { useMembership } from '@/context/MembershipContext'
import type { AppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { Permission, RoleRules } from '@/services/generated/api.schemas'

interface AccessFieldsProps {
  form: AppForm<MemberValues>
  rules: RoleRules
}

/** The property limit and the permission toggles, for the roles that have them. */
const AccessFields = ({ form, rules }: AccessFieldsProps) => {
  const actor = useMembership()
  const [role, permissionsByRole, isLimited] = useWatch({
    control: form.control,
    name: ['role', 'permissionsByRole', 'isLimited'],
  })
  const permissions = getChosenPermissions({ role, permissionsByRole }, rules, actor)
  if (!permissions) {
    return null
  }

  const changePermission = (permission: Permission) =>
    form.setValue('permissionsByRole', {
      ...permissionsByRole,
      [role]: togglePermission(permissions, permission, rules.prerequisites),
    })
  return (
    <>
      <SwitchField
        control={form.control}
        name="isLimited"
        label={t('members.limit')}
        hint={t('members.limitHint')}
        isDisabled={actor.is_property_limited}
      />
      {isLimited && (
        <RecordListField
          control={form.control}
          name="properties"
          label={t('navigation.properties')}
          source={propertySource}
          params={{}}
        />
      )}
      {PERMISSION_GROUPS.map((group) => (
        <Fragment key={group.name}>
          <SectionHeader title={t(`members.groups.${group.name}`)} />
          <RowCard>
            {group.permissions.map((permission) => (
              <SwitchRow
                key={permission}
                isInCard
                label={t(`members.permissions.${permission}`)}
                isDisabled={!actor.permissions.includes(permission)}
                value={permissions.includes(permission)}
                onChange={() => changePermission(permission)}
              />
            ))}
          </RowCard>
        </Fragment>
      ))}
    </>
  )
}

export default AccessFields
