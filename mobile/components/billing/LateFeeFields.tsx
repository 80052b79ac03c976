import { type Control, useWatch } from 'react-hook-form'

import type { LateFeeValues } from '@/components/billing/lateFeeValues'
import Columns from '@/components/common/Columns'
import MoneyField from '@/components/forms/MoneyField'
import NumberField from '@/components/forms/NumberField'
import SegmentedField from '@/components/forms/SegmentedField'
import SwitchField from '@/components/forms/SwitchField'
import { t } from '@/lang/i18n'
import { buildOptions } from '@/utils/options'

interface LateFeeFieldsProps<Values extends LateFeeValues> {
  control: Control<Values>
  currency: string
}

const LateFeeFields = <Values extends LateFeeValues>(props: LateFeeFieldsProps<Values>) => {
  // Control is invariant in its values, although these fields touch only `late_fee_rule`.
  const control = props.control as unknown as Control<LateFeeValues>
  const [isEnabled, type] = useWatch({ control, name: ['late_fee_rule.isEnabled', 'late_fee_rule.type'] })
  const valueProps = {
    control,
    name: 'late_fee_rule.value',
    label: t('charges.lateFee.value'),
    range: 'nonNegative',
  } as const

  return (
    <>
      <SwitchField control={control} name="late_fee_rule.isEnabled" label={t('charges.lateFee.enable')} />
      {isEnabled && (
        <>
          <SegmentedField
            control={control}
            name="late_fee_rule.type"
            label={t('charges.lateFee.type')}
            options={buildOptions(['percent', 'flat'], (value) => t(`charges.lateFee.types.${value}`))}
          />
          <Columns minColumnWidth={130}>
            {type === 'flat' ? (
              <MoneyField {...valueProps} currency={props.currency} />
            ) : (
              <NumberField {...valueProps} decimalPlaces={4} suffix="%" />
            )}
            <NumberField
              control={control}
              name="late_fee_rule.grace_days"
              label={t('charges.lateFee.graceDays')}
              range="nonNegative"
            />
          </Columns>
          <NumberField
            isOptional
            control={control}
            name="late_fee_rule.cap_percent"
            label={t('charges.lateFee.cap')}
            decimalPlaces={4}
            suffix="%"
          />
        </>
      )}
    </>
  )
}

export default LateFeeFields
