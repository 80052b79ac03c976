import { useEffect } from 'react'

import Button from '@/components/common/Button'
import QueryScreen from '@/components/common/QueryScreen'
import Screen from '@/components/common/Screen'
import ScrollBody from '@/components/common/ScrollBody'
import MessageCard from '@/components/messages/MessageCard'
import { useInboxMessage, useMarkMessageRead } from '@/hooks/api/messages'
import { t } from '@/lang/i18n'
import { getTabName } from '@/navigation/tabs'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { formatDateTime } from '@/utils/dates'

interface InboxMessageViewProps {
  id: string
}

const InboxMessageView = ({ id }: InboxMessageViewProps) => {
  const navigation = useAppNavigation()
  const query = useInboxMessage(id)
  const { mutate: markRead } = useMarkMessageRead()
  const isUnread = query.data?.read_at === null

  useEffect(() => {
    if (isUnread) {
      markRead(id)
    }
  }, [id, isUnread, markRead])

  return (
    <QueryScreen title={t('messages.body')} query={query}>
      {({ sender_name, created_at, subject, body, is_reminder }) => (
        <Screen title={sender_name} subtitle={formatDateTime(created_at)}>
          <ScrollBody>
            <MessageCard subject={subject} body={body} />
            {is_reminder && (
              <Button
                label={t('messages.inbox.openDues')}
                onPress={() => navigation.getParent()?.navigate(getTabName('Dues'))}
              />
            )}
          </ScrollBody>
        </Screen>
      )}
    </QueryScreen>
  )
}

export default InboxMessageView
