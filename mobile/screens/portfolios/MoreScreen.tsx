import { Fragment, useState } from 'react'

import SignOutDialog from '@/components/auth/SignOutDialog'
import ListRow from '@/components/common/ListRow'
import RowCard from '@/components/common/RowCard'
import ScrollBody from '@/components/common/ScrollBody'
import SectionHeader from '@/components/common/SectionHeader'
import Tile from '@/components/common/Tile'
import PortfolioScreen from '@/components/portfolios/PortfolioScreen'
import { useMembership } from '@/context/MembershipContext'
import { useSession } from '@/context/SessionContext'
import { t } from '@/lang/i18n'
import { listMenuSections } from '@/navigation/moreMenu'
import type { RouteProps } from '@/navigation/types'

const MoreScreen = ({ navigation }: RouteProps<'More'>) => {
  const { user } = useSession()
  const membership = useMembership()
  const [isSigningOut, setIsSigningOut] = useState(false)

  return (
    <PortfolioScreen>
      <ScrollBody>
        {listMenuSections(membership).map(({ title, items }) => (
          <Fragment key={title}>
            <SectionHeader title={t(title)} />
            <RowCard>
              {items.map((item) => (
                <ListRow
                  key={item.route}
                  title={t(item.title)}
                  subtitle={t(item.description)}
                  leading={<Tile icon={item.icon} />}
                  onPress={() => navigation.navigate(item.route)}
                />
              ))}
            </RowCard>
          </Fragment>
        ))}
        <RowCard>
          <ListRow
            title={t('auth.signOut')}
            subtitle={user.email}
            leading={<Tile icon="logout" tone="neutral" />}
            trailing={null}
            onPress={() => setIsSigningOut(true)}
          />
        </RowCard>
      </ScrollBody>
      {isSigningOut && <SignOutDialog onClose={() => setIsSigningOut(false)} />}
    </PortfolioScreen>
  )
}

export default MoreScreen
