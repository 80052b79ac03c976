import { Fragment } from 'react'

import Button from '@/components/common/Button'
import Divider from '@/components/common/Divider'
import Sheet from '@/components/common/Sheet'
import MembershipRow from '@/components/portfolios/MembershipRow'
import { useMembership } from '@/context/MembershipContext'
import { useMemberships, useSelectMembership } from '@/hooks/api/portfolios'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { Membership } from '@/services/generated/api.schemas'

interface PortfolioSheetProps {
  onClose: () => void
}

const PortfolioSheet = ({ onClose }: PortfolioSheetProps) => {
  const navigation = useAppNavigation()
  const activeMembership = useMembership()
  const memberships = useMemberships()
  const selectMembership = useSelectMembership()

  const switchPortfolio = (membership: Membership) => {
    onClose()
    selectMembership(membership)
  }
  const openRoute = (routeName: 'NewPortfolio' | 'Join') => {
    onClose()
    navigation.navigate(routeName)
  }
  return (
    <Sheet
      title={t('portfolios.switch')}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="outlined"
            icon="plus"
            label={t('portfolios.new')}
            onPress={() => openRoute('NewPortfolio')}
          />
          <Button variant="text" label={t('members.join.action')} onPress={() => openRoute('Join')} />
        </>
      }
    >
      {memberships.data?.map((membership, index) => (
        <Fragment key={membership.id}>
          {index > 0 && <Divider />}
          <MembershipRow
            membership={membership}
            isActive={membership.id === activeMembership.id}
            onPress={() => switchPortfolio(membership)}
          />
        </Fragment>
      ))}
    </Sheet>
  )
}

export default PortfolioSheet
