import FormSheet from '@/components/forms/FormSheet'
import NumberField from '@/components/forms/NumberField'
import SegmentedField from '@/components/forms/SegmentedField'
import type { ActionSheetProps } from '@/components/maintenance/workOrderActions'
import { useChangeSla } from '@/hooks/api/maintenance'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import { WorkOrderUrgency } from '@/services/generated/api.schemas'
import { buildOptions } from '@/utils/options'

const SlaSheet = ({ order, ...sheetProps }: ActionSheetProps) => {
  const changeSla = useChangeSla(order.id)
  const form = useAppForm({
    draftKey: `workOrder:${order.id}:sla`,
    defaultValues: { urgency: order.urgency, sla_hours: String(order.sla_hours) },
  })
  return (
    <FormSheet
      {...sheetProps}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={({ urgency, sla_hours }) =>
        changeSla.mutateAsync({
          urgency,
          sla_hours: Number(sla_hours) === order.sla_hours ? undefined : Number(sla_hours),
        })
      }
    >
      <SegmentedField
        control={form.control}
        name="urgency"
        label={t('maintenance.urgency')}
        options={buildOptions(WorkOrderUrgency, (urgency) => t(`maintenance.urgencies.${urgency}`))}
      />
      <NumberField
        control={form.control}
        name="sla_hours"
        label={t('maintenance.sla.hoursLabel')}
        hint={t('maintenance.sla.hoursHint')}
      />
    </FormSheet>
  )
}

export default SlaSheet
