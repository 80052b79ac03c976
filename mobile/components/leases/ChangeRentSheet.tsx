import { add } from 'date-fns/add'
import { parseISO } from 'date-fns/parseISO'
import { startOfMonth } from 'date-fns/startOfMonth'

import DateField from '@/components/forms/DateField'
import FormSheet from '@/components/forms/FormSheet'
import MoneyField from '@/components/forms/MoneyField'
import { useChangeRent } from '@/hooks/api/leases'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { LeaseDetail } from '@/services/generated/api.schemas'
import { getToday, toIsoDate } from '@/utils/dates'

interface ChangeRentSheetProps {
  lease: LeaseDetail
  onClose: () => void
}

const ChangeRentSheet = ({ lease, onClose }: ChangeRentSheetProps) => {
  const changeRent = useChangeRent(lease.id)
  const thisMonth = startOfMonth(parseISO(getToday(lease.time_zone)))
  const form = useAppForm({
    draftKey: `changeRent:${lease.id}`,
    defaultValues: {
      rent: lease.rent,
      effective_date: toIsoDate(add(thisMonth, { months: 1, days: lease.day_of_period - 1 })),
    },
  })
  return (
    <FormSheet
      title={t('leases.changeRent.title')}
      message={t('charges.changeHint')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={changeRent.mutateAsync}
      onClose={onClose}
    >
      <MoneyField
        isLarge
        control={form.control}
        name="rent"
        label={t('leases.changeRent.rent')}
        currency={lease.currency}
      />
      <DateField control={form.control} name="effective_date" label={t('charges.effectiveDate')} />
    </FormSheet>
  )
}

export default ChangeRentSheet
