import { parseISO } from 'date-fns/parseISO'
import { useWatch } from 'react-hook-form'

import DateField from '@/components/forms/DateField'
import type { LeaseStepProps } from '@/components/leases/leaseValues'
import TermChips from '@/components/leases/TermChips'
import { t } from '@/lang/i18n'

const DatesStep = ({ form }: LeaseStepProps) => {
  const { control } = form
  const [startDate, endDate] = useWatch({ control, name: ['start_date', 'end_date'] })
  return (
    <>
      <DateField
        control={control}
        name="start_date"
        label={t('charges.startDate')}
        hint={t('leases.builder.datesHint')}
      />
      <DateField
        isOptional
        control={control}
        name="end_date"
        label={t('charges.endDate')}
        placeholder={t('charges.noEnd')}
        minimumDate={startDate}
      />
      <TermChips
        startDate={parseISO(startDate)}
        endDate={endDate}
        onChange={(value) => form.setValue('end_date', value)}
      />
    </>
  )
}

export default DatesStep
