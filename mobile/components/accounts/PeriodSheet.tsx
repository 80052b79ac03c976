import DateRangeFields from '@/components/forms/DateRangeFields'
import FormSheet from '@/components/forms/FormSheet'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { DateRange } from '@/utils/dateRanges'

interface PeriodSheetProps {
  initialRange: DateRange
  onSubmit: (range: DateRange) => void
  onClose: () => void
}

const PeriodSheet = ({ initialRange, ...props }: PeriodSheetProps) => {
  const form = useAppForm({ draftKey: null, defaultValues: initialRange })
  return (
    <FormSheet form={form} title={t('accounts.period')} submitLabel={t('accounts.showPeriod')} {...props}>
      <DateRangeFields form={form} />
    </FormSheet>
  )
}

export default PeriodSheet
