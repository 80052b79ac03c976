import { useState } from 'react'

import FilterChips from '@/components/common/FilterChips'
import ListRow from '@/components/common/ListRow'
import PagedList from '@/components/common/PagedList'
import Screen from '@/components/common/Screen'
import SearchBar from '@/components/common/SearchBar'
import { describeMember, memberSource } from '@/components/members/memberSources'
import UninvitedNotice from '@/components/members/UninvitedNotice'
import { usePermission } from '@/context/MembershipContext'
import { useMembers } from '@/hooks/api/members'
import { useSearch } from '@/hooks/useSearch'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { Role } from '@/services/generated/api.schemas'
import { buildOptions } from '@/utils/options'
import { isTeamMember } from '@/utils/roles'

const GROUPS = ['team', 'tenant', 'unit_owner', 'vendor'] as const

const MemberListScreen = ({ navigation }: RouteProps<'Members'>) => {
  const search = useSearch()
  const canManageMembers = usePermission('manage_members')
  const [group, setGroup] = useState<(typeof GROUPS)[number]>('team')
  const roles = group === 'team' ? Object.values(Role).filter((role) => isTeamMember({ role })) : [group]
  const query = useMembers(search.query ? { search: search.query } : { role: roles })

  return (
    <Screen title={t('members.title')}>
      <PagedList
        query={query}
        isFiltered={!!search.query}
        emptyState={memberSource.getEmptyState()}
        header={
          <>
            <SearchBar search={search} placeholder={t('members.search')} />
            {!search.query && (
              <FilterChips
                options={buildOptions(GROUPS, (value) => t(`members.filters.${value}`))}
                value={group}
                onChange={setGroup}
              />
            )}
            {!search.query && canManageMembers && (group === 'tenant' || group === 'unit_owner') && (
              <UninvitedNotice role={group} />
            )}
          </>
        }
        renderRow={(member) => (
          <ListRow
            {...describeMember(member)}
            onPress={() => navigation.navigate('MemberDetail', { id: member.id })}
          />
        )}
        floatingAction={
          canManageMembers && {
            label: t('members.add'),
            onPress: () => navigation.navigate('NewMember', { role: group === 'team' ? 'staff' : group }),
          }
        }
      />
    </Screen>
  )
}

export default MemberListScreen
