import DateField from '@/components/forms/DateField'
import FormSheet from '@/components/forms/FormSheet'
import { useCompleteMilestone } from '@/hooks/api/sales'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { Milestone } from '@/services/generated/api.schemas'
import { getToday } from '@/utils/dates'
import { formatShortMoney } from '@/utils/money'

interface CompleteMilestoneSheetProps {
  milestone: Milestone
  onClose: () => void
}

const CompleteMilestoneSheet = ({ milestone, onClose }: CompleteMilestoneSheetProps) => {
  const completion = useCompleteMilestone(milestone.id)
  const today = getToday(milestone.time_zone)
  const form = useAppForm({
    draftKey: `completeMilestone:${milestone.id}`,
    defaultValues: { completed_date: today },
  })
  return (
    <FormSheet
      title={milestone.name}
      message={t('sales.milestones.completeMessage', {
        count: milestone.buyer_count,
        amount: formatShortMoney(milestone.total_amount, milestone.currency),
      })}
      form={form}
      submitLabel={t('sales.milestones.complete')}
      onSubmit={completion.mutateAsync}
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="completed_date"
        label={t('sales.milestones.completedDate')}
        maximumDate={today}
      />
    </FormSheet>
  )
}

export default CompleteMilestoneSheet
