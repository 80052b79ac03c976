import CurrencyNotices from '@/components/accounts/CurrencyNotices'
import AppBarButton from '@/components/common/AppBarButton'
import QueryView from '@/components/common/QueryView'
import ScrollBody from '@/components/common/ScrollBody'
import StateView from '@/components/common/StateView'
import AlertGroups from '@/components/home/AlertGroups'
import MonthCard from '@/components/home/MonthCard'
import QuickActions from '@/components/home/QuickActions'
import NotificationBell from '@/components/notifications/NotificationBell'
import PortfolioScreen from '@/components/portfolios/PortfolioScreen'
import { usePropertyEmptyState } from '@/components/properties/usePropertyEmptyState'
import { useMembership } from '@/context/MembershipContext'
import { useDashboard } from '@/hooks/api/dashboard'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { isNetworkError } from '@/services/apiErrors'
import { joinDetails } from '@/utils/text'

const HomeScreen = ({ navigation }: RouteProps<'Home'>) => {
  const membership = useMembership()
  const dashboardQuery = useDashboard()
  const emptyState = usePropertyEmptyState()
  const propertyCount = dashboardQuery.data?.property_count

  return (
    <PortfolioScreen
      actions={
        <>
          <AppBarButton
            icon="magnify"
            label={t('common.search')}
            onPress={() => navigation.navigate('Search')}
          />
          {membership.permissions.includes('use_assistant') && (
            <AppBarButton
              icon="creation"
              label={t('assistant.title')}
              onPress={() => navigation.navigate('Assistant')}
            />
          )}
          <NotificationBell />
        </>
      }
      subtitle={joinDetails(
        t(`portfolios.roles.${membership.role}`),
        propertyCount ? t('home.propertyCount', { count: propertyCount }) : membership.base_currency,
      )}
    >
      <ScrollBody>
        {!dashboardQuery.data && isNetworkError(dashboardQuery.error) && <QuickActions />}
        <QueryView query={dashboardQuery}>
          {(dashboard) =>
            dashboard.property_count === 0 && dashboard.alert_groups.length === 0 ? (
              <StateView {...emptyState} />
            ) : (
              <>
                <MonthCard dashboard={dashboard} />
                <CurrencyNotices report={dashboard} />
                <QuickActions />
                <AlertGroups groups={dashboard.alert_groups} />
              </>
            )
          }
        </QueryView>
      </ScrollBody>
    </PortfolioScreen>
  )
}

export default HomeScreen
