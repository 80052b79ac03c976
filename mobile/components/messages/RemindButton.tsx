import { useState } from 'react'

import Button from '@/components/common/Button'
import FormSheet from '@/components/forms/FormSheet'
import ChannelsField from '@/components/messages/ChannelsField'
import { useDefaultChannels } from '@/components/messages/useDefaultChannels'
import { useSendInvoiceReminder } from '@/hooks/api/messages'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import { showToast } from '@/utils/toast'

interface RemindButtonProps {
  invoiceId: string
  payerName: string
}

const RemindButton = ({ invoiceId, payerName }: RemindButtonProps) => {
  const sendReminder = useSendInvoiceReminder(invoiceId)
  const form = useAppForm({ draftKey: null, defaultValues: { channels: useDefaultChannels() } })
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <Button
        isCompact
        variant="outlined"
        icon="bell-ring-outline"
        label={t('messages.reminders.remindNow')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FormSheet
          title={t('messages.sent.reminder')}
          message={t('messages.reminders.remindMessage', { name: payerName })}
          form={form}
          submitLabel={t('messages.send')}
          onSubmit={async (values) => {
            await sendReminder.mutateAsync(values)
            showToast(t('messages.reminders.queued'))
          }}
          onClose={() => setIsOpen(false)}
        >
          <ChannelsField control={form.control} name="channels" label={t('messages.sendBy')} />
        </FormSheet>
      )}
    </>
  )
}

export default RemindButton
