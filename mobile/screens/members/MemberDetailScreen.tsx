import ListRow from '@/components/common/ListRow'
import QueryScreen from '@/components/common/QueryScreen'
import RowCard from '@/components/common/RowCard'
import Screen from '@/components/common/Screen'
import ScrollBody from '@/components/common/ScrollBody'
import Tile from '@/components/common/Tile'
import AccessSummary from '@/components/members/AccessSummary'
import InvitationCard from '@/components/members/InvitationCard'
import MemberActions from '@/components/members/MemberActions'
import { describeMember } from '@/components/members/memberSources'
import { useAdapters } from '@/context/AdaptersContext'
import { useMember } from '@/hooks/api/members'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { useOpenRecord } from '@/navigation/useOpenRecord'
import { showErrorToast } from '@/utils/toast'
import { getUnitName } from '@/utils/unitNames'

const MemberDetailScreen = ({ route }: RouteProps<'MemberDetail'>) => {
  const { links } = useAdapters()
  const openRecord = useOpenRecord()
  const openUrl = (url: string) => links.openUrl(url).catch(showErrorToast)

  return (
    <QueryScreen title={t('members.member')} query={useMember(route.params.id)}>
      {(member) => (
        <Screen title={t('members.member')} actions={member.can_manage && <MemberActions member={member} />}>
          <ScrollBody>
            <RowCard>
              <ListRow {...describeMember(member)} />
              {member.email !== '' && (
                <ListRow
                  title={t('auth.email')}
                  subtitle={member.email}
                  leading={<Tile icon="email-outline" />}
                  onPress={() => openUrl(`mailto:${member.email}`)}
                />
              )}
              {member.phone !== '' && (
                <ListRow
                  title={t('auth.phone')}
                  subtitle={member.phone}
                  leading={<Tile icon="phone-outline" />}
                  onPress={() => openUrl(`tel:${member.phone}`)}
                />
              )}
              {member.units.map((unit) => (
                <ListRow
                  key={unit.id}
                  title={t('members.unit')}
                  subtitle={getUnitName(unit)}
                  leading={<Tile icon="door" />}
                  onPress={openRecord('unit', unit.id)}
                />
              ))}
            </RowCard>
            {member.can_manage && !member.has_login && <InvitationCard member={member} />}
            <AccessSummary member={member} />
          </ScrollBody>
        </Screen>
      )}
    </QueryScreen>
  )
}

export default MemberDetailScreen
