import { useState } from 'react'

import Screen, { type ScreenProps } from '@/components/common/Screen'
import PortfolioSheet from '@/components/portfolios/PortfolioSheet'
import { useMembership } from '@/context/MembershipContext'
import { t } from '@/lang/i18n'

/** A Screen whose title, by default the portfolio's name, opens the portfolio picker. */
const PortfolioScreen = ({ children, title, subtitle, ...props }: Partial<ScreenProps>) => {
  const membership = useMembership()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  return (
    <Screen
      {...props}
      title={title ?? membership.portfolio_name}
      subtitle={subtitle ?? t(`portfolios.roles.${membership.role}`)}
      onTitlePress={() => setIsPickerOpen(true)}
    >
      {children}
      {isPickerOpen && <PortfolioSheet onClose={() => setIsPickerOpen(false)} />}
    </Screen>
  )
}

export default PortfolioScreen
