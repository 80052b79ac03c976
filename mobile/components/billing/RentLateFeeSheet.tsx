import LateFeeFields from '@/components/billing/LateFeeFields'
import { toLateFeeRule, toLateFeeValues } from '@/components/billing/lateFeeValues'
import DateField from '@/components/forms/DateField'
import FormSheet from '@/components/forms/FormSheet'
import { useSetRentLateFee } from '@/hooks/api/charges'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { Property } from '@/services/generated/api.schemas'
import { getMonthRange } from '@/utils/dateRanges'
import { getToday } from '@/utils/dates'
import { formatNumber } from '@/utils/numbers'
import { showToast } from '@/utils/toast'

interface RentLateFeeSheetProps {
  property: Property
  onClose: () => void
}

const RentLateFeeSheet = ({ property, onClose }: RentLateFeeSheetProps) => {
  const setLateFee = useSetRentLateFee(property.id)
  const today = getToday(property.time_zone)
  const form = useAppForm({
    draftKey: `rentLateFee:${property.id}`,
    defaultValues: {
      effective_date: getMonthRange(today, 1).start_date,
      late_fee_rule: { ...toLateFeeValues(null).late_fee_rule, isEnabled: true },
    },
  })
  return (
    <FormSheet
      title={t('charges.lateFee.setForAll')}
      message={t('charges.lateFee.setForAllMessage', { name: property.name })}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={async (values) => {
        const result = await setLateFee.mutateAsync({ ...values, late_fee_rule: toLateFeeRule(values) })
        showToast(t('charges.changedCount', { total: formatNumber(result.schedule_count) }))
      }}
      onClose={onClose}
    >
      <LateFeeFields control={form.control} currency={property.currency} />
      <DateField
        control={form.control}
        name="effective_date"
        label={t('charges.effectiveDate')}
        minimumDate={today}
      />
    </FormSheet>
  )
}

export default RentLateFeeSheet
