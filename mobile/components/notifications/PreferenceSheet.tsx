import { useWatch } from 'react-hook-form'

import SwitchRow from '@/components/common/SwitchRow'
import FormSheet from '@/components/forms/FormSheet'
import { useSession } from '@/context/SessionContext'
import { useChannelAvailability, useSetNotificationPreference } from '@/hooks/api/notifications'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import { NotificationChannel, type NotificationPreference } from '@/services/generated/api.schemas'

interface PreferenceSheetProps {
  preference: NotificationPreference
  onClose: () => void
}

const PreferenceSheet = ({ preference, onClose }: PreferenceSheetProps) => {
  const { user } = useSession()
  const availability = useChannelAvailability().data
  const setPreference = useSetNotificationPreference()
  const form = useAppForm({ draftKey: null, defaultValues: preference })
  const channels = useWatch({ control: form.control, name: 'channels' })
  const setupHints: Partial<Record<NotificationChannel, string>> = {
    email: user.is_email_verified ? user.email : t('notifications.needsEmail'),
    sms: user.phone || t('notifications.needsPhone'),
  }

  const setChannel = (channel: NotificationChannel, isEnabled: boolean) =>
    form.setValue(
      'channels',
      isEnabled ? [...channels, channel] : channels.filter((other) => other !== channel),
    )

  return (
    <FormSheet
      title={t(`notifications.types.${preference.type}`)}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={setPreference.mutateAsync}
      onClose={onClose}
    >
      {Object.values(NotificationChannel).map((channel) => {
        const isUnavailable = channel !== 'in_app' && availability?.[channel] === false
        return (
          <SwitchRow
            key={channel}
            label={t(`notifications.channels.${channel}`)}
            hint={isUnavailable ? t('notifications.unavailable') : setupHints[channel]}
            isDisabled={isUnavailable}
            value={!isUnavailable && channels.includes(channel)}
            onChange={(isEnabled) => setChannel(channel, isEnabled)}
          />
        )
      })}
    </FormSheet>
  )
}

export default PreferenceSheet
