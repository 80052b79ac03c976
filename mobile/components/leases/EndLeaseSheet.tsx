import { useWatch } from 'react-hook-form'

import Notice from '@/components/common/Notice'
import DateField from '@/components/forms/DateField'
import FormSheet from '@/components/forms/FormSheet'
import { useEndLease, useLastRent } from '@/hooks/api/leases'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { LeaseDetail } from '@/services/generated/api.schemas'
import { formatDate, getToday } from '@/utils/dates'
import { formatMoney } from '@/utils/money'

interface EndLeaseSheetProps {
  lease: LeaseDetail
  onClose: () => void
}

const EndLeaseSheet = ({ lease, onClose }: EndLeaseSheetProps) => {
  const endLease = useEndLease(lease.id)
  const endsEarly = lease.is_current && !lease.is_terminated && !lease.is_expiring
  const form = useAppForm({
    draftKey: `endLease:${lease.id}`,
    defaultValues: { end_date: endsEarly ? getToday(lease.time_zone) : (lease.end_date ?? lease.start_date) },
  })
  const lastRent = useLastRent(lease.id, {
    end_date: useWatch({ control: form.control, name: 'end_date' }),
  }).data
  return (
    <FormSheet
      isDestructive
      title={t('leases.end.title')}
      message={t('leases.end.message')}
      form={form}
      submitLabel={t('leases.end.title')}
      onSubmit={endLease.mutateAsync}
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="end_date"
        label={t('leases.end.date')}
        minimumDate={lease.start_date}
      />
      {!!lastRent?.amount && !!lastRent.due_date && (
        <Notice
          icon="calendar-clock-outline"
          message={t('leases.end.lastRent', {
            amount: formatMoney(lastRent.amount, lease.currency),
            date: formatDate(lastRent.due_date),
          })}
        />
      )}
    </FormSheet>
  )
}

export default EndLeaseSheet
