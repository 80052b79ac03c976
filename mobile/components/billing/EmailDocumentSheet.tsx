import EmailField from '@/components/forms/EmailField'
import FormSheet from '@/components/forms/FormSheet'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { EmailBillingDocument } from '@/services/generated/api.schemas'
import { showToast } from '@/utils/toast'

interface EmailDocumentSheetProps {
  record: { id: string; can_email: boolean }
  sendEmail: (body: EmailBillingDocument) => Promise<EmailBillingDocument>
  onClose: () => void
}

const EmailDocumentSheet = ({ record, sendEmail, onClose }: EmailDocumentSheetProps) => {
  const form = useAppForm({ draftKey: `emailDocument:${record.id}`, defaultValues: { email: '' } })
  return (
    <FormSheet
      title={t('billing.detail.email')}
      message={t('billing.email.message')}
      form={form}
      submitLabel={t('billing.email.send')}
      onSubmit={async (values) =>
        showToast(t('billing.email.sent', { email: (await sendEmail(values)).email }))
      }
      onClose={onClose}
    >
      <EmailField
        isOptional={record.can_email}
        control={form.control}
        name="email"
        label={t('auth.email')}
        placeholder={record.can_email ? t('billing.email.defaultRecipient') : undefined}
      />
    </FormSheet>
  )
}

export default EmailDocumentSheet
