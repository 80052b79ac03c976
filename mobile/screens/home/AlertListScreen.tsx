import PagedList from '@/components/common/PagedList'
import Screen from '@/components/common/Screen'
import AlertRow from '@/components/home/AlertRow'
import { useArrearsReminderAction } from '@/components/messages/useArrearsReminderAction'
import { useMembership } from '@/context/MembershipContext'
import { useAlerts } from '@/hooks/api/dashboard'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import type { AlertType } from '@/services/generated/api.schemas'

const OVERDUE_TYPES: AlertType[] = ['rent_overdue', 'service_charge_overdue', 'stage_overdue']

const AlertListScreen = ({ route }: RouteProps<'Alerts'>) => {
  const type = route.params?.type
  const query = useAlerts({ type })
  const reminderAction = useArrearsReminderAction()
  const listsArrears = !!type && OVERDUE_TYPES.includes(type) && !!query.data?.length
  return (
    <Screen title={t('home.needsAttention')} subtitle={useMembership().portfolio_name}>
      <PagedList
        query={query}
        renderRow={(alert) => <AlertRow alert={alert} />}
        floatingAction={listsArrears && reminderAction}
        emptyState={{
          icon: 'check',
          tone: 'success',
          title: t('home.allClearTitle'),
          message: t('home.allClear'),
        }}
      />
    </Screen>
  )
}

export default AlertListScreen
