import { useEffect, useState } from 'react'

import FilterChips from '@/components/common/FilterChips'
import ListRow from '@/components/common/ListRow'
import PagedList from '@/components/common/PagedList'
import QueryScreen from '@/components/common/QueryScreen'
import Screen from '@/components/common/Screen'
import Tile from '@/components/common/Tile'
import DeliverySummary from '@/components/messages/DeliverySummary'
import MessageCard from '@/components/messages/MessageCard'
import {
  CHANNEL_ICONS,
  describeAudience,
  getChannelLabel,
  getDeliveryBadge,
} from '@/components/messages/messageLabels'
import { labelVariables } from '@/components/messages/templateVariables'
import { usePermission } from '@/context/MembershipContext'
import { useAnnouncement, useDeliveries } from '@/hooks/api/messages'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { type Announcement, RecipientStatus } from '@/services/generated/api.schemas'
import { formatDateTime } from '@/utils/dates'
import { buildOptions } from '@/utils/options'
import { joinDetails } from '@/utils/text'

interface AnnouncementViewProps {
  id: string
}

const AnnouncementView = ({ id }: AnnouncementViewProps) => {
  const navigation = useAppNavigation()
  const canOpenMembers = usePermission('manage_members')
  const [filter, setFilter] = useState<RecipientStatus | 'all'>('all')
  const query = useAnnouncement(id)
  const deliveries = useDeliveries(id, filter === 'all' ? undefined : filter)

  const { refetch: refetchDeliveries } = deliveries
  const pendingCount = query.data?.pending_count
  useEffect(() => void refetchDeliveries({ cancelRefetch: false }), [pendingCount, refetchDeliveries])

  const renderAnnouncement = (announcement: Announcement) => {
    const statuses = Object.values(RecipientStatus).filter(
      (status) => status === filter || announcement[`${status}_count`] > 0,
    )
    const header = (
      <>
        <DeliverySummary announcement={announcement} />
        <MessageCard
          caption={joinDetails(
            announcement.sender_name ?? t('messages.sent.automatic'),
            formatDateTime(announcement.created_at),
          )}
          subject={labelVariables(announcement.subject)}
          body={labelVariables(announcement.body)}
        />
        {announcement.channels.includes('sms') && !!announcement.sms_body && (
          <MessageCard caption={t('messages.smsBody')} body={labelVariables(announcement.sms_body)} />
        )}
        <FilterChips
          options={buildOptions(['all', ...statuses], (value) =>
            t(value === 'all' ? 'common.all' : `messages.statuses.${value}`),
          )}
          value={filter}
          onChange={setFilter}
        />
      </>
    )
    return (
      <Screen
        title={describeAudience(announcement)}
        subtitle={t('messages.recipientCount', { count: announcement.recipient_count })}
      >
        <PagedList
          query={deliveries}
          header={header}
          isFiltered={filter !== 'all'}
          emptyState={{
            icon: 'send-clock-outline',
            title: t('messages.statuses.pending'),
            message: t('messages.sent.preparing'),
          }}
          renderRow={({ member, member_name, channel, status, reason }) => (
            <ListRow
              title={member_name}
              subtitle={joinDetails(getChannelLabel(channel), reason)}
              leading={<Tile icon={CHANNEL_ICONS[channel]} tone="neutral" />}
              badge={getDeliveryBadge(status)}
              onPress={canOpenMembers ? () => navigation.navigate('MemberDetail', { id: member }) : undefined}
            />
          )}
        />
      </Screen>
    )
  }

  return (
    <QueryScreen title={t('messages.body')} query={query}>
      {renderAnnouncement}
    </QueryScreen>
  )
}

export default AnnouncementView
