import type { ListRowProps } from '@/components/common/ListRow'
import Tile from '@/components/common/Tile'
import type { RecordSource } from '@/components/forms/RecordSheet'
import { useMembers } from '@/hooks/api/members'
import { t } from '@/lang/i18n'
import type { ListMembersParams, Member, MemberRow, MemberStatus } from '@/services/generated/api.schemas'
import type { Tone } from '@/theme/colors'
import { isTeamMember } from '@/utils/roles'
import { joinDetails } from '@/utils/text'

const STATUS_TONES: Record<MemberStatus, Tone> = {
  joined: 'success',
  invited: 'info',
  invitation_expired: 'warning',
  not_invited: 'neutral',
}

const getInitials = (name: string) =>
  name
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase()

export const describeMember = (member: MemberRow): ListRowProps => ({
  title: member.display_name,
  subtitle: joinDetails(t(`portfolios.roles.${member.role}`), member.unit_name),
  leading: <Tile label={getInitials(member.display_name)} tone={isTeamMember(member) ? 'info' : 'neutral'} />,
  badge: { label: t(`members.statuses.${member.status}`), tone: STATUS_TONES[member.status] },
})

export const memberSource: RecordSource<MemberRow, ListMembersParams> = {
  useRows: useMembers,
  describeRow: describeMember,
  getEmptyState: () => ({
    icon: 'account-group-outline',
    title: t('members.emptyTitle'),
    message: t('members.empty'),
  }),
}

/** Shows how to reach each member, where their role is already known. */
export const contactSource: RecordSource<Member, ListMembersParams> = {
  useRows: useMembers,
  describeRow: (member) => ({
    title: member.display_name,
    subtitle: joinDetails(member.email, member.phone),
    leading: <Tile icon="account-outline" tone="neutral" />,
  }),
  getEmptyState: () => ({
    icon: 'account-outline',
    title: t('properties.people.noneTitle'),
    message: t('properties.people.none'),
  }),
}
