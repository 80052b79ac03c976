import type { ReactNode } from 'react'

import ListRow from '@/components/common/ListRow'
import PagedList, { type FloatingActionProps } from '@/components/common/PagedList'
import Tile from '@/components/common/Tile'
import { describeAudience, getAnnouncementBadge, getMessageIcon } from '@/components/messages/messageLabels'
import { labelVariables } from '@/components/messages/templateVariables'
import { useAnnouncements } from '@/hooks/api/messages'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { formatShortDate } from '@/utils/dates'
import { joinDetails } from '@/utils/text'

interface AnnouncementListProps extends FloatingActionProps {
  header: ReactNode
}

const AnnouncementList = ({ header, floatingAction }: AnnouncementListProps) => {
  const navigation = useAppNavigation()
  return (
    <PagedList
      query={useAnnouncements()}
      header={header}
      getSection={({ created_at }) => ({ title: formatShortDate(created_at) })}
      floatingAction={floatingAction}
      emptyState={{
        icon: 'bullhorn-outline',
        title: t('messages.sent.emptyTitle'),
        message: t('messages.sent.empty'),
      }}
      renderRow={(announcement) => (
        <ListRow
          title={labelVariables(announcement.subject)}
          subtitle={joinDetails(
            describeAudience(announcement),
            t('messages.recipientCount', { count: announcement.recipient_count }),
          )}
          leading={
            <Tile icon={getMessageIcon(announcement)} tone={announcement.is_reminder ? 'warning' : 'info'} />
          }
          badge={getAnnouncementBadge(announcement)}
          onPress={() => navigation.navigate('MessageDetail', { id: announcement.id })}
        />
      )}
    />
  )
}

export default AnnouncementList
