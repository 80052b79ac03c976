import { useState } from 'react'

import Button from '@/components/common/Button'
import Notice from '@/components/common/Notice'
import Sheet from '@/components/common/Sheet'
import SubmitButton, { type SubmitProps } from '@/components/forms/SubmitButton'
import MessageCard from '@/components/messages/MessageCard'
import { CHANNEL_ICONS, getChannelLabel } from '@/components/messages/messageLabels'
import type { MessageValues } from '@/components/messages/messageValues'
import { t } from '@/lang/i18n'
import type { AnnouncementPreview, RecipientWarning } from '@/services/generated/api.schemas'
import { joinDetails, joinList } from '@/utils/text'

const COLLAPSED_NAME_COUNT = 3

interface ReviewSheetProps extends Pick<SubmitProps<MessageValues>, 'form' | 'onSubmit'> {
  preview: AnnouncementPreview
  onClose: () => void
}

const describeWarning = (
  { code, channel, description, names, recipient_count }: RecipientWarning,
  isExpanded: boolean,
) => {
  const visibleNames = isExpanded ? names : names.slice(0, COLLAPSED_NAME_COUNT)
  const hiddenCount = recipient_count - visibleNames.length
  const nameList = joinList(visibleNames)
  return [
    joinDetails(code === 'opted_out' && channel && getChannelLabel(channel), description),
    hiddenCount > 0 ? t('messages.composer.moreNames', { names: nameList, count: hiddenCount }) : nameList,
  ].join('\n')
}

const getWarningTone = ({ code }: RecipientWarning) => {
  if (code === 'unreachable') {
    return 'danger'
  }
  return code === 'no_login' || code === 'opted_out' ? 'neutral' : 'warning'
}

const ReviewSheet = ({ preview, onClose, ...submitProps }: ReviewSheetProps) => {
  const { recipient_count, reachable_count, sms_recipient_count, sms_segment_count, sample, warnings } =
    preview
  const [expandedWarning, setExpandedWarning] = useState<RecipientWarning | null>(null)
  const smsTotal = joinDetails(
    t('messages.segmentCount', { count: sms_segment_count }),
    t('messages.recipientCount', { count: sms_recipient_count }),
  )
  const footer =
    reachable_count > 0 ? (
      <SubmitButton
        {...submitProps}
        submitLabel={t('messages.composer.confirm', { count: reachable_count })}
      />
    ) : (
      <Button variant="outlined" label={t('common.back')} onPress={onClose} />
    )

  return (
    <Sheet layout="form" title={t('messages.composer.warnings')} footer={footer} onClose={onClose}>
      {recipient_count === 0 && <Notice tone="danger" message={t('messages.composer.noRecipients')} />}
      {warnings.map((warning) => (
        <Notice
          key={`${warning.channel}:${warning.description}`}
          tone={getWarningTone(warning)}
          icon={warning.channel ? CHANNEL_ICONS[warning.channel] : undefined}
          message={describeWarning(warning, warning === expandedWarning)}
          action={
            warning !== expandedWarning &&
            warning.names.length > COLLAPSED_NAME_COUNT && {
              label: t('common.seeAll'),
              onPress: () => setExpandedWarning(warning),
            }
          }
        />
      ))}
      {sms_recipient_count > 0 && <Notice icon="cash" message={`${smsTotal}\n${t('messages.smsCost')}`} />}
      {sample && (
        <MessageCard
          caption={t('messages.composer.sample', { name: sample.recipient_name })}
          subject={sample.subject}
          body={sample.body}
        />
      )}
    </Sheet>
  )
}

export default ReviewSheet
