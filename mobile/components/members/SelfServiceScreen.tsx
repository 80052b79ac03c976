import type { ScreenProps } from '@/components/common/Screen'
import NotificationBell from '@/components/notifications/NotificationBell'
import PortfolioScreen from '@/components/portfolios/PortfolioScreen'
import SettingsButton from '@/components/settings/SettingsButton'

/** The first screen of a tenant's, unit owner's or vendor's tab, with the bell and the way to Settings. */
const SelfServiceScreen = ({ actions, ...props }: Partial<ScreenProps>) => (
  <PortfolioScreen
    {...props}
    actions={
      <>
        {actions}
        <NotificationBell />
        <SettingsButton />
      </>
    }
  />
)

export default SelfServiceScreen
