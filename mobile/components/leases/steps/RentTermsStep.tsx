import { useWatch } from 'react-hook-form'

import DueDayField from '@/components/billing/DueDayField'
import TaxPercentField from '@/components/billing/TaxPercentField'
import Columns from '@/components/common/Columns'
import MoneyField from '@/components/forms/MoneyField'
import SegmentedField from '@/components/forms/SegmentedField'
import SwitchField from '@/components/forms/SwitchField'
import type { LeaseStepProps } from '@/components/leases/leaseValues'
import RegulationWarnings from '@/components/leases/RegulationWarnings'
import { t } from '@/lang/i18n'
import { RentFrequency } from '@/services/generated/api.schemas'
import { isDecimal } from '@/utils/numbers'
import { buildOptions } from '@/utils/options'
import { requireValue } from '@/utils/requireValue'

const RentTermsStep = ({ form }: LeaseStepProps) => {
  const { control } = form
  const { id, currency } = requireValue(form.getValues('unit'), 'unit')
  const [rent, frequency, deposit] = useWatch({ control, name: ['rent', 'frequency', 'deposit'] })
  return (
    <>
      <MoneyField isLarge control={control} name="rent" label={t('charges.kinds.rent')} currency={currency} />
      <SegmentedField
        control={control}
        name="frequency"
        label={t('charges.frequency')}
        options={buildOptions(RentFrequency, (value) => t(`charges.frequencies.${value}`))}
      />
      <Columns minColumnWidth={130}>
        <DueDayField control={control} name="day_of_period" />
        <TaxPercentField control={control} name="tax_percent" />
      </Columns>
      <SwitchField control={control} name="is_prorated" label={t('charges.prorate')} />
      <MoneyField
        isOptional
        control={control}
        name="deposit"
        label={t('leases.deposit')}
        currency={currency}
        range="nonNegative"
      />
      {isDecimal(deposit) && <RegulationWarnings terms={{ unit: id, rent, frequency, deposit }} />}
    </>
  )
}

export default RentTermsStep
