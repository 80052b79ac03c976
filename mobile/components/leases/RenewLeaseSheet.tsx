import { add } from 'date-fns/add'
import { parseISO } from 'date-fns/parseISO'
import { useWatch } from 'react-hook-form'

import DateField from '@/components/forms/DateField'
import FormSheet from '@/components/forms/FormSheet'
import MoneyField from '@/components/forms/MoneyField'
import { calculateTermEnd } from '@/components/leases/leaseValues'
import TermChips from '@/components/leases/TermChips'
import { useRenewLease } from '@/hooks/api/leases'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { LeaseDetail } from '@/services/generated/api.schemas'
import { toIsoDate } from '@/utils/dates'

const DEFAULT_TERM_MONTHS = 12

interface RenewLeaseSheetProps {
  lease: LeaseDetail
  onClose: () => void
}

const RenewLeaseSheet = ({ lease, onClose }: RenewLeaseSheetProps) => {
  const renewLease = useRenewLease(lease.id)
  const startDate = add(parseISO(lease.end_date ?? lease.start_date), { days: 1 })
  const form = useAppForm({
    draftKey: `renewLease:${lease.id}`,
    defaultValues: {
      end_date: calculateTermEnd(startDate, DEFAULT_TERM_MONTHS),
      rent: lease.rent_history.at(-1)?.amount ?? lease.rent,
    },
  })
  const { control } = form
  const endDate = useWatch({ control, name: 'end_date' })
  return (
    <FormSheet
      title={t('leases.renew.title')}
      message={t('leases.renew.message')}
      form={form}
      submitLabel={t('leases.renew.title')}
      onSubmit={({ end_date, rent }) => renewLease.mutateAsync({ end_date: end_date || null, rent })}
      onClose={onClose}
    >
      <DateField
        isOptional
        control={control}
        name="end_date"
        label={t('charges.endDate')}
        placeholder={t('charges.noEnd')}
        minimumDate={toIsoDate(startDate)}
      />
      <TermChips
        startDate={startDate}
        endDate={endDate}
        onChange={(value) => form.setValue('end_date', value)}
      />
      <MoneyField
        control={control}
        name="rent"
        label={t('charges.kinds.rent')}
        hint={t('leases.renew.rentHint')}
        currency={lease.currency}
      />
    </FormSheet>
  )
}

export default RenewLeaseSheet
