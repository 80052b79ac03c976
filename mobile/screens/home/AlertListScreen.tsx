import PagedList from '@/components/common/PagedList'
import Screen from '@/components/common/Screen'
import AlertRow from '@/components/home/AlertRow'
import { useMembership } from '@/context/MembershipContext'
import { useAlerts } from '@/hooks/api/dashboard'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'

const AlertListScreen = ({ route }: RouteProps<'Alerts'>) => (
  <Screen title={t('home.needsAttention')} subtitle={useMembership().portfolio_name}>
    <PagedList
      query={useAlerts({ type: route.params?.type })}
      renderRow={(alert) => <AlertRow alert={alert} />}
      emptyState={{
        icon: 'check',
        tone: 'success',
        title: t('home.allClearTitle'),
        message: t('home.allClear'),
      }}
    />
  </Screen>
)

export default AlertListScreen
