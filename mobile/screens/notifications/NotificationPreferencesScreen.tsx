import { useState } from 'react'

import AppText from '@/components/common/AppText'
import ListRow from '@/components/common/ListRow'
import QueryView from '@/components/common/QueryView'
import RowCard from '@/components/common/RowCard'
import Screen from '@/components/common/Screen'
import ScrollBody from '@/components/common/ScrollBody'
import Skeleton from '@/components/common/Skeleton'
import Tile from '@/components/common/Tile'
import { NOTIFICATION_ICONS } from '@/components/notifications/notificationIcons'
import PreferenceSheet from '@/components/notifications/PreferenceSheet'
import { useChannelAvailability, useNotificationPreferences } from '@/hooks/api/notifications'
import { t } from '@/lang/i18n'
import { NotificationChannel, type NotificationPreference } from '@/services/generated/api.schemas'
import { joinDetails } from '@/utils/text'

const NotificationPreferencesScreen = () => {
  const query = useNotificationPreferences()
  const availability = useChannelAvailability().data
  const [editedPreference, setEditedPreference] = useState<NotificationPreference | null>(null)

  const describeChannels = ({ channels }: NotificationPreference) => {
    const activeChannels = Object.values(NotificationChannel).filter(
      (channel) => channels.includes(channel) && (channel === 'in_app' || availability?.[channel]),
    )
    return (
      joinDetails(...activeChannels.map((channel) => t(`notifications.channels.${channel}`))) ||
      t('notifications.off')
    )
  }
  return (
    <Screen title={t('notifications.preferences')}>
      <ScrollBody>
        <AppText color="textSecondary">{t('notifications.preferencesIntro')}</AppText>
        <QueryView query={query} skeleton={<Skeleton />}>
          {(preferences) => (
            <RowCard>
              {preferences.map((preference) => (
                <ListRow
                  key={preference.type}
                  title={t(`notifications.types.${preference.type}`)}
                  subtitle={describeChannels(preference)}
                  leading={<Tile icon={NOTIFICATION_ICONS[preference.type]} />}
                  onPress={() => setEditedPreference(preference)}
                />
              ))}
            </RowCard>
          )}
        </QueryView>
      </ScrollBody>
      {editedPreference && (
        <PreferenceSheet preference={editedPreference} onClose={() => setEditedPreference(null)} />
      )}
    </Screen>
  )
}

export default NotificationPreferencesScreen
