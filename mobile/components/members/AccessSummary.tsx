import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Card from '@/components/common/Card'
import Icon from '@/components/common/Icon'
import SectionHeader from '@/components/common/SectionHeader'
import { PERMISSION_GROUPS } from '@/components/members/permissions'
import { t } from '@/lang/i18n'
import type { MemberDetail } from '@/services/generated/api.schemas'
import { isTeamMember } from '@/utils/roles'
import { joinDetails } from '@/utils/text'

const AccessSummary = ({ member }: { member: MemberDetail }) => {
  const permissionLabels = PERMISSION_GROUPS.flatMap(({ permissions }) => [...permissions])
    .filter((permission) => member.permissions.includes(permission))
    .map((permission) => t(`members.permissions.${permission}`))
  const hasFixedPermissions = member.role === 'owner' || !isTeamMember(member)
  const labels = hasFixedPermissions ? [t(`members.roleDescriptions.${member.role}`)] : permissionLabels

  return (
    <>
      <SectionHeader title={t('members.access')} />
      <Card>
        {isTeamMember(member) && (
          <AppText variant="strong">
            {member.properties
              ? joinDetails(...member.properties.map(({ name }) => name)) || t('members.noProperties')
              : t('members.allProperties')}
          </AppText>
        )}
        {labels.map((label) => (
          <View key={label} style={styles.row}>
            <Icon name="check" size={20} color="success" />
            <AppText style={styles.label}>{label}</AppText>
          </View>
        ))}
      </Card>
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  label: { flex: 1 },
})

export default AccessSummary
