import { useState } from 'react'

import SignOutDialog from '@/components/auth/SignOutDialog'
import AppBarButton from '@/components/common/AppBarButton'
import Button from '@/components/common/Button'
import QueryView from '@/components/common/QueryView'
import RowCard from '@/components/common/RowCard'
import Screen from '@/components/common/Screen'
import ScrollBody from '@/components/common/ScrollBody'
import Skeleton from '@/components/common/Skeleton'
import StateView from '@/components/common/StateView'
import MembershipRow from '@/components/portfolios/MembershipRow'
import SettingsButton from '@/components/settings/SettingsButton'
import { useSession } from '@/context/SessionContext'
import { useMemberships, useSelectMembership } from '@/hooks/api/portfolios'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'

const PortfolioPickerScreen = ({ navigation }: RouteProps<'PortfolioPicker'>) => {
  const { user } = useSession()
  const membershipsQuery = useMemberships()
  const selectMembership = useSelectMembership()
  const [isSigningOut, setIsSigningOut] = useState(false)
  const newPortfolioAction = {
    label: t('portfolios.new'),
    icon: 'plus',
    onPress: () => navigation.navigate('NewPortfolio'),
  } as const
  const joinAction = { label: t('members.join.action'), onPress: () => navigation.navigate('Join') }

  return (
    <Screen
      title={t('portfolios.pickerTitle')}
      subtitle={user.email}
      actions={
        <>
          <SettingsButton />
          <AppBarButton icon="logout" label={t('auth.signOut')} onPress={() => setIsSigningOut(true)} />
        </>
      }
    >
      <ScrollBody>
        <QueryView query={membershipsQuery} skeleton={<Skeleton rowCount={3} />}>
          {(memberships) =>
            memberships.length === 0 ? (
              <StateView
                title={t('portfolios.emptyTitle')}
                message={t('portfolios.empty')}
                actions={[newPortfolioAction, joinAction]}
              />
            ) : (
              <>
                <RowCard>
                  {memberships.map((membership) => (
                    <MembershipRow
                      key={membership.id}
                      membership={membership}
                      onPress={() => selectMembership(membership)}
                    />
                  ))}
                </RowCard>
                <Button variant="outlined" {...newPortfolioAction} />
                <Button variant="text" {...joinAction} />
              </>
            )
          }
        </QueryView>
      </ScrollBody>
      {isSigningOut && <SignOutDialog onClose={() => setIsSigningOut(false)} />}
    </Screen>
  )
}

export default PortfolioPickerScreen
