import AppBarButton from '@/components/common/AppBarButton'
import ListRow from '@/components/common/ListRow'
import PagedList from '@/components/common/PagedList'
import Tile from '@/components/common/Tile'
import SelfServiceScreen from '@/components/members/SelfServiceScreen'
import { buildExcerpt, getMessageIcon } from '@/components/messages/messageLabels'
import { useInboxMessages, useMarkAllMessagesRead, useUnreadMessageCount } from '@/hooks/api/messages'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { formatShortDate } from '@/utils/dates'
import { showErrorToast } from '@/utils/toast'

const InboxScreen = ({ navigation }: RouteProps<'Inbox'>) => {
  const query = useInboxMessages()
  const unreadCount = useUnreadMessageCount()
  const markAllRead = useMarkAllMessagesRead()
  return (
    <SelfServiceScreen
      actions={
        unreadCount > 0 && (
          <AppBarButton
            icon="check-all"
            label={t('notifications.markAllRead')}
            onPress={() => markAllRead.mutateAsync().catch(showErrorToast)}
          />
        )
      }
    >
      <PagedList
        query={query}
        getSection={({ created_at }) => ({ title: formatShortDate(created_at) })}
        emptyState={{
          icon: 'message-text-outline',
          title: t('messages.sent.emptyTitle'),
          message: t('messages.inbox.empty'),
        }}
        renderRow={(message) => (
          <ListRow
            title={message.subject}
            subtitle={buildExcerpt(message.body)}
            leading={<Tile icon={getMessageIcon(message)} tone={message.read_at ? 'neutral' : 'info'} />}
            badge={message.read_at ? undefined : { label: t('notifications.new'), tone: 'info' }}
            onPress={() => navigation.navigate('MessageDetail', { id: message.id })}
          />
        )}
      />
    </SelfServiceScreen>
  )
}

export default InboxScreen
