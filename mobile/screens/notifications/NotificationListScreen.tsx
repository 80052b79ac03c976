import AppBarButton from '@/components/common/AppBarButton'
import ListRow from '@/components/common/ListRow'
import PagedList from '@/components/common/PagedList'
import Screen from '@/components/common/Screen'
import Tile from '@/components/common/Tile'
import { NOTIFICATION_ICONS } from '@/components/notifications/notificationIcons'
import {
  useMarkAllNotificationsRead,
  useMarkNotificationRead,
  useNotifications,
  useUnreadNotificationCount,
} from '@/hooks/api/notifications'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { useOpenRecord } from '@/navigation/useOpenRecord'
import type { Notification } from '@/services/generated/api.schemas'
import { formatShortDate, formatTime } from '@/utils/dates'
import { joinDetails } from '@/utils/text'
import { showErrorToast } from '@/utils/toast'

const NotificationListScreen = ({ navigation }: RouteProps<'Notifications'>) => {
  const query = useNotifications()
  const unreadCount = useUnreadNotificationCount()
  const markRead = useMarkNotificationRead()
  const markAllRead = useMarkAllNotificationsRead()
  const openRecord = useOpenRecord()

  const openNotification = ({ id, read_at, record_type, record_id }: Notification) => {
    if (!read_at) {
      markRead.mutate(id)
    }
    openRecord(record_type, record_id)?.()
  }
  return (
    <Screen
      title={t('notifications.title')}
      actions={
        <>
          {unreadCount > 0 && (
            <AppBarButton
              icon="check-all"
              label={t('notifications.markAllRead')}
              onPress={() => markAllRead.mutateAsync().catch(showErrorToast)}
            />
          )}
          <AppBarButton
            icon="cog-outline"
            label={t('notifications.preferences')}
            onPress={() => navigation.navigate('NotificationPreferences')}
          />
        </>
      }
    >
      <PagedList
        query={query}
        getSection={({ created_at }) => ({ title: formatShortDate(created_at) })}
        emptyState={{
          icon: 'bell-outline',
          title: t('notifications.emptyTitle'),
          message: t('notifications.empty'),
        }}
        renderRow={(notification) => (
          <ListRow
            title={notification.title}
            subtitle={joinDetails(notification.body, formatTime(notification.created_at))}
            leading={
              <Tile
                icon={NOTIFICATION_ICONS[notification.type]}
                tone={notification.read_at ? 'neutral' : 'info'}
              />
            }
            badge={notification.read_at ? undefined : { label: t('notifications.new'), tone: 'info' }}
            onPress={() => openNotification(notification)}
          />
        )}
      />
    </Screen>
  )
}

export default NotificationListScreen
