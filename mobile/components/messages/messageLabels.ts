import type { BadgeProps } from '@/components/common/Badge'
import type { IconName } from '@/components/common/Icon'
import { t } from '@/lang/i18n'
import type { Announcement, MessageChannel, RecipientStatus } from '@/services/generated/api.schemas'
import { joinDetails } from '@/utils/text'

export const CHANNEL_ICONS: Record<MessageChannel, IconName> = {
  in_app: 'cellphone',
  email: 'email-outline',
  sms: 'message-processing-outline',
}

const STATUS_TONES: Record<RecipientStatus, BadgeProps['tone']> = {
  pending: 'info',
  sent: 'success',
  failed: 'danger',
  skipped: 'neutral',
}

export const getChannelLabel = (channel: MessageChannel): string => t(`notifications.channels.${channel}`)

export const getMessageIcon = ({ is_reminder }: { is_reminder: boolean }): IconName =>
  is_reminder ? 'bell-ring-outline' : 'bullhorn-outline'

export const buildExcerpt = (body: string): string => body.replace(/\s+/g, ' ')

export const getDeliveryBadge = (status: RecipientStatus): BadgeProps => ({
  label: t(`messages.statuses.${status}`),
  tone: STATUS_TONES[status],
})

export const getAnnouncementBadge = ({
  pending_count,
  failed_count,
  sent_count,
}: Announcement): BadgeProps => {
  if (pending_count > 0) {
    return getDeliveryBadge('pending')
  }
  if (failed_count > 0) {
    return { label: t('messages.sent.failedCount', { count: failed_count }), tone: 'danger' }
  }
  return getDeliveryBadge(sent_count > 0 ? 'sent' : 'skipped')
}

export const describeAudience = ({ is_reminder, audience, target_name }: Announcement): string => {
  const label = t(is_reminder ? 'messages.sent.reminder' : `messages.audiences.${audience}`)
  return audience === 'property' || audience === 'units'
    ? target_name || label
    : joinDetails(label, target_name)
}
