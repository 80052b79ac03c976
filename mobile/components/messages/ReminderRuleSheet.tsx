import FormSheet from '@/components/forms/FormSheet'
import NumberField from '@/components/forms/NumberField'
import SwitchField from '@/components/forms/SwitchField'
import ChannelsField from '@/components/messages/ChannelsField'
import { useSetReminderRule } from '@/hooks/api/messages'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { ReminderRule } from '@/services/generated/api.schemas'

interface ReminderRuleSheetProps {
  rule: ReminderRule
  onClose: () => void
}

const ReminderRuleSheet = ({ rule, onClose }: ReminderRuleSheetProps) => {
  const { kind, name, is_enabled, day_count, channels } = rule
  const setRule = useSetReminderRule()
  // A restored draft would show a switch state that is not in effect.
  const form = useAppForm({
    draftKey: null,
    defaultValues: { is_enabled, day_count: String(day_count), channels },
  })
  const { control } = form
  return (
    <FormSheet
      title={name}
      message={t('messages.reminders.editText')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(values) => setRule.mutateAsync({ ...values, kind, day_count: Number(values.day_count) })}
      onClose={onClose}
    >
      <SwitchField control={control} name="is_enabled" label={t('messages.reminders.enable')} />
      {kind !== 'on_due' && (
        <NumberField
          control={control}
          name="day_count"
          label={t(kind === 'before_due' ? 'messages.reminders.daysBefore' : 'messages.reminders.daysAfter')}
        />
      )}
      <ChannelsField control={control} name="channels" label={t('messages.sendBy')} />
    </FormSheet>
  )
}

export default ReminderRuleSheet
