import FormSheet from '@/components/forms/FormSheet'
import TextField from '@/components/forms/TextField'
import { useCreatePlanTemplate } from '@/hooks/api/sales'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import { showToast } from '@/utils/toast'

interface PlanTemplateSheetProps {
  planId: string
  onClose: () => void
}

const PlanTemplateSheet = ({ planId, onClose }: PlanTemplateSheetProps) => {
  const creation = useCreatePlanTemplate()
  const form = useAppForm({ draftKey: `planTemplate:${planId}`, defaultValues: { name: '' } })

  const saveTemplate = async ({ name }: { name: string }) => {
    await creation.mutateAsync({ name, payment_plan: planId })
    showToast(t('common.saved'))
  }

  return (
    <FormSheet
      title={t('sales.templates.save')}
      message={t('sales.templates.saveMessage')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={saveTemplate}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label={t('sales.templates.name')} maxLength={120} />
    </FormSheet>
  )
}

export default PlanTemplateSheet
