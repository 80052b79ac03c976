import { useState } from 'react'

import Screen from '@/components/common/Screen'
import SegmentedControl from '@/components/common/SegmentedControl'
import AnnouncementList from '@/components/messages/AnnouncementList'
import ReminderRuleList from '@/components/messages/ReminderRuleList'
import TemplateList from '@/components/messages/TemplateList'
import { useMembership, usePermission } from '@/context/MembershipContext'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'

const MessagesScreen = ({ navigation }: RouteProps<'Messages'>) => {
  const { portfolio_name, is_property_limited } = useMembership()
  const canSend = usePermission('send_messages')
  const [segment, setSegment] = useState<'sent' | 'reminders' | 'templates'>('sent')
  const header = (
    <SegmentedControl
      options={[
        { value: 'sent', label: t('messages.statuses.sent') },
        { value: 'reminders', label: t('messages.reminders.title') },
        { value: 'templates', label: t('messages.templates.title') },
      ]}
      value={segment}
      onChange={setSegment}
    />
  )
  return (
    <Screen title={t('navigation.messages')} subtitle={portfolio_name}>
      {segment === 'sent' && (
        <AnnouncementList
          header={header}
          floatingAction={
            canSend && {
              icon: 'pencil-outline',
              label: t('messages.composer.title'),
              onPress: () => navigation.navigate('NewMessage'),
            }
          }
        />
      )}
      {segment === 'reminders' && <ReminderRuleList header={header} />}
      {segment === 'templates' && (
        <TemplateList
          header={header}
          onSelect={is_property_limited ? undefined : ({ id }) => navigation.navigate('EditTemplate', { id })}
          floatingAction={
            canSend &&
            !is_property_limited && {
              label: t('messages.templates.add'),
              onPress: () => navigation.navigate('NewTemplate'),
            }
          }
        />
      )}
    </Screen>
  )
}

export default MessagesScreen
