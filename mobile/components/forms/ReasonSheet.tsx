import FormSheet from '@/components/forms/FormSheet'
import TextField from '@/components/forms/TextField'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'

interface ReasonSheetProps {
  draftKey: string
  title: string
  message: string
  submitLabel: string
  isDestructive?: boolean
  onSubmit: (body: { reason: string }) => unknown
  onClose: () => void
}

/** Confirms an action that is recorded with a reason. */
const ReasonSheet = ({ draftKey, ...props }: ReasonSheetProps) => {
  const form = useAppForm({ draftKey, defaultValues: { reason: '' } })
  return (
    <FormSheet form={form} {...props}>
      <TextField control={form.control} name="reason" label={t('common.form.reason')} maxLength={300} />
    </FormSheet>
  )
}

export default ReasonSheet
