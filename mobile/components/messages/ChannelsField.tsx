import type { FieldValues } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Chip from '@/components/common/Chip'
import ChipRow from '@/components/common/ChipRow'
import Notice from '@/components/common/Notice'
import FieldMessage from '@/components/forms/FieldMessage'
import { CHANNEL_ICONS, getChannelLabel } from '@/components/messages/messageLabels'
import { useChannelAvailability } from '@/hooks/api/notifications'
import { type FieldProps, useField } from '@/hooks/useField'
import { t } from '@/lang/i18n'
import { MessageChannel } from '@/services/generated/api.schemas'
import { joinDetails } from '@/utils/text'

const CHANNELS = Object.values(MessageChannel)

/** Its form value is the array of chosen channels. An unavailable channel can only be deselected. */
const ChannelsField = <Values extends FieldValues>(props: FieldProps<Values>) => {
  const { value, setValue, errorMessage } = useField<Values, MessageChannel[]>(props, {
    requiredMessage: t('common.form.requiredChoice'),
  })
  const { data: availability } = useChannelAvailability()
  const unavailableChannels = CHANNELS.filter(
    (channel) => channel !== 'in_app' && availability?.[channel] === false,
  )

  const toggleChannel = (channel: MessageChannel) =>
    setValue(value.includes(channel) ? value.filter((other) => other !== channel) : [...value, channel])
  return (
    <View role="group" aria-label={props.label} style={styles.field}>
      <AppText variant="secondary">{props.label}</AppText>
      <ChipRow isWrapping>
        {CHANNELS.filter((channel) => value.includes(channel) || !unavailableChannels.includes(channel)).map(
          (channel) => (
            <Chip
              key={channel}
              label={getChannelLabel(channel)}
              icon={value.includes(channel) ? 'check' : CHANNEL_ICONS[channel]}
              isSelected={value.includes(channel)}
              onPress={() => toggleChannel(channel)}
            />
          ),
        )}
      </ChipRow>
      {unavailableChannels.map((channel) => (
        <FieldMessage
          key={channel}
          hint={joinDetails(getChannelLabel(channel), t('notifications.unavailable'))}
        />
      ))}
      <FieldMessage errorMessage={errorMessage} />
      {value.includes('sms') && <Notice icon="cash" message={t('messages.smsCost')} />}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 8 },
})

export default ChannelsField
