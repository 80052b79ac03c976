import { type Control, useWatch } from 'react-hook-form'

import { type LateFeeValues, toLateFeeRule } from '@/components/billing/lateFeeValues'
import RegulationWarnings from '@/components/leases/RegulationWarnings'
import type { ChargeSchedule } from '@/services/generated/api.schemas'

interface ChargeTermsValues extends LateFeeValues {
  amount: string
}

interface ChargeRegulationWarningsProps<Values extends ChargeTermsValues> {
  control: Control<Values>
  charge: Pick<ChargeSchedule, 'unit' | 'kind' | 'frequency'>
}

/** Checks the late fee in a charge form. The recorded limits cover only recurring rent. */
const ChargeRegulationWarnings = <Values extends ChargeTermsValues>({
  control,
  charge: { unit, kind, frequency },
}: ChargeRegulationWarningsProps<Values>) => {
  const terms = useWatch({
    control,
    compute: (values) => ({ rent: values.amount, late_fee_rule: toLateFeeRule(values) }),
  })
  return (
    kind === 'rent' &&
    frequency !== 'once' &&
    terms.late_fee_rule && <RegulationWarnings terms={{ ...terms, unit, frequency }} />
  )
}

export default ChargeRegulationWarnings
