import DateField from '@/components/forms/DateField'
import FormSheet from '@/components/forms/FormSheet'
import { useMembership } from '@/context/MembershipContext'
import { useCloseBooks } from '@/hooks/api/accounts'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import { getPresetRange } from '@/utils/dateRanges'
import { getToday } from '@/utils/dates'
import { showToast } from '@/utils/toast'

interface CloseBooksSheetProps {
  closedThroughDate: string | null
  onClose: () => void
}

const CloseBooksSheet = ({ closedThroughDate, onClose }: CloseBooksSheetProps) => {
  const { time_zone } = useMembership()
  const closeBooks = useCloseBooks()
  const form = useAppForm({
    draftKey: null,
    defaultValues: {
      closed_through_date: closedThroughDate ?? getPresetRange('lastYear', time_zone).end_date,
    },
  })

  const saveDate = async (values: { closed_through_date: string }) => {
    await closeBooks.mutateAsync({ closed_through_date: values.closed_through_date || null })
    showToast(t('common.saved'))
  }

  return (
    <FormSheet
      form={form}
      title={t('accounts.closing.title')}
      message={t('accounts.closing.message')}
      submitLabel={t('common.save')}
      onSubmit={saveDate}
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="closed_through_date"
        label={t('accounts.closing.date')}
        hint={closedThroughDate ? t('accounts.closing.reopenHint') : undefined}
        isOptional={closedThroughDate !== null}
        maximumDate={getToday(time_zone)}
      />
    </FormSheet>
  )
}

export default CloseBooksSheet
