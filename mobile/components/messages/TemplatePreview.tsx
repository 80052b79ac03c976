import { useState } from 'react'

import Notice from '@/components/common/Notice'
import PickerInput from '@/components/forms/PickerInput'
import RecordSheet from '@/components/forms/RecordSheet'
import MessageCard from '@/components/messages/MessageCard'
import { getVariableLabel } from '@/components/messages/templateVariables'
import { unitSource } from '@/components/properties/recordSources'
import { useTemplatePreview } from '@/hooks/api/messages'
import { useUnits } from '@/hooks/api/units'
import { t } from '@/lang/i18n'
import { getErrorMessage } from '@/services/apiErrors'
import type { MessageTemplate, Unit } from '@/services/generated/api.schemas'
import { joinList } from '@/utils/text'

const TemplatePreview = ({
  channel,
  subject,
  body,
}: Pick<MessageTemplate, 'channel' | 'subject' | 'body'>) => {
  const { data: units } = useUnits({})
  const [chosenUnit, setChosenUnit] = useState<Unit>()
  const [isChoosing, setIsChoosing] = useState(false)
  const unit = chosenUnit ?? units?.find(({ status }) => status !== 'vacant') ?? units?.[0]
  const isSms = channel === 'sms'
  const { data: preview, error } = useTemplatePreview(
    unit && body.trim() ? { unit: unit.id, subject: isSms ? '' : subject, body } : null,
  )
  const missingVariables = joinList(preview?.missing_variables.map(getVariableLabel) ?? [])

  const selectUnit = (selectedUnit: Unit) => {
    setChosenUnit(selectedUnit)
    setIsChoosing(false)
  }
  return (
    <>
      <PickerInput
        label={t('messages.templates.previewUnit')}
        text={unit && unitSource.describeRow(unit).title}
        onOpen={() => setIsChoosing(true)}
        onClear={() => setChosenUnit(undefined)}
      />
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      {!!missingVariables && (
        <Notice tone="warning" message={t('messages.templates.missing', { variables: missingVariables })} />
      )}
      {preview && (
        <MessageCard
          caption={isSms ? t('messages.segmentCount', { count: preview.sms_segment_count }) : undefined}
          subject={preview.subject}
          body={preview.body}
        />
      )}
      {isChoosing && (
        <RecordSheet
          title={t('messages.templates.previewUnit')}
          source={unitSource}
          params={{}}
          selectedIds={unit && [unit.id]}
          onSelect={selectUnit}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  )
}

export default TemplatePreview
