import { useState } from 'react'
import { type Control, useWatch } from 'react-hook-form'

import type { ChargeValues } from '@/components/billing/chargeValues'
import TaxPercentField from '@/components/billing/TaxPercentField'
import Button from '@/components/common/Button'
import Columns from '@/components/common/Columns'
import DateField from '@/components/forms/DateField'
import SelectField from '@/components/forms/SelectField'
import SwitchField from '@/components/forms/SwitchField'
import TextField from '@/components/forms/TextField'
import { t } from '@/lang/i18n'
import { PayerRole } from '@/services/generated/api.schemas'
import { buildOptions } from '@/utils/options'

interface ChargeOptionsProps {
  control: Control<ChargeValues>
  isRecurring: boolean
}

/** The fields that most charges leave alone. They stay collapsed until asked for or filled. */
const ChargeOptions = ({ control, isRecurring }: ChargeOptionsProps) => {
  const values = useWatch({
    control,
    name: ['description', 'tax_percent', 'end_date', 'payer_role', 'is_prorated'],
  })
  const [isExpanded, setIsExpanded] = useState(values.some(Boolean))
  if (!isExpanded) {
    return (
      <Button
        variant="text"
        icon="chevron-down"
        label={t('charges.moreOptions')}
        onPress={() => setIsExpanded(true)}
      />
    )
  }
  return (
    <>
      <Columns>
        <TaxPercentField control={control} name="tax_percent" />
        {isRecurring && (
          <DateField
            isOptional
            control={control}
            name="end_date"
            label={t('charges.endDate')}
            placeholder={t('charges.noEnd')}
          />
        )}
      </Columns>
      <TextField
        isOptional
        control={control}
        name="description"
        label={t('charges.description')}
        maxLength={120}
      />
      <SelectField
        isOptional
        control={control}
        name="payer_role"
        label={t('charges.payer')}
        placeholder={t('charges.usualPayer')}
        options={buildOptions(PayerRole, (role) => t(`charges.payerRoles.${role}`))}
      />
      {isRecurring && <SwitchField control={control} name="is_prorated" label={t('charges.prorate')} />}
    </>
  )
}

export default ChargeOptions
