import AppBarButton from '@/components/common/AppBarButton'
import { useUnreadNotificationCount } from '@/hooks/api/notifications'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'

const NotificationBell = () => {
  const navigation = useAppNavigation()
  const count = useUnreadNotificationCount()
  return (
    <AppBarButton
      icon="bell-outline"
      label={
        count > 0
          ? `${t('notifications.title')}, ${t('notifications.unread', { count })}`
          : t('notifications.title')
      }
      badgeCount={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  )
}

export default NotificationBell
