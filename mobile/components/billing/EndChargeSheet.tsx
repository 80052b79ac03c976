import DateField from '@/components/forms/DateField'
import FormSheet from '@/components/forms/FormSheet'
import SwitchField from '@/components/forms/SwitchField'
import { useMembership } from '@/context/MembershipContext'
import { useEndCharge } from '@/hooks/api/charges'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { ChargeSchedule } from '@/services/generated/api.schemas'
import { getToday } from '@/utils/dates'

interface EndChargeSheetProps {
  charge: ChargeSchedule
  onClose: () => void
}

const EndChargeSheet = ({ charge, onClose }: EndChargeSheetProps) => {
  const endCharge = useEndCharge(charge.id)
  const today = getToday(useMembership().time_zone)
  const form = useAppForm({
    draftKey: `endCharge:${charge.id}`,
    defaultValues: { end_date: charge.end_date ?? today, is_prorated: charge.is_prorated },
  })
  return (
    <FormSheet
      isDestructive
      title={t('charges.endTitle')}
      message={t('charges.endMessage')}
      form={form}
      submitLabel={t('charges.endTitle')}
      onSubmit={endCharge.mutateAsync}
      onClose={onClose}
    >
      <DateField control={form.control} name="end_date" label={t('charges.lastDay')} />
      <SwitchField control={form.control} name="is_prorated" label={t('charges.prorate')} />
    </FormSheet>
  )
}

export default EndChargeSheet
